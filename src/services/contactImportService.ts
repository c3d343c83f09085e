import { buildClientSearchText } from '../domain/clientSearch';
import { convertContactToClient } from '../domain/deviceContact';
import { buildDirectory, type DirectoryEntry, type NamedEntry } from '../domain/nameDirectory';
import type { Client, ClientFields } from '../domain/records';
import { findMatchingClients } from './clientService';
import type { ServiceContext } from './serviceContext';

export interface ImportableContact extends NamedEntry {
  clientFields: ClientFields;
}

export interface AddressBook {
  access: 'full' | 'limited' | 'denied';
  contacts: DirectoryEntry<ImportableContact>[];
}

/** Never prompts for permission, so it is safe to repeat whenever the app returns. */
export async function loadAddressBook({ contacts, locale }: ServiceContext): Promise<AddressBook> {
  if ((await contacts.getPermission()) !== 'granted') return { access: 'denied', contacts: [] };
  const entries = (await contacts.listContacts()).flatMap((contact) => {
    const clientFields = convertContactToClient(contact);
    if (clientFields.name === '') return [];
    const searchText = buildClientSearchText(clientFields);
    return [{ id: contact.id, name: clientFields.name, searchText, clientFields }];
  });
  return {
    access: (await contacts.isAccessLimited()) ? 'limited' : 'full',
    contacts: buildDirectory(entries, locale.getLocale().languageTag),
  };
}

export interface ContactMatch {
  field: 'contactRef' | 'phone' | 'email';
  client: Client;
  contactFields: ClientFields;
  /** Families share phones and e-mails, and Android reuses contact ids, so one alone is not proof. */
  isCertain: boolean;
}

/** Falls back to phone and e-mail, because contact ids differ between devices. */
export async function findContactMatch(
  context: ServiceContext,
  contactFields: ClientFields,
): Promise<ContactMatch | null> {
  const matches = await findMatchingClients(context, contactFields);
  for (const field of ['contactRef', 'phone', 'email'] as const) {
    const client = matches[field];
    if (!client) continue;
    const sharesDetails = [matches.name, matches.phone, matches.email].includes(client);
    return { field, client, contactFields, isCertain: field === 'contactRef' && sharesDetails };
  }
  return null;
}
