import { formatPhone } from './phoneNumber';

test.each([
  ['503.555.0142', 'US', '(503) 555-0142'],
  ['+442079460958', 'US', '+44 20 7946 0958'],
  ['+442079460958', 'GB', '020 7946 0958'],
  ['555 01', 'US', '555 01'],
  ['503 555 0142 (mum)', 'US', '503 555 0142 (mum)'],
  ['5035550142', null, '5035550142'],
  ['5035550142', '419', '5035550142'],
])('formats %j in region %s as %j', (phone, regionCode, expected) => {
  expect(formatPhone(phone, regionCode)).toBe(expected);
});
