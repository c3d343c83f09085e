import type { ClientFields } from './records';

export interface DeviceContact {
  id: string;
  name: string;
  company: string;
  phones: string[];
  emails: string[];
  /** An address may span several lines. */
  addresses: string[];
}

function findFirstValue(values: (string | null)[]): string | null {
  return values.map((value) => value?.trim()).find(Boolean) ?? null;
}

/** The name is empty only when the contact has no name, company, e-mail or phone. */
export function convertContactToClient(contact: DeviceContact): ClientFields {
  const phone = findFirstValue(contact.phones);
  const email = findFirstValue(contact.emails);
  return {
    name: findFirstValue([contact.name, contact.company, email, phone]) ?? '',
    phone,
    email,
    location: findFirstValue(contact.addresses)?.replace(/[\s,]*[\r\n][\s,]*/g, ', ') ?? null,
    notes: null,
    contactRef: contact.id,
    secondaryContact: null,
  };
}
