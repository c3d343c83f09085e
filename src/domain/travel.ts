import { millisecondsInMinute } from 'date-fns/constants';

import { normalizeText } from './search';
import type { SessionSummary } from './session';
import { formatDuration } from './textFormat';
import type { TimeInterval } from './timeInterval';

export interface Booking extends TimeInterval {
  location: string | null;
}

export interface TravelWarning {
  session: SessionSummary;
  /** Whether `session` comes before or after the booking. */
  position: 'before' | 'after';
  gapMinutes: number;
}

/** Ignores case, accents, punctuation and spacing. A blank location is `unknown`. */
export function compareLocations(
  first: string | null,
  second: string | null,
): 'same' | 'different' | 'unknown' {
  const [firstKey, secondKey] = [first, second].map((location) =>
    normalizeText(location ?? '').replace(/ /g, ''),
  );
  if (!firstKey || !secondKey) return 'unknown';
  return firstKey === secondKey ? 'same' : 'different';
}

/** Checks the nearest session on each side of `booking`. `sessions` excludes cancelled ones. */
export function findTravelWarnings(
  booking: Booking,
  sessions: SessionSummary[],
  travelBufferMinutes: number,
): TravelWarning[] {
  return (['before', 'after'] as const).flatMap((position) => {
    const [nearest] = sessions
      .map((session) => {
        const gap =
          position === 'before' ? booking.start - session.end : session.start - booking.end;
        return { session, position, gapMinutes: gap / millisecondsInMinute };
      })
      .filter(({ gapMinutes }) => gapMinutes >= 0 && gapMinutes < travelBufferMinutes)
      .sort((first, second) => first.gapMinutes - second.gapMinutes);
    const needsTravel =
      nearest && compareLocations(booking.location, nearest.session.location) === 'different';
    return needsTravel ? [nearest] : [];
  });
}

export function formatTravelBuffer(travelBufferMinutes: number): string {
  return travelBufferMinutes === 0 ? 'Off' : formatDuration(travelBufferMinutes);
}
