import type { ReactElement } from 'react';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent', size: 24 },
  secondary: { className: 'bg-surfaceRaised', tone: 'textPrimary', size: 22 },
  plain: { className: '', tone: 'textSecondary', size: 20 },
} as const;

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'secondary',
  ...props
}: IconButtonProps): ReactElement {
  const { className, tone, size } = VARIANTS[variant];
  return (
    <Touchable className={`items-center justify-center rounded-full ${className}`} {...props}>
      <Icon name={icon} size={size} tone={props.disabled ? 'border' : tone} />
    </Touchable>
  );
}
