import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { DateKey, Timestamp } from './records';
import type { TimeInterval } from './timeInterval';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toDateKey(instant: Timestamp | Date): DateKey {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the first instant of `dateKey` in the device's time zone. */
export function parseDateKey(dateKey: DateKey): Date {
  return parseISO(dateKey);
}

/** The interval is 23 or 25 hours long on the day of a daylight-saving transition. */
export function getDayInterval(dateKey: DateKey): TimeInterval {
  const start = parseDateKey(dateKey);
  return { start: start.getTime(), end: startOfDay(addDays(start, 1)).getTime() };
}

export function endsOnLaterDay({ start, end }: TimeInterval): boolean {
  return toDateKey(start) !== toDateKey(end);
}
