import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import type { IconName } from '../../components/common/Icon';
import { IconCircle } from '../../components/common/IconCircle';
import { Text } from '../../components/common/Text';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { useSyncProgress } from '../../hooks/useSyncProgress';
import { colors } from '../../theme/tokens';

function Topic({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: string;
}): ReactElement {
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconCircle name={icon} color={colors.accent} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{title}</Text>
          <Text variant="small" tone="textSecondary">
            {children}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function YourDataScreen(): ReactElement {
  const hasSync = useSyncProgress('status') !== 'unsupported';
  return (
    <SettingsPage
      title="Your data"
      description="Your clients' details are yours. We never see them."
    >
      <Topic icon="phone-portrait" title="Kept on this device">
        Clients, sessions and payments are stored here, so everything works without a signal. They
        are part of this device’s own backup, if you have one turned on.
      </Topic>
      {hasSync && (
        <Topic icon="cloud" title="Synced through your iCloud">
          An encrypted copy in your own iCloud account keeps your iPhone and iPad in step. Settings
          other than session types stay on each device.
        </Topic>
      )}
      <Topic icon="eye-off" title="Nothing is collected">
        Safelight has no account, no server, no analytics and no ads.
      </Topic>
      <Topic icon="key" title="Access only when you ask">
        Contacts are read when you import a client, and calendars when you add a session to one or
        check them for clashes.
      </Topic>
      <Topic icon="share" title="Take your figures with you">
        Open Income from the Payments tab to export any year as a spreadsheet.
      </Topic>
    </SettingsPage>
  );
}
