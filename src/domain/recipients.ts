import type { ClientFields } from './records';

export interface Recipient {
  name: string;
  /** A phone number or an e-mail address. */
  address: string;
}

/** Returns the client and the secondary contact, each only if they have a value for `channel`. */
export function listRecipients(
  client: ClientFields | null,
  channel: 'phone' | 'email',
): Recipient[] {
  return [client, client?.secondaryContact].flatMap((contact) => {
    const address = contact?.[channel];
    return address ? [{ name: contact.name ?? 'Second contact', address }] : [];
  });
}
