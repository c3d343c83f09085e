import { convertContactToClient } from './deviceContact';

const CONTACT = {
  id: 'a1',
  name: 'Robin Vale',
  company: 'Fern & Co.',
  phones: ['555-0142', '555-0199'],
  emails: [' ', 'robin@example.com'],
  addresses: ['418 Alder Court,\r\nPortland', 'Other'],
};

test('takes the first phone, e-mail and address, with the address on one line', () => {
  expect(convertContactToClient(CONTACT)).toMatchObject({
    name: 'Robin Vale',
    phone: '555-0142',
    email: 'robin@example.com',
    location: '418 Alder Court, Portland',
    contactRef: 'a1',
  });
});

test.each([
  ['Fern & Co.', { name: ' ' }],
  ['robin@example.com', { name: '', company: '' }],
  ['555-0142', { name: '', company: '', emails: [] }],
])('falls back to the name %s', (name, overrides) => {
  expect(convertContactToClient({ ...CONTACT, ...overrides }).name).toBe(name);
});
