import * as Notifications from 'expo-notifications';

import { createExpoNotificationsAdapter } from './expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const adapter = createExpoNotificationsAdapter();
const REQUEST = {
  localNotificationId: 's1/1d0h',
  sessionId: 's1',
  title: 'Tomorrow',
  body: 'Wedding with Maya at 2:00 PM',
  triggerTime: new Date('2027-06-11T14:00'),
};

async function scheduleNativeRequest() {
  await adapter.scheduleRequest(REQUEST);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('schedules a date trigger on the reminder channel', async () => {
  expect((await scheduleNativeRequest()).trigger).toEqual({
    type: 'date',
    date: REQUEST.triggerTime,
    channelId: 'session-reminders',
  });
});

test('reads a request back although iOS reports its trigger as an interval', async () => {
  const nativeRequest = {
    ...(await scheduleNativeRequest()),
    trigger: { type: 'timeInterval', seconds: 5 },
  };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([nativeRequest]);
  expect(await adapter.listScheduledRequests()).toEqual([REQUEST]);
});

test('reports and clears the response that launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: await scheduleNativeRequest() },
  });
  const listener = jest.fn();
  adapter.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('s1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('shows a banner in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
