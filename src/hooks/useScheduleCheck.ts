import { findAvailableSlots, type AvailableSlot } from '../domain/availableSlots';
import type { SessionSummary } from '../domain/session';
import { findTravelWarnings, type Booking, type TravelWarning } from '../domain/travel';
import { checkSchedule } from '../services/scheduleCheckService';
import type { ScheduleConflict } from '../services/sessionService';
import { useNow, useToday } from '../store/environmentStore';
import { useServiceQuery, type QueryState } from './useServiceQuery';
import { useSetting } from './useSettings';

export interface ScheduleCheck {
  conflicts: ScheduleConflict[];
  nearbySessions: SessionSummary[];
  /** Empty unless there is a conflict. */
  availableSlots: AvailableSlot[];
  travelWarnings: TravelWarning[];
}

/** The data is `undefined` while the check of exactly this booking is pending or has failed. */
export function useScheduleCheck(
  booking: Booking,
  sessionId: string | null,
): QueryState<ScheduleCheck> {
  const now = useNow();
  const today = useToday();
  const travelBufferMinutes = useSetting('travelBufferMinutes');
  const { start, end } = booking;
  const { data, isError, isFetching, refetch } = useServiceQuery(
    ['scheduleCheck', start, end, sessionId, today],
    (services) => checkSchedule(services, { start, end }, sessionId),
  );
  // A result from before the latest change may show its conflicts, but must not read as free.
  if (!data || isError || (isFetching && data.conflicts.length === 0)) {
    return { data: undefined, isError, refetch };
  }

  const { conflicts, nearbySessions, laterSessions } = data;
  const sessions = [...nearbySessions, ...laterSessions];
  const availableSlots =
    conflicts.length > 0 ? findAvailableSlots({ booking, sessions, travelBufferMinutes, now }) : [];
  const travelWarnings = findTravelWarnings(booking, nearbySessions, travelBufferMinutes);
  return { data: { conflicts, nearbySessions, availableSlots, travelWarnings }, isError, refetch };
}
