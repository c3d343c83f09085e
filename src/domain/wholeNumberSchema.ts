import { z } from 'zod';

import { normalizeDigits } from './digits';

/** Parses a typed integer from 0 to `maximum`. An empty field is zero. */
export function createWholeNumberSchema(maximum: number, error: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const digits = normalizeDigits(text).trim();
    if (/^\d*$/.test(digits) && Number(digits) <= maximum) return Number(digits);
    context.addIssue(error);
    return z.NEVER;
  });
}
