import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseDateKey } from '../../domain/dateKey';
import type { DayAgenda } from '../../domain/dayAgenda';
import { formatCount, formatDuration, formatRelativeDay, joinTexts } from '../../domain/textFormat';
import { useBookSession } from '../../hooks/useBookSession';
import { useFormatters, useNow } from '../../store/environmentStore';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function DayHeader({ agenda }: { agenda: DayAgenda }): ReactElement {
  const now = useNow();
  const { formatLongDate } = useFormatters();
  const bookSession = useBookSession();
  const { dateKey, entries, bookedMinutes } = agenda;
  const day = parseDateKey(dateKey);
  const bookingTexts =
    entries.length > 0
      ? [formatCount(entries.length, 'session'), formatDuration(bookedMinutes)]
      : [];

  return (
    <View className="flex-row items-center gap-3 bg-background px-gutter py-2">
      <View className="flex-1">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {formatLongDate(day)}
        </Text>
        <Text variant="small" tone="textSecondary" maxFontSizeMultiplier={1.4}>
          {joinTexts([formatRelativeDay(day, now), ...bookingTexts])}
        </Text>
      </View>
      <IconButton
        variant="primary"
        icon="add"
        label="Add session"
        onPress={() => bookSession({ date: dateKey })}
      />
    </View>
  );
}
