import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPhone } from '../../domain/phoneNumber';
import { listRecipients, type Recipient } from '../../domain/recipients';
import type { Client } from '../../domain/records';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSheet } from '../../hooks/useSheet';
import { useLocale } from '../../store/environmentStore';
import { ActionSheet } from '../common/ActionSheet';
import { Footnote } from '../common/Footnote';
import { Icon, type IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Avatar } from './Avatar';

interface ActionTileProps {
  label: string;
  icon: IconName;
  disabled?: boolean;
  /** Looks disabled, and still responds so that it can say why it cannot act. */
  isMuted?: boolean;
  onPress: () => void;
}

function ActionTile({ label, icon, disabled, isMuted, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      className="grow items-center rounded-card bg-surface px-1 py-3"
      onPress={onPress}
    >
      <View className="min-w-14 items-center gap-1">
        <Icon name={icon} size={22} tone={disabled || isMuted ? 'border' : 'accent'} />
        <Text variant="caption" tone={disabled || isMuted ? 'textMuted' : 'textPrimary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RecipientTileProps extends Omit<ActionTileProps, 'onPress' | 'disabled'> {
  recipients: Recipient[];
  onSelect: (address: string) => void;
}

/** Acts at once for one recipient, and asks which when there are two. */
function RecipientTile({ recipients, onSelect, ...tileProps }: RecipientTileProps): ReactElement {
  const sheet = useSheet();
  const { regionCode } = useLocale();
  const [firstRecipient, secondRecipient] = recipients;

  function handlePress(): void {
    if (secondRecipient) sheet.open();
    else if (firstRecipient) onSelect(firstRecipient.address);
  }

  return (
    <>
      <ActionTile {...tileProps} disabled={!firstRecipient} onPress={handlePress} />
      {secondRecipient && (
        <ActionSheet
          controller={sheet}
          title={`Who would you like to ${tileProps.label.toLowerCase()}?`}
          items={recipients.map(({ name, address }) => ({
            title: name,
            subtitle: formatPhone(address, regionCode),
            leading: <Avatar name={name} />,
            onPress: () => onSelect(address),
          }))}
        />
      )}
    </>
  );
}

interface ContactActionsProps {
  client: Client | null;
  location: string | null;
  hasEmailAction?: boolean;
}

export function ContactActions({
  client,
  location,
  hasEmailAction,
}: ContactActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { callPhone, sendMessage, sendEmail, openMaps } = useExternalLinks();
  const { data: hasTelephony = true } = useServiceQuery(
    ['telephony'],
    ({ links }) => links.canOpenUrl('tel:0'),
    { dependencies: ['device'] },
  );
  const phoneRecipients = listRecipients(client, 'phone');
  const hasPhone = phoneRecipients.length > 0;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <RecipientTile
          label="Call"
          icon="call"
          recipients={phoneRecipients}
          isMuted={!hasTelephony}
          onSelect={callPhone}
        />
        <RecipientTile
          label="Message"
          icon="chatbubble"
          recipients={phoneRecipients}
          onSelect={sendMessage}
        />
        {hasEmailAction && (
          <RecipientTile
            label="E-mail"
            icon="mail"
            recipients={listRecipients(client, 'email')}
            onSelect={sendEmail}
          />
        )}
        {location?.trim() ? (
          <ActionTile label="Open in Maps" icon="navigate" onPress={() => openMaps(location)} />
        ) : null}
      </View>
      {client && !hasPhone && (
        <Notice
          tone="textMuted"
          title="No phone number to call or message."
          action={{
            label: 'Add one',
            onPress: () => navigation.navigate('ClientEditor', { clientId: client.id }),
          }}
        />
      )}
      {hasPhone && !hasTelephony && <Footnote>Calling not available</Footnote>}
    </View>
  );
}
