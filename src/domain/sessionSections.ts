import type { Day } from 'date-fns';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameWeek } from 'date-fns/isSameWeek';
import { isSameYear } from 'date-fns/isSameYear';

import type { DateFormatters } from './dateFormatters';
import type { Timestamp } from './records';

export function getMonthSectionTitle(
  start: Timestamp,
  now: Timestamp,
  formatters: DateFormatters,
): string {
  return isSameYear(start, now)
    ? formatters.formatMonth(start)
    : formatters.formatMonthAndYear(start);
}

export function getUpcomingSectionTitle(
  start: Timestamp,
  now: Timestamp,
  formatters: DateFormatters,
  weekStartsOn: Day,
): string {
  if (start <= now || isSameDay(start, now)) return 'Today';
  if (isSameWeek(start, now, { weekStartsOn })) return 'This week';
  const monthTitle = getMonthSectionTitle(start, now, formatters);
  return isSameMonth(start, now) ? `Later in ${monthTitle}` : monthTitle;
}
