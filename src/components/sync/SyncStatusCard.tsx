import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesProvider';
import { toDateKey } from '../../domain/dateKey';
import { formatCount, joinTexts } from '../../domain/textFormat';
import { useSetting } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { useSyncProgress } from '../../hooks/useSyncProgress';
import { getSyncScheduler } from '../../services/sync/syncScheduler';
import { useFormatters, useToday } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Footnote } from '../common/Footnote';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { getSyncStatusContent } from './syncStatusContent';

function useLastSyncText(): string {
  const lastSyncAt = useSetting('lastSyncAt');
  const today = useToday();
  const { formatShortDate, formatTime } = useFormatters();
  if (lastSyncAt === null) return 'Not synced yet';
  const dateText = toDateKey(lastSyncAt) !== today && formatShortDate(lastSyncAt);
  return `Last synced ${joinTexts([dateText, formatTime(lastSyncAt)], ', ')}`;
}

export function SyncStatusCard(): ReactElement {
  const scheduler = getSyncScheduler(useServices());
  const status = useSyncProgress('status');
  const isSyncing = useSyncProgress('isSyncing');
  const pendingCount = useSyncProgress('pendingCount');
  const isRestoring = useSyncProgress('isRestoring') && status === 'ready';
  const { title, message, icon, tone } = getSyncStatusContent(status, isRestoring);
  const lastSyncText = useLastSyncText();
  const confirmation = useSheet();
  const isSupported = status !== 'unsupported';
  const isPaused = status === 'accountChanged' || status === 'remoteDataDeleted';
  const progressText = isSyncing && status === 'ready' ? 'Syncing…' : lastSyncText;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} color={colors[tone]} />
        <View accessible className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="small" tone="textSecondary">
            {isSupported ? progressText : message}
          </Text>
          {pendingCount > 0 && (
            <Text variant="small" tone="textSecondary">
              {formatCount(pendingCount, 'change')} waiting
            </Text>
          )}
        </View>
        {isPaused && <TextButton label="Review" onPress={confirmation.open} />}
        {isSupported && !isPaused && !isRestoring && (
          <TextButton label="Sync now" onPress={() => void scheduler.syncNow()} />
        )}
      </View>
      {isSupported && message !== '' && <Footnote>{message}</Footnote>}
      <ConfirmSheet
        controller={confirmation}
        title="Upload to this iCloud account?"
        message="Every client, session and payment on this device will be copied to the account that is signed in now, and merged with what it holds."
        choices={[
          {
            label: 'Upload and sync',
            variant: 'primary',
            onPress: () => void scheduler.resumeSync(),
          },
          { label: 'Keep paused', variant: 'secondary' },
        ]}
      />
    </Card>
  );
}
