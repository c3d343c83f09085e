import { buildClientFields } from '../../dev/testing/recordHelpers';
import { buildClientSearchText } from './clientSearch';
import { matchesSearchTerms, parseSearchTerms } from './search';

const LUCIA = {
  name: 'Lucía Álvarez',
  phone: '(503) 555-0142',
  email: 'Lu.Alvarez@example.com',
  location: '418 Alder Court, Portland',
  secondaryContact: { name: 'Seán O’Brien-Møller', phone: '+44 7700 900123', email: null },
};

function isMatch(query, client = LUCIA) {
  return matchesSearchTerms(
    buildClientSearchText(buildClientFields(client)),
    parseSearchTerms(query, 'US'),
  );
}

test.each([
  'alvarez lucia',
  'alvarez,lucia',
  'Alder-Court',
  'lucia and sean',
  '  LUCÍA ',
  'Luci\u0301a',
  "o'brien",
  'obrien moller',
  'sean',
  'lu.alvarez@',
  'portland 418',
  '5550142',
  '503.555.0142',
  '+1 (503) 555-0142',
  '555 01',
  '07700 900123',
  '+447700900123',
])('%j finds the client', (query) => {
  expect(isMatch(query)).toBe(true);
});

test.each(['lucia smith', '5550143'])('%j does not find the client', (query) => {
  expect(isMatch(query)).toBe(false);
});

test.each([
  ['Ёлкина', 'елкина'],
  ['Οδυσσέας', 'ΟΔΥΣ'],
  ['田中 花子', '花子'],
  ['Weiß', 'weiss'],
  ['İpek Işık', 'ipek isik'],
])('%s is found by %s', (name, query) => {
  expect(isMatch(query, { name })).toBe(true);
});
