import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

export function PanePlaceholder({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-4 p-gutter">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-surface">
        <Icon name={icon} size={40} tone="textMuted" />
      </View>
      <Text tone="textMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
