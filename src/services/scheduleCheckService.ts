import { filterLinkedEventIds } from '../database/deviceEventRepository';
import { findScheduleConflicts } from '../database/sessionRepository';
import { getSlotSearchIntervals } from '../domain/availableSlots';
import type { DeviceEvent } from '../domain/deviceEvent';
import type { SessionSummary } from '../domain/session';
import { parseSessionLink } from '../domain/sessionLink';
import type { TimeInterval } from '../domain/timeInterval';
import type { ServiceContext } from './serviceContext';
import type { ScheduleConflict } from './sessionService';

/** None of the lists has a cancelled session or the session that is being checked. */
export interface ScheduleSnapshot {
  conflicts: ScheduleConflict[];
  nearbySessions: SessionSummary[];
  /** Needed only to suggest other times, so it is empty when there is no conflict. */
  laterSessions: SessionSummary[];
}

export function checkSchedule(
  context: ServiceContext,
  interval: TimeInterval,
  sessionId: string | null,
): Promise<ScheduleSnapshot> {
  const { sameDay, laterDays } = getSlotSearchIntervals(interval.start, context.clock.getNow());
  return context.database.read(async (executor) => {
    const conflicts = await findScheduleConflicts(executor, interval, sessionId);
    return {
      conflicts,
      nearbySessions: await findScheduleConflicts(executor, sameDay, sessionId),
      laterSessions:
        conflicts.length > 0 ? await findScheduleConflicts(executor, laterDays, sessionId) : [],
    };
  });
}

/** Returns the busy events that other apps put in the device's calendars. Never prompts. */
export async function findOverlappingAppointments(
  { calendar, database }: ServiceContext,
  interval: TimeInterval,
): Promise<DeviceEvent[]> {
  if ((await calendar.getPermission()) !== 'granted') return [];
  const events = (await calendar.listEvents(interval)).filter(
    (event) => event.isBusy && parseSessionLink(event.url) === null,
  );
  const eventIds = events.map(({ id }) => id);
  const ownEventIds = await database.read((executor) => filterLinkedEventIds(executor, eventIds));
  return events.filter(({ id }) => !ownEventIds.includes(id));
}
