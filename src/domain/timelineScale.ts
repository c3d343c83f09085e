import { millisecondsInHour } from 'date-fns/constants';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { setHours } from 'date-fns/setHours';

import { getDayInterval } from './dateKey';
import type { DateKey, Timestamp } from './records';
import type { TimeInterval } from './timeInterval';

const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 23;
const MAX_TICK_COUNT = 6;
const TICK_STEP_HOURS = [3, 4, 6];
const MAX_TICK_STEP_HOURS = 12;
/** A label closer than this fraction to either end would be clipped. */
const EDGE_FRACTION = 0.05;

export interface TimelineScale {
  ticks: Timestamp[];
  /** Maps an instant to a position from 0 to 1. */
  getFraction: (instant: Timestamp) => number;
}

/** Covers the working day, the part of `sessions` within the day, and the whole of `draft`. */
export function createTimelineScale(
  dateKey: DateKey,
  sessions: TimeInterval[],
  draft?: TimeInterval,
): TimelineScale {
  const day = getDayInterval(dateKey);
  const start = Math.min(
    setHours(day.start, DEFAULT_START_HOUR).getTime(),
    ...sessions.map((session) => Math.max(session.start, day.start)),
    draft?.start ?? Infinity,
  );
  const end = Math.max(
    setHours(day.start, DEFAULT_END_HOUR).getTime(),
    ...sessions.map((session) => Math.min(session.end, day.end)),
    draft?.end ?? -Infinity,
  );
  const getFraction = (instant: Timestamp): number =>
    Math.min(Math.max((instant - start) / (end - start), 0), 1);

  const hourCount = (end - start) / millisecondsInHour;
  const stepHours =
    TICK_STEP_HOURS.find((step) => hourCount / step < MAX_TICK_COUNT) ?? MAX_TICK_STEP_HOURS;
  const ticks = eachHourOfInterval({ start, end })
    .filter((hour) => hour.getHours() % stepHours === 0)
    .map((hour) => hour.getTime())
    .filter((tick) => getFraction(tick) > EDGE_FRACTION && getFraction(tick) < 1 - EDGE_FRACTION);
  return { ticks, getFraction };
}
