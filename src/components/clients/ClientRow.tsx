import type { ReactElement } from 'react';

import { summarizeClientActivity, type ClientActivity } from '../../domain/clientActivity';
import type { DateFormatters } from '../../domain/dateFormatters';
import type { NamedEntry } from '../../domain/nameDirectory';
import { joinTexts } from '../../domain/textFormat';
import { useClientSessions } from '../../hooks/useClientQueries';
import { useIsSelectedInPane } from '../../hooks/useDetailNavigation';
import { useFormatAmount } from '../../hooks/useSettings';
import { useFormatters, useNow } from '../../store/environmentStore';
import { Row } from '../common/Row';
import { TrailingAmount } from '../payments/TrailingAmount';
import { Avatar } from './Avatar';

/** Keeps the row's height while its sessions load. */
const BLANK_LINE = '\u00a0';

function describeActivity(
  { nextSession, lastSession }: ClientActivity,
  { formatShortDate }: DateFormatters,
  sessionCount: number,
): string {
  if (nextSession) return `${nextSession.typeName} · ${formatShortDate(nextSession.start)}`;
  if (lastSession) return `Last session ${formatShortDate(lastSession.start)}`;
  return sessionCount > 0 ? 'Session cancelled' : 'No sessions yet';
}

interface ClientRowProps {
  client: NamedEntry;
  onPress: () => void;
}

/** Reads its own client's sessions, so the list's cost depends only on the visible rows. */
export function ClientRow({ client, onPress }: ClientRowProps): ReactElement {
  const now = useNow();
  const formatters = useFormatters();
  const formatAmount = useFormatAmount();
  const isSelected = useIsSelectedInPane(client.id);
  const { data: sessions } = useClientSessions(client.id);
  const activity = summarizeClientActivity(sessions ?? [], now);
  const subtitle = sessions && describeActivity(activity, formatters, sessions.length);
  const amountText =
    activity.outstandingAmount > 0 ? formatAmount(activity.outstandingAmount) : null;

  return (
    <Row
      isEmphasized
      isSelected={isSelected}
      title={client.name}
      subtitle={subtitle ?? BLANK_LINE}
      label={joinTexts([client.name, subtitle, amountText && `${amountText} owed`], ', ')}
      leading={<Avatar name={client.name} />}
      trailing={
        amountText !== null && <TrailingAmount amountText={amountText} caption="owed" isSmall />
      }
      onPress={onPress}
    />
  );
}
