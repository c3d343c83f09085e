import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ColorDot({ color, size = 8 }: { color: string; size?: number }): ReactElement {
  const style = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  return <View testID="color-dot" style={style} />;
}
