import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANTS: Record<ButtonVariant, { className: string; tone: ColorName }> = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-surfaceRaised', tone: 'textPrimary' },
  danger: { className: 'bg-surfaceRaised', tone: 'danger' },
};

const SHAPE_CLASSES = {
  block: 'rounded-control px-4 py-3.5',
  compact: 'rounded-control px-2 py-3.5',
  pill: 'rounded-full px-[18px] py-2',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  shape?: keyof typeof SHAPE_CLASSES;
  icon?: IconName;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  className = '',
}: ButtonProps): ReactElement {
  const { className: variantClass, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 ${SHAPE_CLASSES[shape]} ${variantClass} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text
        weight="semibold"
        tone={tone}
        className="shrink text-center"
        maxFontSizeMultiplier={shape === 'pill' ? 1.3 : 2}
      >
        {label}
      </Text>
    </Touchable>
  );
}
