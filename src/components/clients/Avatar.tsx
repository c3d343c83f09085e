import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '../../domain/nameDirectory';
import { applyOpacity, palette } from '../../theme/tokens';
import { Text } from '../common/Text';

function getAvatarColor(name: string): string {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (palette[checksum % palette.length] ?? palette[0]).colorHex;
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  const color = getAvatarColor(name);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'h-[72px] w-[72px]' : 'h-10 w-10'}`}
      style={{ backgroundColor: applyOpacity(color) }}
    >
      <Text
        variant={isLarge ? 'title' : 'small'}
        weight="semibold"
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
