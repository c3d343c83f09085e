import { lightFormat } from 'date-fns/lightFormat';

import { buildSummary } from '../../dev/testing/recordHelpers';
import { findAvailableSlots } from './availableSlots';

const WEDDING = buildSummary('2027-06-12T14:00', 480, { location: 'Willow Barn' });

function listSlots(overrides) {
  const search = {
    booking: buildSummary('2027-06-12T13:00', 120),
    sessions: [WEDDING],
    travelBufferMinutes: 30,
    now: Date.parse('2027-01-01T08:00'),
    ...overrides,
  };
  return findAvailableSlots(search).map(({ start }) => lightFormat(start, 'MM-dd HH:mm'));
}

test('returns the nearest start that leaves travel time, then the same time on later days', () => {
  expect(listSlots({})).toEqual(['06-12 11:30', '06-13 13:00', '06-14 13:00']);
});

test('leaves no travel time at the same location', () => {
  expect(
    listSlots({ booking: buildSummary('2027-06-12T13:00', 120, { location: 'willow barn' }) })[0],
  ).toBe('06-12 12:00');
});

test('skips a later day on which the time is booked', () => {
  expect(listSlots({ sessions: [WEDDING, buildSummary('2027-06-13T14:00')] })).toEqual([
    '06-12 11:30',
    '06-14 13:00',
    '06-15 13:00',
  ]);
});

test('returns no same-day start before 07:00 or after 21:00', () => {
  expect(listSlots({ sessions: [buildSummary('2027-06-12T09:00', 720)] })[0]).toBe('06-13 13:00');
});

test('returns no start in the past', () => {
  expect(listSlots({ now: Date.parse('2027-08-01T15:00') })).toEqual([
    '08-02 13:00',
    '08-03 13:00',
    '08-04 13:00',
  ]);
});

test('keeps the local time across a daylight-saving transition', () => {
  expect(listSlots({ booking: buildSummary('2027-03-13T13:00') })[1]).toBe('03-14 13:00');
});
