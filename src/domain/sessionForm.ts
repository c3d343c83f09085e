import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { subMinutes } from 'date-fns/subMinutes';
import { z } from 'zod';

import { createAmountSchema, formatAmountInput, type AmountNotation } from './amountParser';
import { parseDateKey } from './dateKey';
import type { DateKey, Reminder, SessionFields, Timestamp } from './records';
import { MAX_REMINDER_COUNT } from './reminder';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from './session';
import { createOptionalTextSchema, createTextSchema, TEXT_LIMITS } from './textSchemas';
import { createWholeNumberSchema } from './wholeNumberSchema';

const DEFAULT_START_HOUR = 10;
const DURATION_ERROR = 'Duration must be from 15 minutes to 24 hours';

export const DURATION_PRESETS = [15, 20, 30, 45, 60, 90, 120, 240, 480, 600] as const;

/** What the Session Editor saves. `addToDeviceCalendar` belongs to this device. */
export interface SessionDraft extends Omit<SessionFields, 'status'> {
  addToDeviceCalendar: boolean;
}

type TextFieldName = 'location' | 'totalPrice' | 'depositAmount' | 'notes';
export type SessionFormValues = Omit<SessionDraft, TextFieldName> & Record<TextFieldName, string>;

const durationSchema = z
  .int()
  .min(MIN_DURATION_MINUTES, DURATION_ERROR)
  .max(MAX_DURATION_MINUTES, DURATION_ERROR);

export const durationFormSchema = z
  .object({
    hours: createWholeNumberSchema(24, 'Use whole hours, up to 24'),
    minutes: createWholeNumberSchema(MAX_DURATION_MINUTES, 'Use whole minutes, up to 1440'),
  })
  .transform(({ hours, minutes }) => ({ durationMin: hours * 60 + minutes }))
  .refine(({ durationMin }) => durationSchema.safeParse(durationMin).success, {
    path: ['minutes'],
    error: DURATION_ERROR,
  });

export function createSessionFormSchema(
  notation: AmountNotation,
): z.ZodType<SessionDraft, SessionFormValues> {
  return z
    .object({
      clientId: z.string().min(1, 'Client required'),
      title: createTextSchema(TEXT_LIMITS.title),
      typeId: z.string().min(1, 'Type required'),
      start: z.int('Start required'),
      durationMin: durationSchema,
      location: createOptionalTextSchema(TEXT_LIMITS.location),
      totalPrice: createAmountSchema(notation),
      depositAmount: createAmountSchema(notation),
      notes: createOptionalTextSchema(TEXT_LIMITS.notes),
      reminders: z.array(z.custom<Reminder>()).max(MAX_REMINDER_COUNT),
      addToDeviceCalendar: z.boolean(),
    })
    .refine(({ depositAmount, totalPrice }) => depositAmount <= totalPrice, {
      path: ['depositAmount'],
      error: "Deposit can't be more than the total price",
    });
}

export function toSessionFormValues(
  draft: SessionDraft,
  notation: AmountNotation,
): SessionFormValues {
  return {
    ...draft,
    location: draft.location ?? '',
    totalPrice: formatAmountInput(draft.totalPrice, notation),
    depositAmount: formatAmountInput(draft.depositAmount, notation),
    notes: draft.notes ?? '',
  };
}

/** Returns 10:00 on `dateKey`, or the next full hour when that time has passed today. */
export function getDefaultStart(dateKey: DateKey, now: Timestamp): Timestamp {
  const defaultStart = setHours(parseDateKey(dateKey), DEFAULT_START_HOUR).getTime();
  if (!isSameDay(defaultStart, now) || defaultStart > now) return defaultStart;
  const nextHour = startOfHour(addHours(now, 1));
  return (isSameDay(nextHour, now) ? nextHour : subMinutes(nextHour, 1)).getTime();
}
