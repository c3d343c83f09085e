import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useSyncProgress } from '../../hooks/useSyncProgress';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getSyncStatusContent } from './syncStatusContent';

export function SyncBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const status = useSyncProgress('status');
  const dismissedSyncStatus = useSetting('dismissedSyncStatus');
  const updateSettings = useUpdateSettings();
  const { title, message, icon, tone, hasBanner } = getSyncStatusContent(
    status,
    useSyncProgress('isRestoring'),
  );
  if (!hasBanner || status === dismissedSyncStatus) return null;

  return (
    <View className="flex-row items-center rounded-control bg-surface">
      <Touchable
        label={`${title}. ${message}`}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5"
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      >
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="caption" weight="regular" tone="textSecondary" maxFontSizeMultiplier={1.3}>
            {message}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label="Dismiss iCloud notice"
        onPress={() => updateSettings({ dismissedSyncStatus: status })}
      />
    </View>
  );
}
