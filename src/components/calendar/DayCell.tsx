import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { useServices } from '../../context/ServicesProvider';
import { toMonthKey } from '../../domain/calendarDays';
import { parseDateKey } from '../../domain/dateKey';
import { formatCount, joinTexts } from '../../domain/textFormat';
import { calendarStore } from '../../store/calendarStore';
import { environmentStore, useFormatters } from '../../store/environmentStore';
import { applyOpacity, colors } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SessionDots, SessionNames } from './DaySessions';
import { MonthGridContext } from './MonthGridContext';

const COMPACT_HEIGHT = 52;
const SELECTED_STYLE = { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent) };
const BOOKED_STYLE = { borderColor: 'transparent', backgroundColor: colors.surface };
const PLAIN_STYLE = { borderColor: 'transparent' };

interface DayCellProps {
  date?: DateData;
  onPress?: (date?: DateData) => void;
}

/** The `dayComponent` of react-native-calendars. */
export function DayCell({ date, onPress }: DayCellProps): ReactElement | null {
  const { haptics } = useServices();
  const grid = useContext(MonthGridContext);
  const { formatLongDate } = useFormatters();
  const isSelected = calendarStore.useSelector(
    ({ selectedDate }) => selectedDate === date?.dateString,
  );
  const isToday = environmentStore.useSelector(({ today }) => today === date?.dateString);
  if (!date || !grid) return null;

  const { month, highlightedTypeId, tallCellHeight } = grid;
  const isTall = tallCellHeight !== null;
  const DaySessions = isTall ? SessionNames : SessionDots;
  const { sessions = [], hasConflict = false } = month.bookedDays.get(date.dateString) ?? {};
  const isBooked = sessions.length > 0;
  const monthTone = toMonthKey(date.dateString) === month.monthKey ? 'textPrimary' : 'textMuted';
  const unselectedStyle = isBooked && !isTall ? BOOKED_STYLE : PLAIN_STYLE;
  const labelParts = [
    formatLongDate(parseDateKey(date.dateString)),
    isBooked ? formatCount(sessions.length, 'session') : 'free',
    hasConflict && 'clash',
    isToday && 'today',
  ];

  return (
    <Touchable
      testID={`calendar-day-${date.dateString}`}
      label={joinTexts(labelParts, ', ')}
      aria-selected={isSelected}
      className={`self-stretch ${isTall ? 'border-t border-divider' : 'p-0.5'}`}
      style={{ height: tallCellHeight ?? COMPACT_HEIGHT }}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress?.(date);
      }}
    >
      <View
        className={`flex-1 rounded-control border-[1.5px] ${isTall ? 'items-start p-1' : 'items-center pt-0.5'}`}
        style={isSelected ? SELECTED_STYLE : unselectedStyle}
      >
        <View
          className={`h-7 min-w-7 items-center justify-center rounded-full ${isToday ? 'bg-accent' : ''}`}
        >
          <Text
            weight={isToday || isSelected ? 'bold' : 'medium'}
            tone={isToday ? 'onAccent' : monthTone}
            maxFontSizeMultiplier={1.25}
          >
            {date.day}
          </Text>
        </View>
        {isBooked && <DaySessions sessions={sessions} highlightedTypeId={highlightedTypeId} />}
        {hasConflict && (
          <View className={`absolute ${isTall ? 'right-1.5 top-2.5' : '-right-1 -top-1'}`}>
            <Icon name="warning" size={13} tone="danger" />
          </View>
        )}
      </View>
    </Touchable>
  );
}
