import type { ReactElement } from 'react';

import type { MessageDraft } from '../../domain/externalLinks';
import { formatPhone } from '../../domain/phoneNumber';
import { listRecipients } from '../../domain/recipients';
import type { Client } from '../../domain/records';
import type { SessionSummary } from '../../domain/session';
import { joinTexts } from '../../domain/textFormat';
import { useCopyText } from '../../hooks/useCopyText';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useSheet } from '../../hooks/useSheet';
import { useFormatters, useLocale } from '../../store/environmentStore';
import { ActionSheet, type MenuItem } from '../common/ActionSheet';
import { Button } from '../common/Button';

interface RequestBalanceButtonProps {
  session: SessionSummary;
  client: Client | null;
  amountText: string;
}

export function RequestBalanceButton({
  session,
  client,
  amountText,
}: RequestBalanceButtonProps): ReactElement {
  const sheet = useSheet();
  const { regionCode } = useLocale();
  const { formatLongDate } = useFormatters();
  const { sendMessage, sendEmail } = useExternalLinks();
  const copyText = useCopyText();

  const draft: MessageDraft = {
    subject: `Balance for ${session.displayTitle}`,
    body: `${joinTexts(['Hello', client?.name], ' ')}! The balance for your photo session (${session.displayTitle}, ${formatLongDate(session.start)}) is ${amountText}. Thank you!`,
  };
  const messageItems = listRecipients(client, 'phone').map(({ name, address }): MenuItem => ({
    title: `Message ${name}`,
    subtitle: formatPhone(address, regionCode),
    icon: 'chatbubble-outline',
    onPress: () => sendMessage(address, draft),
  }));
  const emailItems = listRecipients(client, 'email').map(({ name, address }): MenuItem => ({
    title: `E-mail ${name}`,
    subtitle: address,
    icon: 'mail-outline',
    onPress: () => sendEmail(address, draft),
  }));
  const hasRecipient = messageItems.length + emailItems.length > 0;
  const copyItem: MenuItem = {
    title: 'Copy the text',
    subtitle: hasRecipient ? undefined : 'This client has no phone number or e-mail.',
    icon: 'copy-outline',
    onPress: () => copyText('Request', draft.body),
  };

  return (
    <>
      <Button
        variant="secondary"
        shape="compact"
        label="Request balance"
        className="grow"
        onPress={sheet.open}
      />
      <ActionSheet
        controller={sheet}
        title={`Request ${amountText}`}
        message={`“${draft.body}”`}
        items={[...messageItems, ...emailItems, copyItem]}
      />
    </>
  );
}
