import { filterByInterval, getMonthInterval, groupByDay, type MonthKey } from './calendarDays';
import type { DateKey } from './records';
import type { SessionSummary } from './session';

export interface BookedDay {
  /** Non-cancelled sessions in start order. */
  sessions: SessionSummary[];
  hasConflict: boolean;
}

export interface TypeCount {
  typeId: string;
  typeName: string;
  typeColor: string;
  sessionCount: number;
}

export interface CalendarMonth {
  monthKey: MonthKey;
  /** The sessions of the month's whole grid, cancelled ones included, in start order. */
  gridSessions: SessionSummary[];
  bookedDays: Map<DateKey, BookedDay>;
  /** Only the types that have a session in the month, in the user's order. */
  typeCounts: TypeCount[];
}

/** An overnight session's conflict marks only the days that the other session touches too. */
function hasConflictWithin(sessions: SessionSummary[]): boolean {
  return sessions.some(
    (session) => session.hasConflict && filterByInterval(sessions, session).length > 1,
  );
}

function countByType(sessions: SessionSummary[]): TypeCount[] {
  const counts = new Map<string, TypeCount>();
  const sortedSessions = [...sessions].sort(
    (first, second) => first.typeSortOrder - second.typeSortOrder,
  );
  for (const { typeId, typeName, typeColor } of sortedSessions) {
    const sessionCount = (counts.get(typeId)?.sessionCount ?? 0) + 1;
    counts.set(typeId, { typeId, typeName, typeColor, sessionCount });
  }
  return [...counts.values()];
}

export function buildCalendarMonth(
  monthKey: MonthKey,
  gridSessions: SessionSummary[],
): CalendarMonth {
  const activeSessions = gridSessions.filter(({ status }) => status !== 'cancelled');
  const bookedDays = new Map<DateKey, BookedDay>();
  for (const [dateKey, sessions] of groupByDay(activeSessions)) {
    bookedDays.set(dateKey, { sessions, hasConflict: hasConflictWithin(sessions) });
  }
  const typeCounts = countByType(filterByInterval(activeSessions, getMonthInterval(monthKey)));
  return { monthKey, gridSessions, bookedDays, typeCounts };
}
