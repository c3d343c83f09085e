import fc from 'fast-check';

import { createTestDevice } from '../../dev/node/createTestDevice';
import { buildDraft, buildSummary, createSession } from '../../dev/testing/recordHelpers';
import { findScheduleConflicts } from '../database/sessionRepository';
import { findAvailableSlots } from '../domain/availableSlots';
import { createInterval } from '../domain/timeInterval';
import { reconcileDeviceEvents } from './deviceCalendarService';
import { checkSchedule, findOverlappingAppointments } from './scheduleCheckService';

describe('over 10,000 generated bookings', () => {
  // Ten days around a daylight-saving transition. The coarse steps make equal bounds frequent.
  const FIRST_START = Date.parse('2027-03-10T00:00');
  const NOW = '2027-03-11T12:10';
  const times = fc.record({
    start: fc.integer({ min: 0, max: 960 }).map((step) => FIRST_START + step * 15 * 60_000),
    durationMin: fc.oneof(
      fc.constantFrom(15, 30, 60, 480, 1440),
      fc.integer({ min: 15, max: 1440 }),
    ),
  });
  const sessionStates = fc.record({
    status: fc.constantFrom('scheduled', 'completed', 'cancelled'),
    deleted: fc.constantFrom(false, false, false, true),
  });
  const schedules = fc
    .array(fc.tuple(times, sessionStates), { minLength: 8, maxLength: 20 })
    .map((entries) =>
      entries.map(([time, state], index) => ({ ...time, ...state, id: `s${index}` })),
    );
  const bookings = fc.array(fc.tuple(times, fc.constantFrom(null, 's0', 's1')), {
    minLength: 200,
    maxLength: 200,
  });

  function findConflictIdsByScan(schedule, { start, end }, excludedId) {
    return schedule
      .filter(({ id, deleted, status }) => id !== excludedId && !deleted && status !== 'cancelled')
      .filter(
        (session) => session.start < end && start < session.start + session.durationMin * 60_000,
      )
      .map(({ id }) => id)
      .sort();
  }

  function assertForAllBookings(checkBooking) {
    const property = fc.asyncProperty(schedules, bookings, async (schedule, cases) => {
      const sessions = schedule.map((session) => ({
        ...session,
        start: new Date(session.start).toISOString(),
      }));
      const { context } = await createTestDevice({ scenario: { sessions }, now: NOW });
      for (const [{ start, durationMin }, excludedId] of cases) {
        await checkBooking(context, schedule, createInterval(start, durationMin), excludedId);
      }
    });
    return fc.assert(property, { seed: 4, numRuns: 50, endOnFailure: true });
  }

  test('the query agrees with a brute-force comparison', () =>
    assertForAllBookings(async ({ database }, schedule, interval, excludedId) => {
      const conflicts = await database.read((executor) =>
        findScheduleConflicts(executor, interval, excludedId),
      );
      expect(conflicts.map(({ id }) => id).sort()).toEqual(
        findConflictIdsByScan(schedule, interval, excludedId),
      );
    }));

  test('no suggested slot conflicts, lacks travel time or is in the past', () =>
    assertForAllBookings(async (context, schedule, interval, excludedId) => {
      const { conflicts, nearbySessions, laterSessions } = await checkSchedule(
        context,
        interval,
        excludedId,
      );
      if (conflicts.length === 0) return;
      const now = Date.parse(NOW);
      const slots = findAvailableSlots({
        booking: { ...interval, location: null },
        sessions: [...nearbySessions, ...laterSessions],
        travelBufferMinutes: 30,
        now,
      });
      const validSlots = slots.filter(({ start, end }) => {
        const paddedSlot = { start: start - 30 * 60_000, end: end + 30 * 60_000 };
        return start >= now && findConflictIdsByScan(schedule, paddedSlot, excludedId).length === 0;
      });
      expect(validSlots).toHaveLength(3);
    }));
});

describe('findOverlappingAppointments', () => {
  const BOOKING = buildSummary('2027-06-12T13:00');
  const DENTIST = { title: 'Dentist', ...createInterval(Date.parse('2027-06-12T13:30'), 45) };

  test.each([
    ['a busy event', {}, 1],
    ['an event marked free', { isBusy: false }, 0],
    ["another device's session event", { url: 'safelight://session/a' }, 0],
    ['an adjacent event', { start: BOOKING.end }, 0],
  ])('counts %s', async (_name, overrides, count) => {
    const { context, fakes } = await createTestDevice();
    fakes.calendar.addEvent({ ...DENTIST, ...overrides });
    expect(await findOverlappingAppointments(context, BOOKING)).toHaveLength(count);
  });

  test("skips this device's event on a platform without event URLs", async () => {
    const { context, fakes } = await createTestDevice();
    await createSession(context, buildDraft('2027-06-12T13:00', 60, { addToDeviceCalendar: true }));
    await reconcileDeviceEvents(context);
    fakes.calendar.events[0].url = null;
    expect(await findOverlappingAppointments(context, BOOKING)).toEqual([]);
  });

  test('never prompts for permission', async () => {
    const { context, fakes } = await createTestDevice({ options: { calendar: 'undetermined' } });
    await findOverlappingAppointments(context, BOOKING);
    expect(fakes.calendar.promptCount).toBe(0);
  });
});
