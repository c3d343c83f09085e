import { US_LOCALE } from '../../dev/node/testLocales';
import { buildDraft } from '../../dev/testing/recordHelpers';
import {
  createSessionFormSchema,
  durationFormSchema,
  getDefaultStart,
  toSessionFormValues,
} from './sessionForm';

function listInvalidFields(values) {
  const validValues = toSessionFormValues(buildDraft('2027-06-12T10:00'), US_LOCALE);
  const { error } = createSessionFormSchema(US_LOCALE).safeParse({ ...validValues, ...values });
  return error?.issues.flatMap(({ path }) => path) ?? [];
}

test.each([
  ['clientId', { clientId: '' }],
  ['typeId', { typeId: '' }],
  ['durationMin', { durationMin: 14 }],
  ['durationMin', { durationMin: 1441 }],
  ['title', { title: 'a'.repeat(121) }],
  ['totalPrice', { totalPrice: '-1' }],
  ['depositAmount', { totalPrice: '1000', depositAmount: '1200' }],
])('rejects an invalid %s (%#)', (field, values) => {
  expect(listInvalidFields(values)).toEqual([field]);
});

test.each([
  { durationMin: 15 },
  { durationMin: 1440 },
  { title: '🌸'.repeat(120) },
  { totalPrice: '300', depositAmount: '300' },
])('accepts a boundary value (%#)', (values) => {
  expect(listInvalidFields(values)).toEqual([]);
});

test.each([
  ['1', '35', 95],
  ['', '95', 95],
  ['24', '', 1440],
  ['24', '1', undefined],
  ['', '14', undefined],
  ['1.5', '', undefined],
])('reads %j hours and %j minutes as %s', (hours, minutes, durationMin) => {
  expect(durationFormSchema.safeParse({ hours, minutes }).data?.durationMin).toBe(durationMin);
});

test.each([
  ['2027-06-09T14:20', '2027-06-12T10:00'],
  ['2027-06-12T08:00', '2027-06-12T10:00'],
  ['2027-06-12T14:20', '2027-06-12T15:00'],
  ['2027-06-12T23:30', '2027-06-12T23:59'],
])('at %s the default start for 12 June is %s', (now, start) => {
  expect(getDefaultStart('2027-06-12', Date.parse(now))).toBe(Date.parse(start));
});
