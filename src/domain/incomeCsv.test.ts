import Papa from 'papaparse';

import { GERMAN_LOCALE, US_LOCALE } from '../../dev/node/testLocales';
import { buildIncomeCsv } from './incomeCsv';

const ENTRY = {
  paidOn: '2027-01-14',
  clientName: 'Lucía Álvarez',
  displayTitle: 'Lucía, "Ben"',
  sessionStart: Date.parse('2027-06-05T23:00'),
  typeName: 'Wedding',
  kind: 'deposit',
  method: null,
  amount: 123450,
  note: null,
};

test('starts with a byte order mark', () => {
  expect(buildIncomeCsv([], 'USD', US_LOCALE)).toMatch(/^\ufeffDate,Client,/);
});

test.each([
  [US_LOCALE, '2027-01-14,Lucía Álvarez,"Lucía, ""Ben""",2027-06-05,Wedding,Deposit,,1234.50,EUR,'],
  [
    GERMAN_LOCALE,
    '2027-01-14;Lucía Álvarez;"Lucía, ""Ben""";2027-06-05;Wedding;Deposit;;1234,50;EUR;',
  ],
])("uses the region's separators (%#)", (locale, row) => {
  expect(buildIncomeCsv([ENTRY], 'EUR', locale).split('\r\n')[1]).toBe(row);
});

test.each(['=1+1', '+1 Events', '-Dash', '@home', '=SUM(1,\n2)'])(
  'keeps %j as text',
  (clientName) => {
    const { data } = Papa.parse(buildIncomeCsv([{ ...ENTRY, clientName }], 'USD', US_LOCALE));
    expect(data[1][1]).toBe(`'${clientName}`);
  },
);
