import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createExpoCalendarAdapter } from './expoCalendar';

jest.mock('expo-calendar/legacy');

const adapter = createExpoCalendarAdapter();
const DETAILS = {
  title: 'Wedding',
  start: Date.parse('2027-06-12T14:00'),
  end: Date.parse('2027-06-12T22:00'),
  location: '',
  notes: 'Client: Maya',
  url: 'safelight://session/a',
};
const EVENT = {
  id: 'e1',
  title: 'Dentist',
  startDate: '2027-06-12T17:30:00.000Z',
  endDate: '2027-06-12T18:15:00.000Z',
  location: null,
  notes: null,
  allDay: false,
  availability: 'busy',
  alarms: [{ relativeOffset: -30 }],
};

beforeEach(() => {
  const calendar = { title: 'Home', color: '#52C7F2', source: { name: 'iCloud' } };
  Calendar.getCalendarsAsync.mockResolvedValue([
    {
      ...calendar,
      id: 'home',
      allowsModifications: true,
      isPrimary: Platform.select({ android: true }),
    },
    { ...calendar, id: 'holidays', allowsModifications: false },
  ]);
  Calendar.getDefaultCalendarAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') throw new Error('unavailable');
    return { id: 'home' };
  });
});

test('lists the writable calendars and marks the default one', async () => {
  expect(await adapter.listWritableCalendars()).toEqual([
    { id: 'home', title: 'Home', colorHex: '#52C7F2', accountName: 'iCloud', isDefault: true },
  ]);
});

test('returns an event that only partly overlaps the interval', async () => {
  Calendar.getEventsAsync.mockImplementation(async (_ids, startDate) =>
    Platform.OS === 'android' && new Date(EVENT.startDate) < startDate ? [] : [EVENT],
  );
  expect(await adapter.listEvents(DETAILS)).toMatchObject([
    { start: Date.parse('2027-06-12T13:30'), notes: '', url: null, isBusy: true },
  ]);
});

test('an all-day event covers its local day', async () => {
  const time = Platform.select({ ios: 'T04:00:00.000Z', android: 'T00:00:00.000Z' });
  Calendar.getEventAsync.mockResolvedValue({
    ...EVENT,
    allDay: true,
    startDate: `2027-06-12${time}`,
    endDate: `2027-06-13${time}`,
  });
  expect(await adapter.findEvent('e1')).toMatchObject({
    start: Date.parse('2027-06-12T00:00'),
    end: Date.parse('2027-06-13T00:00'),
  });
});

test.each([
  { availability: 'free' },
  { status: 'canceled' },
  { availability: 'notSupported', allDay: true },
])('an event with %j is not busy', async (fields) => {
  Calendar.getEventAsync.mockResolvedValue({ ...EVENT, ...fields });
  expect((await adapter.findEvent('e1')).isBusy).toBe(false);
});

test.each(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'])('maps %s to null', async (code) => {
  Calendar.getEventAsync.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await adapter.findEvent('e1')).toBeNull();
});

test('rethrows any other lookup error', async () => {
  Calendar.getEventAsync.mockRejectedValue(new Error('no permission'));
  await expect(adapter.findEvent('e1')).rejects.toThrow('no permission');
});

test("an update repeats the event's alarms", async () => {
  Calendar.getEventAsync.mockResolvedValue(EVENT);
  await adapter.updateEvent('e1', DETAILS);
  expect(Calendar.updateEventAsync).toHaveBeenCalledWith(
    'e1',
    expect.objectContaining({
      alarms: EVENT.alarms,
      url: DETAILS.url,
      startDate: new Date(DETAILS.start),
    }),
  );
});
