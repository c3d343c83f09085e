import { parseDigits } from 'libphonenumber-js';

import type { ClientFields } from './records';
import { normalizeText } from './search';

/** Returns the normalised text that a search for this client is matched against. */
export function buildClientSearchText(client: ClientFields): string {
  const { name, email, location, phone, secondaryContact } = client;
  const phoneDigits = [phone, secondaryContact?.phone].map((value) => parseDigits(value ?? ''));
  const values = [name, secondaryContact?.name, email, secondaryContact?.email, location];
  return normalizeText([...values, ...phoneDigits].join(' '));
}
