import { buildSummary } from '../../dev/testing/recordHelpers';
import { buildYearOverview } from './calendarYear';

test('a booked day takes the colour of its longest session', () => {
  const sessions = [
    buildSummary('2027-06-12T09:00', 60),
    buildSummary('2027-06-12T14:00', 480, { typeColor: '#FF82B2' }),
  ];
  const bookedDays = buildYearOverview(2027, sessions, 0).flatMap(({ days }) =>
    days.filter(({ color }) => color),
  );
  expect(bookedDays).toEqual([{ dateKey: '2027-06-12', dayOfMonth: 12, color: '#FF82B2' }]);
});

test.each([
  [0, 2],
  [1, 1],
  [6, 3],
])('with first weekday %i, June 2027 starts in column %i', (firstWeekday, columnIndex) => {
  expect(buildYearOverview(2027, [], firstWeekday)[5].firstColumnIndex).toBe(columnIndex);
});
