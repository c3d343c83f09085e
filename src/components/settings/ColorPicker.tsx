import type { ReactElement } from 'react';
import { View } from 'react-native';

import { palette } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ColorPickerProps {
  selectedColor: string;
  onChange: (colorHex: string) => void;
}

export function ColorPicker({ selectedColor, onChange }: ColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" className="flex-row flex-wrap rounded-card bg-surface p-2">
      {palette.map(({ name, colorHex }) => (
        <Touchable
          key={colorHex}
          role="radio"
          label={name}
          aria-checked={colorHex === selectedColor}
          className="w-1/5 items-center py-2"
          onPress={() => onChange(colorHex)}
        >
          <View
            className="h-10 w-10 items-center justify-center rounded-full"
            style={{ backgroundColor: colorHex }}
          >
            {colorHex === selectedColor && <Icon name="checkmark" size={24} tone="background" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
