import {
  keepPreviousData,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Day } from 'date-fns';
import { useState } from 'react';

import { useServices } from '../context/ServicesProvider';
import { listBookedIntervals, listSessionsInInterval } from '../database/sessionRepository';
import { getGridInterval, shiftByMonths, toMonthKey, type MonthKey } from '../domain/calendarDays';
import { buildCalendarMonth, type CalendarMonth } from '../domain/calendarMonth';
import { buildYearOverview, getYearInterval, type OverviewMonth } from '../domain/calendarYear';
import { buildDayAgenda, type DayAgenda } from '../domain/dayAgenda';
import { RECORD_TYPES } from '../domain/records';
import type { ServiceContext } from '../services/serviceContext';
import { calendarStore } from '../store/calendarStore';
import { useLocale, useNow } from '../store/environmentStore';
import { useDatabaseQuery, type QueryState } from './useServiceQuery';

function buildMonthQuery(
  { database }: ServiceContext,
  monthKey: MonthKey,
  firstWeekday: Day,
): UseQueryOptions<CalendarMonth> {
  return {
    queryKey: ['calendarMonth', monthKey, firstWeekday],
    async queryFn() {
      const interval = getGridInterval(monthKey, firstWeekday);
      const sessions = await database.read((executor) =>
        listSessionsInInterval(executor, interval),
      );
      return buildCalendarMonth(monthKey, sessions);
    },
    meta: { dependencies: RECORD_TYPES },
  };
}

export interface DisplayedMonth {
  month: CalendarMonth;
  /** The selected day's sessions. */
  agenda: DayAgenda;
}

/** While a month loads, the previous month and its day stay displayed, so neither looks free. */
export function useDisplayedMonth(): QueryState<DisplayedMonth> {
  const services = useServices();
  const now = useNow();
  const { firstWeekday } = useLocale();
  const selectedDate = calendarStore.useSelector((state) => state.selectedDate);
  const monthKey = toMonthKey(selectedDate);

  const {
    data: month,
    isError,
    refetch,
  } = useQuery({
    ...buildMonthQuery(services, monthKey, firstWeekday),
    placeholderData: keepPreviousData,
  });
  // Keeps the adjacent months loaded and current, without re-rendering when they arrive.
  useQueries({
    queries: [-1, 1].map((offset) =>
      buildMonthQuery(services, shiftByMonths(monthKey, offset), firstWeekday),
    ),
    combine: () => null,
  });

  const [displayedDate, setDisplayedDate] = useState(selectedDate);
  if (month?.monthKey === monthKey && displayedDate !== selectedDate)
    setDisplayedDate(selectedDate);
  const data = month && { month, agenda: buildDayAgenda(displayedDate, month.gridSessions, now) };
  return { data, isError, refetch };
}

export function useYearOverview(year: number): UseQueryResult<OverviewMonth[]> {
  const { firstWeekday } = useLocale();
  return useDatabaseQuery(
    ['yearOverview', year, firstWeekday],
    async (executor) =>
      buildYearOverview(
        year,
        await listBookedIntervals(executor, getYearInterval(year)),
        firstWeekday,
      ),
    { keepsPreviousData: true },
  );
}
