import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';
import { SyncBanner } from '../sync/SyncBanner';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
  hidesSyncBanner?: boolean;
  /** Controls that stay visible below the title. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  action,
  hidesSyncBanner,
  children,
}: TabHeaderProps): ReactElement {
  return (
    <View className="gap-2 px-gutter pb-1 pt-3">
      <View className="mb-1 min-h-touch flex-row items-center justify-between">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {action}
      </View>
      {!hidesSyncBanner && <SyncBanner />}
      {children}
    </View>
  );
}
