import { z } from 'zod';

import type { SessionTypeFields } from './records';
import { normalizeText } from './search';
import { createTextSchema, TEXT_LIMITS } from './textSchemas';

export type SessionTypeDraft = Omit<SessionTypeFields, 'sortOrder' | 'replacementTypeId'>;

export function createSessionTypeFormSchema(
  otherTypeNames: string[],
): z.ZodType<SessionTypeDraft, SessionTypeDraft> {
  const reservedNames = new Set(otherTypeNames.map(normalizeText));
  return z.object({
    name: createTextSchema(TEXT_LIMITS.typeName)
      .min(1, 'Name required')
      .refine(
        (name) => !reservedNames.has(normalizeText(name)),
        'You already have a type with this name',
      ),
    colorHex: z.string(),
    defaultDurationMin: z.int(),
  });
}
