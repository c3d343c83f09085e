import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, colors } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  color?: string;
  icon?: IconName;
  isOutlined?: boolean;
}

export function Pill({
  label,
  color = colors.textSecondary,
  icon,
  isOutlined,
}: PillProps): ReactElement {
  const style = isOutlined
    ? { borderColor: applyOpacity(color, 0.45) }
    : { borderColor: 'transparent', backgroundColor: applyOpacity(color) };
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-control border px-[7px] py-0.5"
      style={style}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={2} className="shrink">
        {label}
      </Text>
    </View>
  );
}
