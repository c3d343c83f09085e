import type { CalendarAdapter, DeviceCalendar } from '../adapters/calendar';
import {
  listStaleEventLinks,
  updateEventLink,
  type EventLink,
} from '../database/deviceEventRepository';
import { findSessionSummary } from '../database/sessionRepository';
import {
  buildEventDetails,
  matchesWrittenDetails,
  mergeEventNotes,
  type DeviceEvent,
  type EventDetails,
} from '../domain/deviceEvent';
import { memoizeByReference } from '../domain/memoize';
import { createTaskQueue } from '../domain/taskQueue';
import type { CalendarProblem, ServiceContext } from './serviceContext';

class CalendarError extends Error {
  constructor(readonly problem: CalendarProblem) {
    super(`device calendar write failed with problem ${problem}`);
  }
}

const getTaskQueue = memoizeByReference(createTaskQueue);

/** Returns the calendar with `calendarId`, else the system's default, else any writable one. */
export function selectTargetCalendar(
  calendars: DeviceCalendar[],
  calendarId: string | null,
): DeviceCalendar | undefined {
  return (
    calendars.find(({ id }) => id === calendarId) ??
    calendars.find(({ isDefault }) => isDefault) ??
    calendars[0]
  );
}

/**
 * Looks up the stored id and the session's URL: ids change, and another device may have created
 * an event too. The oldest event comes first, so that every device keeps the same one.
 */
async function listExistingEvents(
  calendar: CalendarAdapter,
  { deviceEventId, writtenDetails }: EventLink,
  expectedDetails: EventDetails | null,
): Promise<DeviceEvent[]> {
  const eventsById = new Map<string, DeviceEvent>();
  if (deviceEventId && writtenDetails) {
    const event = await calendar.findEvent(deviceEventId);
    if (event && matchesWrittenDetails(event, writtenDetails)) eventsById.set(event.id, event);
  }
  for (const details of [expectedDetails, writtenDetails]) {
    if (details === null) continue;
    for (const event of await calendar.listEvents(details)) {
      if (event.url === details.url) eventsById.set(event.id, event);
    }
  }
  return [...eventsById.values()].sort((first, second) => first.createdAt - second.createdAt);
}

async function createEvent(context: ServiceContext, details: EventDetails): Promise<string> {
  const { calendarId } = context.settingsStore.getState();
  const target = selectTargetCalendar(await context.calendar.listWritableCalendars(), calendarId);
  if (!target) throw new CalendarError('noWritableCalendar');
  const eventId = await context.calendar.createEvent(target.id, details);
  if (calendarId !== null && target.id !== calendarId) {
    context.calendarProblems.emit('chosenCalendarMissing');
  }
  return eventId;
}

/** Returns the changes to store in `link`. */
async function writeEvent(context: ServiceContext, link: EventLink): Promise<Partial<EventLink>> {
  const { calendar, database } = context;
  const session = await database.read((executor) => findSessionSummary(executor, link.sessionId));
  const needsEvent = link.enabled && session !== null && session.status !== 'cancelled';
  if (!needsEvent && link.deviceEventId === null) return {};
  if ((await calendar.getPermission()) !== 'granted') throw new CalendarError('permissionDenied');

  const details = needsEvent ? buildEventDetails(session) : null;
  const [event, ...duplicates] = await listExistingEvents(calendar, link, details);
  for (const { id } of duplicates) await calendar.deleteEvent(id);
  if (details === null) {
    if (event) await calendar.deleteEvent(event.id);
    return { deviceEventId: null, writtenDetails: null, createIfMissing: true };
  }
  if (!event && !link.createIfMissing) return {};

  if (event) {
    const notes = mergeEventNotes(event.notes, details.notes);
    await calendar.updateEvent(event.id, { ...details, notes });
  }
  const deviceEventId = event?.id ?? (await createEvent(context, details));
  return { deviceEventId, writtenDetails: details, createIfMissing: false };
}

async function reconcileLink(context: ServiceContext, link: EventLink): Promise<void> {
  let changes: Partial<EventLink>;
  try {
    changes = { ...(await writeEvent(context, link)), appliedRevision: link.revision };
  } catch (error) {
    if (link.reportedRevision === link.revision) return;
    context.calendarProblems.emit(error instanceof CalendarError ? error.problem : 'writeFailed');
    changes = { reportedRevision: link.revision };
  }
  await context.database.transact((executor) => updateEventLink(executor, link.sessionId, changes));
}

/**
 * Makes this device's calendar events match their sessions. It never rejects: a failure is
 * emitted once on `calendarProblems`, and the link stays stale for the next run.
 */
export function reconcileDeviceEvents(context: ServiceContext): Promise<void> {
  return getTaskQueue(context)
    .enqueueTask(async () => {
      for (const link of await context.database.read(listStaleEventLinks)) {
        await reconcileLink(context, link);
      }
    })
    .catch(() => undefined);
}
