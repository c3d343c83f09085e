import { buildSummary } from '../../dev/testing/recordHelpers';
import { findTravelWarnings } from './travel';

const WEDDING = buildSummary('2027-06-12T14:00', 60, { location: 'Willow Barn' });

test.each([
  ['2027-06-12T12:45', 'after', 15],
  ['2027-06-12T15:00', 'before', 0],
])('warns of a short gap for a booking at %s', (start, position, gapMinutes) => {
  const booking = buildSummary(start, 60, { location: 'The studio' });
  expect(findTravelWarnings(booking, [WEDDING], 30)).toEqual([
    { session: WEDDING, position, gapMinutes },
  ]);
});

test.each([
  ['the gap equals the travel buffer', '2027-06-12T12:30', 'The studio', 30],
  ['the buffer is off', '2027-06-12T13:00', 'The studio', 0],
  ['the location differs only in case and spacing', '2027-06-12T13:00', ' willow   BARN ', 30],
  ['the location is blank', '2027-06-12T13:00', '  ', 30],
  ['the sessions overlap', '2027-06-12T13:30', 'The studio', 30],
])('gives no warning when %s', (_name, start, location, travelBufferMinutes) => {
  expect(
    findTravelWarnings(buildSummary(start, 60, { location }), [WEDDING], travelBufferMinutes),
  ).toEqual([]);
});
