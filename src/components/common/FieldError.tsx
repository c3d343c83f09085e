import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={15} tone="danger" />
      </View>
      <Text variant="small" weight="medium" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
