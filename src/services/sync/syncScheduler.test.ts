import { FakeCloudKitZone } from '../../../dev/fakes/fakeCloudKitZone';
import { buildDraft, createSession } from '../../../dev/testing/recordHelpers';
import { createSyncDevice, syncDevices } from '../../../dev/testing/syncDevices';
import { CLOUD_KIT_ERROR_CODES as CODES } from '../../adapters/cloudKit/cloudKitModule';
import { refreshInBackground } from '../backgroundServices';
import { getSyncScheduler } from './syncScheduler';

const DRAFT = buildDraft('2027-06-12T10:00', 60, {
  reminders: [{ daysBefore: 1, hoursBefore: 0 }],
});
let zone, device, scheduler, pullRequests;

beforeEach(async () => {
  jest.useRealTimers();
  zone = new FakeCloudKitZone();
  device = await createSyncDevice(zone, { overrides: { clock: { getNow: () => Date.now() } } });
  scheduler = getSyncScheduler(device.context);
  pullRequests = jest.spyOn(device.fakes.cloudKit, 'fetchChanges');
  jest.useFakeTimers({ now: new Date('2027-06-09T09:41') });
});

async function startScheduler() {
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
}

function failPulls(error) {
  device.fakes.cloudKit.injectFault = (name) => (name === 'fetchChanges' ? error : undefined);
}

test('syncs at launch and every 20 seconds', async () => {
  await startScheduler();
  await jest.advanceTimersByTimeAsync(40_000);
  expect(pullRequests).toHaveBeenCalledTimes(3);
});

test('uploads a change after one second', async () => {
  await startScheduler();
  await createSession(device.context, DRAFT);
  await jest.advanceTimersByTimeAsync(1000);
  expect(zone.entries.size).toBe(1);
});

test('does not poll in the background', async () => {
  await startScheduler();
  device.fakes.appState.setActive(false);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(pullRequests).toHaveBeenCalledTimes(1);
});

test('syncs on return to the foreground', async () => {
  await startScheduler();
  device.fakes.appState.setActive(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(pullRequests).toHaveBeenCalledTimes(2);
});

test('syncs on reconnect', async () => {
  device.fakes.network.setOnline(false);
  await startScheduler();
  device.fakes.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(scheduler.progressStore.getState().status).toBe('ready');
});

test('merges the triggers during a cycle into one further cycle', async () => {
  device.fakes.cloudKit.latencyMs = 100;
  await startScheduler();
  for (let count = 0; count < 5; count += 1) void scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(5000);
  expect(pullRequests).toHaveBeenCalledTimes(2);
});

test('backs off after 5, 10 and 20 seconds', async () => {
  failPulls({ code: CODES.serviceUnavailable });
  await startScheduler();
  await jest.advanceTimersByTimeAsync(34_999);
  expect(pullRequests).toHaveBeenCalledTimes(3);
  await jest.advanceTimersByTimeAsync(1);
  expect(pullRequests).toHaveBeenCalledTimes(4);
});

test('honours retry-after, even for "Sync now"', async () => {
  failPulls({ code: CODES.requestRateLimited, retryAfterSeconds: 90 });
  await startScheduler();
  await jest.advanceTimersByTimeAsync(89_000);
  await scheduler.syncNow();
  expect(pullRequests).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(pullRequests).toHaveBeenCalledTimes(2);
});

test('reports offline while a request is slow', async () => {
  device.fakes.cloudKit.latencyMs = 15_000;
  await startScheduler();
  await jest.advanceTimersByTimeAsync(5000);
  expect(scheduler.progressStore.getState().status).toBe('offline');
});

test('reports restoring until the first download is complete', async () => {
  zone.pageSize = 1;
  ['a', 'b', 'c'].forEach((name) => zone.putRecord(name, '{}'));
  device.fakes.cloudKit.latencyMs = 100;
  await startScheduler();
  await jest.advanceTimersByTimeAsync(250);
  expect(scheduler.progressStore.getState().isRestoring).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(scheduler.progressStore.getState().isRestoring).toBe(false);
});

test("the background task schedules another device's reminder", async () => {
  const otherDevice = await createSyncDevice(zone);
  await createSession(otherDevice.context, DRAFT);
  await syncDevices(otherDevice);
  await refreshInBackground(device.dependencies);
  expect(device.fakes.notifications.scheduledRequests).toHaveLength(1);
});
