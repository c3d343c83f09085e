import type { Day } from 'date-fns';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { filterByInterval, getMonthInterval, groupByDay, type MonthKey } from './calendarDays';
import { toDateKey } from './dateKey';
import type { DateKey } from './records';
import type { TimeInterval } from './timeInterval';

export interface ColoredInterval extends TimeInterval {
  typeColor: string;
}

export interface OverviewDay {
  dateKey: DateKey;
  dayOfMonth: number;
  /** The type colour of the day's longest session; `null` on a free day. */
  color: string | null;
}

export interface OverviewMonth {
  monthKey: MonthKey;
  sessionCount: number;
  /** The zero-based grid column of the month's first day. */
  firstColumnIndex: number;
  days: OverviewDay[];
}

export function getYearInterval(year: number): TimeInterval {
  return { start: new Date(year, 0).getTime(), end: new Date(year + 1, 0).getTime() };
}

function getLongestSessionColor(sessions: ColoredInterval[]): string {
  return sessions.reduce((longest, session) =>
    session.end - session.start > longest.end - longest.start ? session : longest,
  ).typeColor;
}

/** `sessions` are the year's non-cancelled sessions. */
export function buildYearOverview(
  year: number,
  sessions: ColoredInterval[],
  firstWeekday: Day,
): OverviewMonth[] {
  const sessionsByDay = groupByDay(sessions);
  return Array.from({ length: 12 }, (_, monthIndex) => {
    const monthStart = new Date(year, monthIndex);
    const monthKey = toDateKey(monthStart);
    return {
      monthKey,
      sessionCount: filterByInterval(sessions, getMonthInterval(monthKey)).length,
      firstColumnIndex: (monthStart.getDay() - firstWeekday + 7) % 7,
      days: Array.from({ length: getDaysInMonth(monthStart) }, (_, dayIndex) => {
        const dateKey = toDateKey(new Date(year, monthIndex, dayIndex + 1));
        const daySessions = sessionsByDay.get(dateKey);
        const color = daySessions ? getLongestSessionColor(daySessions) : null;
        return { dateKey, dayOfMonth: dayIndex + 1, color };
      }),
    };
  });
}
