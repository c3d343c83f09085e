import { z } from 'zod';

export const TEXT_LIMITS = {
  name: 200,
  phone: 100,
  email: 254,
  location: 500,
  notes: 10_000,
  title: 120,
  typeName: 40,
  paymentMethod: 100,
} as const;

/** Trims the text. Text over the limit is an error and is never truncated. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const characterCount = [...text].length;
      if (characterCount > maxLength) {
        context.addIssue(`Use ${maxLength} characters or fewer. This has ${characterCount}.`);
      }
    });
}

/** Blank text becomes `null`. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}
