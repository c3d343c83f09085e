import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { colors, fontFamilies, typeScale, type ColorName } from '../../theme/tokens';

type Variant = keyof typeof typeScale;
type Weight = keyof typeof fontFamilies;

export const MAX_FONT_SCALE = 2;

const DEFAULT_WEIGHTS: Record<Variant, Weight> = {
  display: 'bold',
  title: 'bold',
  heading: 'semibold',
  body: 'regular',
  small: 'regular',
  caption: 'medium',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  weight?: Weight;
  tone?: ColorName;
  /** A colour outside the theme, such as a session type's. It overrides `tone`. */
  color?: string;
  /** Aligns the digits of times and amounts in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  tone = 'textPrimary',
  color = colors[tone],
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const fontFamily = fontFamilies[weight];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 1.3 : MAX_FONT_SCALE}
      style={[typeScale[variant], { fontFamily, color }, isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  );
}
