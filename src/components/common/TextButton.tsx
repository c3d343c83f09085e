import type { ReactElement } from 'react';

import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({ label, onPress }: Action): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} className="items-end justify-center">
      <Text variant="small" weight="semibold" tone="accent" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}
