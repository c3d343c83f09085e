import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** The base of every control: a role, a name, a 44 pt target and a pressed state. */
export function Touchable({
  label,
  className = '',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-touch min-w-touch active:opacity-60 ${className}`}
      onPress={() => onPress()}
      {...props}
    />
  );
}
