import { Contact, getPermissionsAsync } from 'expo-contacts';

import { createExpoContactsAdapter } from './expoContacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  getPermissionsAsync: jest.fn(),
}));

const adapter = createExpoContactsAdapter();
const DETAILS = {
  id: 'a1',
  fullName: null,
  company: 'Fern & Co.',
  phones: [{ id: 'p1' }, { id: 'p2', number: '555-0142' }],
  emails: [{ id: 'e1', address: 'fern@example.com' }],
  addresses: [
    {
      id: 'd1',
      street: '418 Alder Court',
      city: 'Portland',
      state: 'OR',
      postcode: '97209',
      country: '',
    },
  ],
};

test("maps a contact's details", async () => {
  Contact.getAllDetails.mockResolvedValue([DETAILS]);
  expect(await adapter.listContacts()).toEqual([
    {
      id: 'a1',
      name: '',
      company: 'Fern & Co.',
      phones: ['555-0142'],
      emails: ['fern@example.com'],
      addresses: ['418 Alder Court, Portland, OR 97209'],
    },
  ]);
});

test.each([0, 1000, 2345])('reads all pages of %i contacts', async (contactCount) => {
  Contact.getAllDetails.mockImplementation(async (_fields, { limit, offset }) =>
    Array(contactCount)
      .fill(DETAILS)
      .slice(offset, offset + limit),
  );
  expect(await adapter.listContacts()).toHaveLength(contactCount);
});

test.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('maps granted=%s and canAskAgain=%s to %s', async (granted, canAskAgain, status) => {
  getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  expect(await adapter.getPermission()).toBe(status);
});

test('detects limited access', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
  expect(await adapter.isAccessLimited()).toBe(true);
});
