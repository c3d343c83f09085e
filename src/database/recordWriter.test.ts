import { createTestDevice } from '../../dev/node/createTestDevice';
import { getRecord, updateRecord } from '../../dev/testing/recordHelpers';
import { countPendingChanges } from './syncRepository';

let device;

beforeEach(async () => {
  device = await createTestDevice({ scenario: { clients: [{ name: 'Robin' }] } });
});

const renameClient = (name) => updateRecord(device.context, 'client', 'client-1', { name });

test("stamps a write with the clock's time", async () => {
  device.setNow('2027-07-01T10:00');
  expect((await renameClient('Jo')).updatedAt).toBe(Date.parse('2027-07-01T10:00'));
});

test('advances updatedAt by 1 ms when the clock is behind', async () => {
  const { updatedAt } = await getRecord(device.context, 'client', 'client-1');
  device.setNow('2020-01-01T10:00');
  expect((await renameClient('Jo')).updatedAt).toBe(updatedAt + 1);
});

test('marks a record pending once for several writes', async () => {
  await renameClient('Jo');
  await renameClient('Sam');
  expect(await device.context.database.read(countPendingChanges)).toBe(1);
});

test('writes nothing when no value changes', async () => {
  await renameClient('Robin');
  expect(await device.context.database.read(countPendingChanges)).toBe(0);
});

test.each([
  `O'Neill"; DROP TABLE clients; -- 100% _?`,
  '{"a": [1]}',
  '007',
  'null',
  '🌸 田中\n\\u00e9',
])('stores the text %j unchanged', async (name) => {
  await renameClient(name);
  expect((await getRecord(device.context, 'client', 'client-1')).name).toBe(name);
});
