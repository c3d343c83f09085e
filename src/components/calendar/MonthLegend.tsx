import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TypeCount } from '../../domain/calendarMonth';
import { Chip, ChipScroller } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface MonthLegendProps {
  typeCounts: TypeCount[];
  highlightedTypeId: string | null;
  onHighlight: (typeId: string | null) => void;
}

export function MonthLegend({
  typeCounts,
  highlightedTypeId,
  onHighlight,
}: MonthLegendProps): ReactElement {
  if (typeCounts.length === 0) {
    return (
      <View className="min-h-touch flex-row items-center gap-2">
        <Icon name="calendar-clear-outline" size={16} tone="textMuted" />
        <Text variant="small" tone="textSecondary">
          No sessions this month
        </Text>
      </View>
    );
  }

  return (
    <ChipScroller>
      {typeCounts.map(({ typeId, typeName, typeColor, sessionCount }) => (
        <Chip
          key={typeId}
          role="checkbox"
          label={typeName}
          color={typeColor}
          count={sessionCount}
          isChecked={typeId === highlightedTypeId}
          onPress={() => onHighlight(typeId === highlightedTypeId ? null : typeId)}
        />
      ))}
    </ChipScroller>
  );
}
