import { z } from 'zod';

import type { ClientFields } from './records';
import { createOptionalTextSchema, createTextSchema, TEXT_LIMITS } from './textSchemas';

/** Accepts international addresses, which Zod's `email` format rejects. */
const EMAIL_PATTERN = /^[^\s@,;:<>]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** Unwraps the forms in which mail apps copy an address: `Name <address>` and `mailto:address`. */
function extractEmailAddress(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/^[^<>]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '');
}

const emailSchema = createTextSchema(TEXT_LIMITS.email)
  .transform((text) => (text === '' ? null : extractEmailAddress(text)))
  .refine(
    (email) => email === null || EMAIL_PATTERN.test(email),
    'Enter an e-mail like name@example.com',
  );

const phoneSchema = createOptionalTextSchema(TEXT_LIMITS.phone);

export const clientFormSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.name).regex(/[^\s\p{Cf}]/u, 'Name required'),
  phone: phoneSchema,
  email: emailSchema,
  location: createOptionalTextSchema(TEXT_LIMITS.location),
  notes: createOptionalTextSchema(TEXT_LIMITS.notes),
  contactRef: z.string().nullable(),
  secondaryContact: z
    .object({
      name: createOptionalTextSchema(TEXT_LIMITS.name),
      phone: phoneSchema,
      email: emailSchema,
    })
    .transform((contact) => (contact.name || contact.phone || contact.email ? contact : null)),
});

export type ClientFormValues = z.input<typeof clientFormSchema>;

export function toClientFormValues(client: Partial<ClientFields>): ClientFormValues {
  return {
    name: client.name ?? '',
    phone: client.phone ?? '',
    email: client.email ?? '',
    location: client.location ?? '',
    notes: client.notes ?? '',
    contactRef: client.contactRef ?? null,
    secondaryContact: {
      name: client.secondaryContact?.name ?? '',
      phone: client.secondaryContact?.phone ?? '',
      email: client.secondaryContact?.email ?? '',
    },
  };
}
