import { millisecondsInMinute } from 'date-fns/constants';

import type { Timestamp } from './records';

/** The half-open interval `[start, end)`. */
export interface TimeInterval {
  start: Timestamp;
  end: Timestamp;
}

/** `durationMin` is elapsed time, so a daylight-saving transition moves the local end time. */
export function createInterval(start: Timestamp, durationMin: number): TimeInterval {
  return { start, end: start + durationMin * millisecondsInMinute };
}

/** Returns 0 for disjoint or adjacent intervals. */
export function calculateOverlapMinutes(first: TimeInterval, second: TimeInterval): number {
  const overlap = Math.min(first.end, second.end) - Math.max(first.start, second.start);
  return Math.max(overlap, 0) / millisecondsInMinute;
}
