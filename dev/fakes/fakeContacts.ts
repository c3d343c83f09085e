import type { ContactsAdapter } from '../../src/adapters/contacts';
import type { ScenarioContact } from '../scenarios/scenario';
import { readOption, type FakeOptions } from './fakeOptions';
import { createFakePermission, PERMISSION_STATES, type FakePermission } from './fakePermission';

/** The number of contacts that limited access starts with, and that each picker visit adds. */
const LIMITED_ACCESS_STEP = 3;

export type FakeContactsAdapter = ContactsAdapter & FakePermission;

export function createFakeContactsAdapter(
  options: FakeOptions,
  getContacts: () => ScenarioContact[],
): FakeContactsAdapter {
  const state = readOption(options, 'contacts', [...PERMISSION_STATES, 'limited']);
  const permission = createFakePermission(state === 'limited' ? 'granted' : state);
  let contacts: ScenarioContact[] | undefined;
  let visibleCount = state === 'limited' ? LIMITED_ACCESS_STEP : Infinity;

  return Object.assign(permission, {
    isAccessLimited: async () => state === 'limited',
    async presentAccessPicker() {
      visibleCount += LIMITED_ACCESS_STEP;
    },
    async listContacts() {
      permission.assertGranted();
      const defaults = { name: '', company: '', phones: [], emails: [], addresses: [] };
      contacts ??= getContacts();
      return contacts.slice(0, visibleCount).map((contact) => ({ ...defaults, ...contact }));
    },
  });
}
