import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  name,
  size = 20,
  tone = 'textSecondary',
  color = colors[tone],
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
