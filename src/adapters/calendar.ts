import type { DeviceEvent, EventDetails } from '../domain/deviceEvent';
import type { TimeInterval } from '../domain/timeInterval';
import type { PermissionAdapter } from './permission';

export interface DeviceCalendar {
  id: string;
  title: string;
  colorHex: string;
  accountName: string;
  isDefault: boolean;
}

export interface CalendarAdapter extends PermissionAdapter {
  listWritableCalendars: () => Promise<DeviceCalendar[]>;
  /** Returns the events of all calendars that overlap `interval`. */
  listEvents: (interval: TimeInterval) => Promise<DeviceEvent[]>;
  findEvent: (eventId: string) => Promise<DeviceEvent | null>;
  /** Returns the new event's id. */
  createEvent: (calendarId: string, details: EventDetails) => Promise<string>;
  updateEvent: (eventId: string, details: EventDetails) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
}
