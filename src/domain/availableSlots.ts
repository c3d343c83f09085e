import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import type { Timestamp } from './records';
import { calculateOverlapMinutes, type TimeInterval } from './timeInterval';
import { compareLocations, type Booking } from './travel';

export type AvailableSlot = TimeInterval;

const MAX_SLOT_COUNT = 3;
const STEP_MINUTES = 15;
const EARLIEST_START_MINUTES = 7 * 60;
const LATEST_START_MINUTES = 21 * 60;
const LATER_DAY_COUNT = 45;

interface SlotSearch {
  booking: Booking;
  /** The other non-cancelled sessions in the two intervals of `getSlotSearchIntervals`. */
  sessions: Booking[];
  travelBufferMinutes: number;
  now: Timestamp;
}

/** Later days are counted from the day after `start`, or from today if that is later. */
function getFirstDayOffset(start: Timestamp, now: Timestamp): number {
  return Math.max(differenceInCalendarDays(now, start), 1);
}

/** The margins cover a slot that crosses midnight and the travel buffer on both sides. */
export function getSlotSearchIntervals(
  start: Timestamp,
  now: Timestamp,
): { sameDay: TimeInterval; laterDays: TimeInterval } {
  const getDayStart = (dayOffset: number): Timestamp =>
    startOfDay(addDays(start, dayOffset)).getTime();
  const firstDayOffset = getFirstDayOffset(start, now);
  return {
    sameDay: { start: getDayStart(-1), end: getDayStart(3) },
    laterDays: {
      start: getDayStart(firstDayOffset - 1),
      end: getDayStart(firstDayOffset + LATER_DAY_COUNT + 2),
    },
  };
}

/** Returns candidates by increasing distance from `start`; the later one wins a tie. */
function listSameDayStarts(start: Timestamp): Timestamp[] {
  const starts: Timestamp[] = [];
  for (
    let offset = EARLIEST_START_MINUTES;
    offset <= LATEST_START_MINUTES;
    offset += STEP_MINUTES
  ) {
    const time = { hours: Math.floor(offset / 60), minutes: offset % 60 };
    starts.push(set(start, { ...time, seconds: 0, milliseconds: 0 }).getTime());
  }
  return starts.sort(
    (first, second) => Math.abs(first - start) - Math.abs(second - start) || second - first,
  );
}

function listLaterDayStarts(start: Timestamp, now: Timestamp): Timestamp[] {
  const firstDayOffset = getFirstDayOffset(start, now);
  return Array.from({ length: LATER_DAY_COUNT }, (_, index) =>
    addDays(start, firstDayOffset + index).getTime(),
  );
}

/**
 * Returns the nearest start on the same day, then the same time on later days. Each slot leaves
 * the travel buffer around every session that is not known to be at the same location.
 */
export function findAvailableSlots(search: SlotSearch): AvailableSlot[] {
  const { booking, sessions, travelBufferMinutes, now } = search;
  const blockedIntervals = sessions.map((session) => {
    const isSameLocation = compareLocations(booking.location, session.location) === 'same';
    const buffer = isSameLocation ? 0 : travelBufferMinutes * millisecondsInMinute;
    return { start: session.start - buffer, end: session.end + buffer };
  });

  function selectAvailableSlots(starts: Timestamp[]): AvailableSlot[] {
    return starts
      .filter((start) => start >= now)
      .map((start) => ({ start, end: start + booking.end - booking.start }))
      .filter((slot) =>
        blockedIntervals.every((blocked) => calculateOverlapMinutes(slot, blocked) === 0),
      );
  }

  return [
    ...selectAvailableSlots(listSameDayStarts(booking.start)).slice(0, 1),
    ...selectAvailableSlots(listLaterDayStarts(booking.start, now)),
  ].slice(0, MAX_SLOT_COUNT);
}
