import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Timestamp } from './records';

const AVERAGE_DAYS_PER_MONTH = 30.44;
const AVERAGE_DAYS_PER_YEAR = 365.25;

/** `1 session`, `2 sessions` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `45 min`, `2 h`, `1 h 30 min` */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.ceil(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function formatDayDistance(dayCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (dayCount < 60) return formatCount(Math.round(dayCount / 7), 'week');
  if (dayCount < 730) return formatCount(Math.round(dayCount / AVERAGE_DAYS_PER_MONTH), 'month');
  return formatCount(Math.round(dayCount / AVERAGE_DAYS_PER_YEAR), 'year');
}

/** `Today`, `Tomorrow`, `In 3 days`, `2 weeks ago` */
export function formatRelativeDay(instant: Timestamp | Date, now: Timestamp | Date): string {
  const dayOffset = differenceInCalendarDays(instant, now);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  const distance = formatDayDistance(Math.abs(dayOffset));
  return dayOffset > 0 ? `In ${distance}` : `${distance} ago`;
}

/** Joins the parts that are present. */
export function joinTexts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
