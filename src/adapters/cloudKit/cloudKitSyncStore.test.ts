import { createFakeCloudKit } from '../../../dev/fakes/fakeCloudKit';
import { createCloudKitSyncStore } from './cloudKitSyncStore';

let cloudKit, store;

beforeEach(() => {
  cloudKit = createFakeCloudKit();
  store = createCloudKitSyncStore(cloudKit);
});

afterEach(() => jest.useRealTimers());

function buildRecord(recordName, updatedAt = 1) {
  return { recordName, payload: JSON.stringify({ updatedAt, changeId: 'a' }) };
}

test.each([
  [3, 'offline'],
  [4, 'offline'],
  [6, 'unavailable'],
  [7, 'unavailable'],
  [23, 'unavailable'],
  [9, 'signedOut'],
  [36, 'signedOut'],
  [21, 'cursorExpired'],
  [25, 'storageFull'],
  [28, 'remoteDataDeleted'],
  [999, 'unavailable'],
])('maps error code %i to %s', async (code, reason) => {
  cloudKit.injectFault = () => ({ code });
  await expect(store.pullChanges(null)).rejects.toMatchObject({ reason });
});

test.each([
  ['noAccount', 'signedOut'],
  ['temporarilyUnavailable', 'signedOut'],
  ['restricted', 'unavailable'],
  ['couldNotDetermine', 'unavailable'],
])('maps account status %s to %s', async (status, state) => {
  cloudKit.accountStatus = status;
  expect(await store.getStatus()).toEqual({ state });
});

test('classifies a partial failure by its nested errors', async () => {
  cloudKit.injectFault = () => ({
    code: 2,
    partialErrors: [{ code: 22 }, { code: 23, retryAfterSeconds: 12 }],
  });
  await expect(store.pushRecords([buildRecord('a')])).rejects.toMatchObject({
    reason: 'unavailable',
    retryAfterMs: 12_000,
  });
});

test('creates a missing zone and invalidates the cursor', async () => {
  cloudKit.zone.deleteZone('missing');
  await expect(store.pullChanges(null)).rejects.toMatchObject({ reason: 'cursorExpired' });
  expect(cloudKit.zone.state).toBe('present');
});

test('halves a batch that exceeds the limit', async () => {
  cloudKit.zone.maxBatchSize = 2;
  await store.pushRecords([...'abcdefg'].map((name) => buildRecord(name)));
  expect(cloudKit.zone.entries.size).toBe(7);
});

test.each([4, 5])('does not save version %i over version 5', async (updatedAt) => {
  await store.pushRecords([buildRecord('a', 5)]);
  const saveRecords = jest.spyOn(cloudKit, 'saveRecords');
  await store.pushRecords([buildRecord('a', updatedAt)]);
  expect(saveRecords).not.toHaveBeenCalled();
});

test.each([14, 22])('stops after three retries of error code %i', async (code) => {
  const saveRecords = jest
    .spyOn(cloudKit, 'saveRecords')
    .mockResolvedValue({ value: [{ error: { code } }] });
  await expect(store.pushRecords([buildRecord('a')])).rejects.toMatchObject({
    reason: 'unavailable',
  });
  expect(saveRecords).toHaveBeenCalledTimes(4);
});

test('times out a request that never returns', async () => {
  jest.useFakeTimers();
  cloudKit.injectFault = () => new Promise(() => undefined);
  const result = store.getStatus().catch((error) => error.reason);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await result).toBe('offline');
});
