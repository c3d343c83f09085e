import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: the amounts that it compares are always written beside it. */
export function ProgressBar({
  fraction,
  color,
}: {
  fraction: number;
  color: string;
}): ReactElement {
  return (
    <View className="h-1.5 rounded-full bg-border">
      <View
        className="h-1.5 rounded-full"
        style={{ width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color }}
      />
    </View>
  );
}
