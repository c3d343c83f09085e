import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SheetController } from '../../hooks/useSheet';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'tone'
> {
  onPress: () => void;
}

interface ActionSheetProps {
  controller: SheetController;
  title: string;
  message?: string;
  items: MenuItem[];
}

/** A menu. The chosen item runs after the sheet has closed. */
export function ActionSheet({ items, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View className="gap-px overflow-hidden rounded-card">
        {items.map(({ onPress, ...rowProps }, index) => (
          <View key={index} className="bg-surfaceRaised">
            <Row {...rowProps} onPress={() => sheetProps.controller.close(onPress)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
