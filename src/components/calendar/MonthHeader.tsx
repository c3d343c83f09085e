import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MonthKey } from '../../domain/calendarDays';
import { parseDateKey } from '../../domain/dateKey';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useCalendarActions } from '../../store/calendarStore';
import { useFormatters, useToday } from '../../store/environmentStore';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function MonthHeader({ monthKey }: { monthKey: MonthKey }): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const { formatMonth, formatMonthAndYear } = useFormatters();
  const { selectDate, shiftMonth } = useCalendarActions();
  const monthStart = parseDateKey(monthKey);
  useAnnouncement(formatMonthAndYear(monthStart));

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 items-start">
        <Touchable
          label={`${formatMonthAndYear(monthStart)}, year overview`}
          className="max-w-full"
          onPress={() => navigation.navigate('YearOverview')}
        >
          <Text
            variant="small"
            weight="semibold"
            tone="accent"
            className="-mb-0.5"
            maxFontSizeMultiplier={1.3}
          >
            {monthStart.getFullYear()}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit className="shrink">
              {formatMonth(monthStart)}
            </Text>
            <Icon name="chevron-down" size={16} />
          </View>
        </Touchable>
      </View>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => shiftMonth(-1)} />
      <Touchable
        label="Today"
        className="justify-center rounded-full bg-surfaceRaised px-3.5"
        onPress={() => selectDate(today)}
      >
        <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.2}>
          Today
        </Text>
      </Touchable>
      <IconButton icon="chevron-forward" label="Next month" onPress={() => shiftMonth(1)} />
    </View>
  );
}
