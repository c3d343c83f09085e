import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SELECTED_ROW_STYLE } from './Row';
import { Text } from './Text';

interface PickerRowProps {
  title: string;
  isHighlighted?: boolean;
  /** One or two `DateTimeField`s. */
  children: ReactNode;
}

export function PickerRow({ title, isHighlighted, children }: PickerRowProps): ReactElement {
  return (
    <View
      className="min-h-[52px] flex-row items-center gap-2 py-1 pl-4 pr-3"
      style={isHighlighted ? SELECTED_ROW_STYLE : undefined}
    >
      <Text tone={isHighlighted ? 'accent' : undefined}>{title}</Text>
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-1.5">
        {children}
      </View>
    </View>
  );
}
