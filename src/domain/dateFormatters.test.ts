import { UK_LOCALE, US_LOCALE } from '../../dev/node/testLocales';
import { buildSummary } from '../../dev/testing/recordHelpers';
import { createDateFormatters } from './dateFormatters';

const NOW = Date.parse('2027-06-12T14:05');

test.each([
  [US_LOCALE, 'Jun 12', '2:05 PM'],
  [UK_LOCALE, '12 Jun', '14:05'],
  [{ ...US_LOCALE, uses24HourClock: true }, 'Jun 12', '14:05'],
])("follows the device's date order and clock (%#)", (locale, date, time) => {
  const { formatShortDate, formatTime } = createDateFormatters(locale, NOW);
  expect([formatShortDate(NOW), formatTime(NOW)]).toEqual([date, time]);
});

test('adds the year to a date in another year', () => {
  expect(createDateFormatters(US_LOCALE, NOW).formatShortDate(new Date(2028, 5, 12))).toBe(
    'Jun 12, 2028',
  );
});

test.each([
  ['2027-06-12T14:00', 480, '2:00 – 10:00 PM'],
  ['2027-06-12T11:00', 120, '11:00 AM – 1:00 PM'],
  ['2027-06-12T14:00', 1380, '2:00 PM – 1:00 PM'],
])('formats the range from %s for %i minutes', (start, durationMin, expected) => {
  expect(
    createDateFormatters(US_LOCALE, NOW).formatTimeRange(buildSummary(start, durationMin)),
  ).toBe(expected);
});
