import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { parseDateKey } from '../../domain/dateKey';
import { useLocale } from '../../store/environmentStore';
import { MonthGrid, WEEKDAY_ROW_HEIGHT } from './MonthGrid';
import type { MonthGridState } from './MonthGridContext';

/** Fits the day number, three names and the overflow count. */
const MIN_CELL_HEIGHT = 108;

/** Stretches the month's rows over the available height, and scrolls when that is too small. */
export function TallMonthGrid(props: Omit<MonthGridState, 'tallCellSize'>): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const rowCount = getWeeksInMonth(parseDateKey(props.month.monthKey), {
    weekStartsOn: useLocale().firstWeekday,
  });
  const tallCellSize = useMemo(
    () => ({
      width: width / 7,
      height: Math.max(Math.floor((height - WEEKDAY_ROW_HEIGHT) / rowCount), MIN_CELL_HEIGHT),
    }),
    [width, height, rowCount],
  );

  return (
    <ScrollView
      className="mx-3 flex-1"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <MonthGrid {...props} tallCellSize={tallCellSize} />
    </ScrollView>
  );
}
