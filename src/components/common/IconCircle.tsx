import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconCircle({ name, color }: { name: IconName; color: string }): ReactElement {
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: applyOpacity(color) }}
    >
      <Icon name={name} color={color} />
    </View>
  );
}
