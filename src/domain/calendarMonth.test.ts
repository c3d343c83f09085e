import { buildSummary } from '../../dev/testing/recordHelpers';
import { setTimeZone, TIME_ZONES } from '../../dev/testing/timeZones';
import { getGridInterval, groupByDay, shiftByMonths } from './calendarDays';
import { buildCalendarMonth } from './calendarMonth';
import { getDayInterval, toDateKey } from './dateKey';

function listDays(localStart, durationMin) {
  return [...groupByDay([buildSummary(localStart, durationMin)]).keys()];
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['an overnight session', '2027-06-12T15:00', 600, ['2027-06-12', '2027-06-13']],
    ['a session that ends at midnight', '2027-06-12T22:00', 120, ['2027-06-12']],
    ['a session that starts at midnight', '2027-06-12T00:00', 15, ['2027-06-12']],
    ['a leap day', '2028-02-28T23:00', 120, ['2028-02-28', '2028-02-29']],
    ['the end of the year', '2027-12-31T20:00', 360, ['2027-12-31', '2028-01-01']],
  ])('groups %s by local day', (_name, start, durationMin, expectedDays) => {
    expect(listDays(start, durationMin)).toEqual(expectedDays);
  });

  test("the year's day intervals are contiguous and each maps to its own day", () => {
    let { start } = getDayInterval('2027-01-01');
    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
      const day = getDayInterval(toDateKey(start));
      expect([day.start, ...groupByDay([day]).keys()]).toEqual([start, toDateKey(start)]);
      start = day.end;
    }
    expect(toDateKey(start)).toBe('2028-01-01');
  });

  test('the grid covers whole weeks from the first weekday', () => {
    const { start, end } = getGridInterval('2027-06-01', 1);
    expect([toDateKey(start), toDateKey(end - 1)]).toEqual(['2027-05-31', '2027-07-04']);
  });

  test('an overnight session counts once in the month', () => {
    const { typeCounts } = buildCalendarMonth('2027-06-01', [
      buildSummary('2027-06-12T15:00', 600),
    ]);
    expect(typeCounts).toMatchObject([{ sessionCount: 1 }]);
  });
});

describe('daylight-saving transitions', () => {
  test('duration is elapsed time', () => {
    expect(buildSummary('2027-03-14T01:30', 120).end).toBe(Date.parse('2027-03-14T04:30-04:00'));
  });

  test.each([
    ['America/New_York', '2027-03-14', 23],
    ['America/New_York', '2027-11-07', 25],
    ['America/Santiago', '2027-09-05', 23],
    ['Australia/Lord_Howe', '2027-10-03', 23.5],
  ])('in %s, %s lasts %d hours', (timeZone, dateKey, hours) => {
    setTimeZone(timeZone);
    const { start, end } = getDayInterval(dateKey);
    expect((end - start) / 3_600_000).toBe(hours);
  });

  test('a 24-hour session across a 23-hour day touches three days', () => {
    expect(listDays('2027-03-13T23:30', 1440)).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
  });

  test('a 24-hour session fits in a 25-hour day', () => {
    expect(listDays('2027-11-07T00:30', 1440)).toEqual(['2027-11-07']);
  });
});

describe('buildCalendarMonth', () => {
  test('a cancelled session has no dot and no count', () => {
    const month = buildCalendarMonth('2027-06-01', [
      buildSummary('2027-06-12T10:00', 60, { status: 'cancelled' }),
    ]);
    expect([month.bookedDays.size, month.typeCounts]).toEqual([0, []]);
  });

  test("an adjacent month's session has a dot and no count", () => {
    const month = buildCalendarMonth('2027-06-01', [buildSummary('2027-05-31T10:00')]);
    expect([month.bookedDays.size, month.typeCounts]).toEqual([1, []]);
  });

  test("an overnight session's conflict does not mark the next day", () => {
    const { bookedDays } = buildCalendarMonth('2027-06-01', [
      buildSummary('2027-06-12T14:30', 60, { hasConflict: true }),
      buildSummary('2027-06-12T15:00', 600, { hasConflict: true }),
    ]);
    expect([...bookedDays.values()].map(({ hasConflict }) => hasConflict)).toEqual([true, false]);
  });
});

test('shiftByMonths clamps to the last day of a shorter month', () => {
  expect(shiftByMonths('2028-01-31', 1)).toBe('2028-02-29');
});
