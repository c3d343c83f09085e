import { createTestDevice } from '../../dev/node/createTestDevice';
import { updateRecord } from '../../dev/testing/recordHelpers';
import { WEDDING_SCENARIO } from '../../dev/testing/testScenarios';
import { setTimeZone } from '../../dev/testing/timeZones';
import { reconcileReminders } from './reminderService';

const SCENARIO = {
  ...WEDDING_SCENARIO,
  reminders: [{ sessionId: 'session-1', daysBefore: 1, hoursBefore: 2 }],
};
const DAY_MS = 86_400_000;

async function createReconciledDevice(configuration = {}) {
  const device = await createTestDevice({ scenario: SCENARIO, ...configuration });
  await reconcileReminders(device.context);
  return { ...device, notifications: device.fakes.notifications };
}

test('schedules a reminder with its text and trigger time', async () => {
  const { notifications } = await createReconciledDevice();
  expect(notifications.scheduledRequests).toMatchObject([
    {
      body: 'Maya & Daniel with Maya Lindqvist at 2:00 PM',
      triggerTime: new Date('2027-06-11T12:00'),
    },
  ]);
});

test('does not schedule a reminder that has passed', async () => {
  const { notifications } = await createReconciledDevice({ now: '2027-06-11T12:00' });
  expect(notifications.scheduledRequests).toEqual([]);
});

test('changes nothing on a second run', async () => {
  const { context, notifications } = await createReconciledDevice();
  const { scheduledRequests } = notifications;
  await reconcileReminders(context);
  expect(notifications.scheduledRequests).toBe(scheduledRequests);
});

test.each([
  [
    'session',
    { start: Date.parse('2027-06-20T14:00') },
    [{ triggerTime: new Date('2027-06-19T12:00') }],
  ],
  ['session', { status: 'cancelled' }, []],
  ['session', { deleted: true }, []],
  ['session', { reminders: [] }, []],
  ['client', { name: 'Maya Osei' }, [{ body: 'Maya & Daniel with Maya Osei at 2:00 PM' }]],
])('follows the %s change %j', async (recordType, changes, expected) => {
  const { context, notifications } = await createReconciledDevice();
  await updateRecord(context, recordType, `${recordType}-1`, changes);
  await reconcileReminders(context);
  expect(notifications.scheduledRequests).toMatchObject(expected);
});

test('follows a new time zone', async () => {
  const { context, notifications } = await createReconciledDevice();
  setTimeZone('Europe/London');
  await reconcileReminders(context);
  expect(notifications.scheduledRequests).toMatchObject([
    { body: expect.stringContaining('7:00 PM') },
  ]);
});

test('schedules once permission is granted', async () => {
  const { context, notifications } = await createReconciledDevice({
    options: { notifications: 'denied' },
  });
  expect(notifications.scheduledRequests).toHaveLength(0);
  notifications.permission = 'granted';
  await reconcileReminders(context);
  expect(notifications.scheduledRequests).toHaveLength(1);
});

test('keeps a due request that the system has not delivered yet', async () => {
  const { context, notifications, setNow } = await createReconciledDevice();
  setNow('2027-06-11T12:05');
  await reconcileReminders(context);
  expect(notifications.scheduledRequests).toHaveLength(1);
});

test('delivers each of 200 reminders exactly once as time advances', async () => {
  const sessions = Array.from({ length: 100 }, (_, index) => ({
    id: `s${index}`,
    start: new Date(2027, 7, 15 + index * 2, 14).toISOString(),
  }));
  const reminders = sessions.flatMap(({ id }) => [
    { sessionId: id, hoursBefore: 1 },
    { sessionId: id, daysBefore: 60, hoursBefore: 23 },
  ]);
  const { context, notifications, setNow } = await createReconciledDevice({
    scenario: { sessions, reminders },
  });

  const deliveredIds = [];
  for (let week = 0; week < 40; week += 1) {
    setNow(context.clock.getNow() + 7 * DAY_MS);
    deliveredIds.push(
      ...notifications.deliverDueRequests().map((request) => request.localNotificationId),
    );
    await reconcileReminders(context);
  }
  expect([deliveredIds.length, new Set(deliveredIds).size]).toEqual([200, 200]);
});
