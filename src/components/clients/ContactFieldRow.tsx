import type { ReactElement } from 'react';

import { formatPhone } from '../../domain/phoneNumber';
import { useCopyText } from '../../hooks/useCopyText';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useLocale } from '../../store/environmentStore';
import { Row } from '../common/Row';

const FIELDS = {
  phone: { overline: 'Phone', icon: 'call-outline', linkName: 'callPhone' },
  email: { overline: 'E-mail', icon: 'mail-outline', linkName: 'sendEmail' },
  location: { overline: 'Location', icon: 'location-outline', linkName: 'openMaps' },
} as const;

interface ContactFieldRowProps {
  field: keyof typeof FIELDS;
  value: string;
}

/** A tap opens the value in its app, and a long press copies it. */
export function ContactFieldRow({ field, value }: ContactFieldRowProps): ReactElement {
  const { regionCode } = useLocale();
  const links = useExternalLinks();
  const copyText = useCopyText();
  const { overline, icon, linkName } = FIELDS[field];
  const title = field === 'phone' ? formatPhone(value, regionCode) : value;

  return (
    <Row
      icon={icon}
      overline={overline}
      title={title}
      tone={field === 'location' ? 'accent' : undefined}
      onPress={() => links[linkName](value)}
      onLongPress={() => copyText(overline, title)}
    />
  );
}
