import { millisecondsInMinute } from 'date-fns/constants';

import { filterByInterval } from './calendarDays';
import { getDayInterval, toDateKey } from './dateKey';
import type { DateKey, Timestamp } from './records';
import type { SessionSummary } from './session';
import { calculateOverlapMinutes } from './timeInterval';

export interface AgendaEntry {
  session: SessionSummary;
  startsOnEarlierDay: boolean;
  /** The unbooked time since the previous sessions ended. */
  freeMinutesBefore: number;
  /** Set only on today's agenda. */
  marker: 'now' | 'next' | null;
}

export interface DayAgenda {
  dateKey: DateKey;
  /** Non-cancelled sessions in start order. */
  entries: AgendaEntry[];
  cancelledSessions: SessionSummary[];
  /** The booked part of the day; overlapping time counts once. */
  bookedMinutes: number;
}

function getMarker(
  session: SessionSummary,
  sessions: SessionSummary[],
  now: Timestamp,
): AgendaEntry['marker'] {
  if (session.start <= now && now < session.end) return 'now';
  return session === sessions.find(({ end }) => end > now) ? 'next' : null;
}

/** `sessions` must be in start order, and may include other days' sessions. */
export function buildDayAgenda(
  dateKey: DateKey,
  sessions: SessionSummary[],
  now: Timestamp,
): DayAgenda {
  const day = getDayInterval(dateKey);
  const daySessions = filterByInterval(sessions, day);
  const activeSessions = daySessions.filter(({ status }) => status !== 'cancelled');
  const isToday = dateKey === toDateKey(now);

  const entries: AgendaEntry[] = [];
  let bookedMinutes = 0;
  let latestEnd = activeSessions[0]?.start ?? day.start;
  for (const session of activeSessions) {
    const uncountedStart = Math.max(session.start, latestEnd);
    entries.push({
      session,
      startsOnEarlierDay: session.start < day.start,
      freeMinutesBefore: (uncountedStart - latestEnd) / millisecondsInMinute,
      marker: isToday ? getMarker(session, activeSessions, now) : null,
    });
    bookedMinutes += calculateOverlapMinutes({ start: uncountedStart, end: session.end }, day);
    latestEnd = Math.max(latestEnd, session.end);
  }

  const cancelledSessions = daySessions.filter(({ status }) => status === 'cancelled');
  return { dateKey, entries, cancelledSessions, bookedMinutes };
}
