import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { parseDateKey } from '../../domain/dateKey';
import { useCalendarActions } from '../../store/calendarStore';
import { useFormatters, useLocale, useToday } from '../../store/environmentStore';
import { SlideIn } from '../common/SlideIn';
import { Text } from '../common/Text';
import { DayCell } from './DayCell';
import { MonthGridContext, type MonthGridState } from './MonthGridContext';

export const WEEKDAY_ROW_HEIGHT = 28;
const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
const SLIDE_DISTANCE = 24;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

function EmptyHeader(): null {
  return null;
}

function WeekdayRow({ isLeftAligned }: { isLeftAligned: boolean }): ReactElement {
  const { formatWeekday } = useFormatters();
  const weekStart = startOfWeek(parseDateKey(useToday()), {
    weekStartsOn: useLocale().firstWeekday,
  });
  return (
    <View aria-hidden className="flex-row items-center" style={{ height: WEEKDAY_ROW_HEIGHT }}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          tone="textMuted"
          maxFontSizeMultiplier={1.25}
          className={`flex-1 ${isLeftAligned ? 'pl-3' : 'text-center'}`}
        >
          {formatWeekday(addDays(weekStart, index))}
        </Text>
      ))}
    </View>
  );
}

export const MonthGrid = memo(function MonthGrid({
  month,
  highlightedTypeId,
  tallCellHeight,
}: MonthGridState): ReactElement {
  const { firstWeekday } = useLocale();
  const { selectDate, shiftMonth } = useCalendarActions();
  const gridState = useMemo(
    () => ({ month, highlightedTypeId, tallCellHeight }),
    [month, highlightedTypeId, tallCellHeight],
  );

  const { monthKey } = month;
  const [transition, setTransition] = useState({ monthKey, direction: 0 });
  if (transition.monthKey !== monthKey) {
    setTransition({ monthKey, direction: monthKey > transition.monthKey ? 1 : -1 });
  }

  const handleDayPress = useCallback(
    ({ dateString }: DateData) => selectDate(dateString),
    [selectDate],
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) shiftMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <MonthGridContext value={gridState}>
      <WeekdayRow isLeftAligned={tallCellHeight !== null} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} className="overflow-hidden">
          {/* The key matters: given a new month, the library first renders the old one again. */}
          <SlideIn key={monthKey} offsetX={transition.direction * SLIDE_DISTANCE}>
            <Calendar
              current={monthKey}
              firstDay={firstWeekday}
              disableMonthChange
              customHeader={EmptyHeader}
              dayComponent={DayCell}
              theme={CALENDAR_THEME}
              style={CALENDAR_STYLE}
              onDayPress={handleDayPress}
            />
          </SlideIn>
        </View>
      </GestureDetector>
    </MonthGridContext>
  );
});
