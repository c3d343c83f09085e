import type { CalendarAdapter, DeviceCalendar } from '../../src/adapters/calendar';
import { filterByInterval } from '../../src/domain/calendarDays';
import type { DeviceEvent } from '../../src/domain/deviceEvent';
import { readOption, type FakeOptions } from './fakeOptions';
import { createFakePermission, PERMISSION_STATES, type FakePermission } from './fakePermission';

export interface FakeEvent extends DeviceEvent {
  calendarId: string;
}

interface FakeCalendarStore extends Omit<CalendarAdapter, keyof FakePermission> {
  calendars: DeviceCalendar[];
  /** Mutated in place, so that two fakes can share one array like two devices on one account. */
  events: FakeEvent[];
  failsWrites: boolean;
  /** Adds an event as another app would. */
  addEvent: (event: Pick<FakeEvent, 'title' | 'start' | 'end'> & Partial<FakeEvent>) => string;
}

export type FakeCalendarAdapter = FakeCalendarStore & FakePermission;

const CALENDARS: DeviceCalendar[] = [
  { id: 'home', title: 'Home', colorHex: '#52C7F2', accountName: 'iCloud', isDefault: true },
  { id: 'work', title: 'Work', colorHex: '#B39BFF', accountName: 'iCloud', isDefault: false },
  { id: 'studio', title: 'Studio', colorHex: '#55D69B', accountName: 'Gmail', isDefault: false },
];

let eventCount = 0;

export function createFakeCalendarAdapter(options: FakeOptions): FakeCalendarAdapter {
  const state = readOption(options, 'calendar', [...PERMISSION_STATES, 'readOnly', 'failing']);
  const permission = createFakePermission(
    state === 'readOnly' || state === 'failing' ? 'granted' : state,
  );

  function assertWritable(): void {
    permission.assertGranted();
    if (fake.failsWrites) throw new Error('failsWrites is true');
  }

  function getEventIndex(eventId: string): number {
    return fake.events.findIndex(({ id }) => id === eventId);
  }

  const store: FakeCalendarStore = {
    calendars: state === 'readOnly' ? [] : CALENDARS,
    events: [],
    failsWrites: state === 'failing',
    addEvent(event) {
      eventCount += 1;
      const id = event.id ?? `event-${eventCount}`;
      const defaults = { location: '', notes: '', url: null, isAllDay: false, isBusy: true };
      fake.events.push({ ...defaults, calendarId: 'home', createdAt: eventCount, ...event, id });
      return id;
    },
    async listWritableCalendars() {
      permission.assertGranted();
      return fake.calendars;
    },
    async listEvents(interval) {
      permission.assertGranted();
      return filterByInterval(fake.events, interval);
    },
    async findEvent(eventId) {
      permission.assertGranted();
      return fake.events[getEventIndex(eventId)] ?? null;
    },
    async createEvent(calendarId, details) {
      assertWritable();
      if (!fake.calendars.some(({ id }) => id === calendarId)) {
        throw new Error(`no calendar has id ${calendarId}`);
      }
      return fake.addEvent({ ...details, calendarId });
    },
    async updateEvent(eventId, details) {
      assertWritable();
      const event = fake.events[getEventIndex(eventId)];
      if (!event) throw new Error(`no event has id ${eventId}`);
      Object.assign(event, details);
    },
    async deleteEvent(eventId) {
      assertWritable();
      const index = getEventIndex(eventId);
      if (index >= 0) fake.events.splice(index, 1);
    },
  };
  const fake = Object.assign(permission, store);
  return fake;
}
