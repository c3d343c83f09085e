import { buildSummary } from '../../dev/testing/recordHelpers';
import { buildDayAgenda } from './dayAgenda';

const MORNING = buildSummary('2027-06-12T09:00', 60);
const WEDDING = buildSummary('2027-06-12T14:00', 660);
const DURING_WEDDING = buildSummary('2027-06-12T15:00', 60);

function buildAgenda(sessions, now = '2027-06-01T08:00', dateKey = '2027-06-12') {
  return buildDayAgenda(dateKey, sessions, Date.parse(now));
}

test('gives the free time between sessions', () => {
  expect(buildAgenda([MORNING, WEDDING]).entries).toMatchObject([
    { freeMinutesBefore: 0 },
    { freeMinutesBefore: 240 },
  ]);
});

test('gives no free time between two sessions inside a longer one', () => {
  const { entries } = buildAgenda([WEDDING, DURING_WEDDING, buildSummary('2027-06-12T18:00')]);
  expect(entries[2].freeMinutesBefore).toBe(0);
});

test("counts overlapping time once, and only the day's part", () => {
  expect(buildAgenda([WEDDING, DURING_WEDDING]).bookedMinutes).toBe(600);
});

test('flags a session that started the day before', () => {
  expect(buildAgenda([MORNING, WEDDING], undefined, '2027-06-13').entries).toMatchObject([
    { startsOnEarlierDay: true },
  ]);
});

test.each([
  ['2027-06-11T08:00', [null, null]],
  ['2027-06-12T08:00', ['next', null]],
  ['2027-06-12T09:00', ['now', null]],
  ['2027-06-12T10:00', [null, 'next']],
])('at %s the markers are %j', (now, markers) => {
  expect(buildAgenda([MORNING, WEDDING], now).entries.map(({ marker }) => marker)).toEqual(markers);
});
