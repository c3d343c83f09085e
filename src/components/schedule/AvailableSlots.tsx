import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AvailableSlot } from '../../domain/availableSlots';
import type { Timestamp } from '../../domain/records';
import { useFormatters } from '../../store/environmentStore';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface AvailableSlotsProps {
  slots: AvailableSlot[];
  onSelect: (start: Timestamp) => void;
}

export function AvailableSlots({ slots, onSelect }: AvailableSlotsProps): ReactElement | null {
  const { formatMediumDate, formatTime } = useFormatters();
  if (slots.length === 0) return null;

  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="textSecondary">
        You&apos;re free at
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {slots.map(({ start }) => (
          <Touchable
            key={start}
            label={`Move to ${formatMediumDate(start)}, ${formatTime(start)}`}
            className="grow items-center rounded-control bg-surfaceRaised p-2"
            onPress={() => onSelect(start)}
          >
            <Text variant="caption" tone="textSecondary">
              {formatMediumDate(start)}
            </Text>
            <Text variant="small" weight="semibold" tone="accent">
              {formatTime(start)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
