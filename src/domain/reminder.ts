import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { z } from 'zod';

import type { Reminder, Timestamp } from './records';
import { formatCount } from './textFormat';
import { createWholeNumberSchema } from './wholeNumberSchema';

export const MAX_REMINDER_COUNT = 5;
export const MAX_DAYS_BEFORE = 60;
export const MAX_HOURS_BEFORE = 23;

export const REMINDER_PRESETS: readonly Reminder[] = [
  { daysBefore: 0, hoursBefore: 1 },
  { daysBefore: 0, hoursBefore: 2 },
  { daysBefore: 1, hoursBefore: 0 },
  { daysBefore: 2, hoursBefore: 0 },
  { daysBefore: 7, hoursBefore: 0 },
  { daysBefore: 30, hoursBefore: 0 },
];

export const reminderFormSchema = z
  .object({
    daysBefore: createWholeNumberSchema(MAX_DAYS_BEFORE, `Days must be 0–${MAX_DAYS_BEFORE}`),
    hoursBefore: createWholeNumberSchema(MAX_HOURS_BEFORE, `Hours must be 0–${MAX_HOURS_BEFORE}`),
  })
  .refine(({ daysBefore, hoursBefore }) => daysBefore + hoursBefore > 0, {
    path: ['hoursBefore'],
    error: "Days and hours can't both be 0",
  });

export function isSameReminder(first: Reminder, second: Reminder): boolean {
  return first.daysBefore === second.daysBefore && first.hoursBefore === second.hoursBefore;
}

/** Days are calendar days in the device's time zone; hours are elapsed time. */
export function calculateTriggerTime(start: Timestamp, reminder: Reminder): Timestamp {
  return subHours(subDays(start, reminder.daysBefore), reminder.hoursBefore).getTime();
}

/** `1 day 2 hours before` */
export function formatReminder({ daysBefore, hoursBefore }: Reminder): string {
  const days = daysBefore > 0 ? `${formatCount(daysBefore, 'day')} ` : '';
  const hours = hoursBefore > 0 ? `${formatCount(hoursBefore, 'hour')} ` : '';
  return `${days}${hours}before`;
}
