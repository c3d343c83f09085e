import { addDays } from 'date-fns/addDays';
// The legacy API creates and looks up events by the same identifier, `calendarItemIdentifier`.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { filterByInterval } from '../../domain/calendarDays';
import { parseDateKey } from '../../domain/dateKey';
import type { DeviceEvent, EventDetails } from '../../domain/deviceEvent';
import type { Timestamp } from '../../domain/records';
import type { CalendarAdapter, DeviceCalendar } from '../calendar';
import { createPermissionAdapter } from '../permission';

const EVENT_NOT_FOUND_CODES: unknown[] = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];
/** Android returns only the events that lie wholly inside the requested range. */
const ANDROID_QUERY_MARGIN_DAYS = 31;

function toTimestamp(date: string | Date, isAllDay: boolean): Timestamp {
  const instant = new Date(date);
  // Android stores the bounds of an all-day event as UTC midnights.
  const isUtcDate = isAllDay && Platform.OS === 'android';
  return (isUtcDate ? parseDateKey(instant.toISOString().slice(0, 10)) : instant).getTime();
}

function toDeviceEvent(event: Calendar.Event): DeviceEvent {
  return {
    id: event.id,
    title: event.title ?? '',
    start: toTimestamp(event.startDate, event.allDay),
    end: toTimestamp(event.endDate, event.allDay),
    location: event.location ?? '',
    notes: event.notes ?? '',
    url: event.url ?? null,
    createdAt: new Date(event.creationDate ?? 0).getTime(),
    isAllDay: event.allDay,
    isBusy: isEventBusy(event),
  };
}

function isEventBusy({ availability, status, allDay }: Calendar.Event): boolean {
  if (status === Calendar.EventStatus.CANCELED) return false;
  // Birthday and holiday calendars do not support availability.
  if (availability === Calendar.Availability.NOT_SUPPORTED) return !allDay;
  return availability !== Calendar.Availability.FREE;
}

function toExpoEvent({ start, end, url, ...text }: EventDetails): Partial<Calendar.Event> {
  return {
    ...text,
    url: url ?? undefined,
    startDate: new Date(start),
    endDate: new Date(end),
    allDay: false,
    availability: Calendar.Availability.BUSY,
  };
}

async function listWritableCalendars(): Promise<DeviceCalendar[]> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  // Rejects on Android, which has `isPrimary` instead, and on iOS without a default calendar.
  const defaultCalendar = await Calendar.getDefaultCalendarAsync().catch(() => null);
  return calendars
    .filter((calendar) => calendar.allowsModifications)
    .map((calendar) => ({
      id: calendar.id,
      title: calendar.title,
      colorHex: calendar.color,
      accountName: calendar.source.name,
      isDefault: calendar.isPrimary === true || calendar.id === defaultCalendar?.id,
    }));
}

export function createExpoCalendarAdapter(): CalendarAdapter {
  return {
    ...createPermissionAdapter(
      Calendar.getCalendarPermissionsAsync,
      Calendar.requestCalendarPermissionsAsync,
    ),
    listWritableCalendars,
    async listEvents(interval) {
      const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
      if (calendars.length === 0) return [];
      const marginDays = Platform.OS === 'android' ? ANDROID_QUERY_MARGIN_DAYS : 0;
      const events = await Calendar.getEventsAsync(
        calendars.map(({ id }) => id),
        addDays(interval.start, -marginDays),
        addDays(interval.end, marginDays),
      );
      return filterByInterval(events.map(toDeviceEvent), interval);
    },
    async findEvent(eventId) {
      try {
        return toDeviceEvent(await Calendar.getEventAsync(eventId));
      } catch (error) {
        const code = error instanceof Error && 'code' in error ? error.code : undefined;
        if (EVENT_NOT_FOUND_CODES.includes(code)) return null;
        throw error;
      }
    },
    createEvent: (calendarId, details) =>
      Calendar.createEventAsync(calendarId, toExpoEvent(details)),
    async updateEvent(eventId, details) {
      // An update removes the alarms that it does not repeat.
      const { alarms } = await Calendar.getEventAsync(eventId);
      await Calendar.updateEventAsync(eventId, { ...toExpoEvent(details), alarms: alarms ?? [] });
    },
    deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
  };
}
