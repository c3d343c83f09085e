import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { parseDateKey } from '../../domain/dateKey';
import { useLocale } from '../../store/environmentStore';
import { MonthGrid, WEEKDAY_ROW_HEIGHT } from './MonthGrid';
import type { MonthGridState } from './MonthGridContext';

/** Fits the day number, three names and the overflow count. */
const MIN_CELL_HEIGHT = 108;

/** Stretches the month's rows over the available height, and scrolls when that is too small. */
export function TallMonthGrid(props: Omit<MonthGridState, 'tallCellHeight'>): ReactElement {
  const [height, setHeight] = useState(0);
  const rowCount = getWeeksInMonth(parseDateKey(props.month.monthKey), {
    weekStartsOn: useLocale().firstWeekday,
  });
  const cellHeight = Math.max(
    Math.floor((height - WEEKDAY_ROW_HEIGHT) / rowCount),
    MIN_CELL_HEIGHT,
  );

  return (
    <ScrollView
      className="mx-3 flex-1"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MonthGrid {...props} tallCellHeight={cellHeight} />
    </ScrollView>
  );
}
