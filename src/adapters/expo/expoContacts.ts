import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type NewAddress,
  type PartialContactDetails,
} from 'expo-contacts';

import type { DeviceContact } from '../../domain/deviceContact';
import type { ContactsAdapter } from '../contacts';
import { createPermissionAdapter } from '../permission';

/** Android binds one SQL variable for each contact, and older versions allow only 999. */
const PAGE_SIZE = 500;

/** Notes are omitted because reading them needs an entitlement on iOS. */
const CONTACT_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

function formatAddress({ street, city, state, region, postcode, country }: NewAddress): string {
  const area = [state || region, postcode].filter(Boolean).join(' ');
  return [street, city, area, country].filter(Boolean).join(', ');
}

function toDeviceContact(details: PartialContactDetails<typeof CONTACT_FIELDS>): DeviceContact {
  return {
    id: details.id,
    name: details.fullName ?? '',
    company: details.company ?? '',
    phones: details.phones.flatMap(({ number }) => number ?? []),
    emails: details.emails.flatMap(({ address }) => address ?? []),
    addresses: details.addresses.map(formatAddress),
  };
}

export function createExpoContactsAdapter(): ContactsAdapter {
  return {
    ...createPermissionAdapter(getPermissionsAsync, requestPermissionsAsync),
    isAccessLimited: async () => (await getPermissionsAsync()).accessPrivileges === 'limited',
    presentAccessPicker: async () => void (await Contact.presentAccessPicker()),
    async listContacts() {
      const contacts: DeviceContact[] = [];
      for (let offset = 0; offset === contacts.length; offset += PAGE_SIZE) {
        const page = await Contact.getAllDetails(CONTACT_FIELDS, { limit: PAGE_SIZE, offset });
        contacts.push(...page.map(toDeviceContact));
      }
      return contacts;
    },
  };
}
