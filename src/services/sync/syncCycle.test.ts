import { FakeCloudKitZone } from '../../../dev/fakes/fakeCloudKitZone';
import {
  buildClientFields,
  buildDraft,
  createSession,
  getRecord,
  getSummary,
  updateRecord,
} from '../../../dev/testing/recordHelpers';
import { createSyncDevice, syncDevices } from '../../../dev/testing/syncDevices';
import { CLOUD_KIT_ERROR_CODES as CODES } from '../../adapters/cloudKit/cloudKitModule';
import { findVisibleClient } from '../../database/clientRepository';
import { quarantineRecords } from '../../database/quarantineRepository';
import { listSessionTypes } from '../../database/sessionTypeRepository';
import { countPendingChanges } from '../../database/syncRepository';
import { deleteClient, saveClient } from '../clientService';
import { recordPayment } from '../paymentService';
import { deleteSessionType, moveSessionType } from '../sessionTypeService';
import { adoptCurrentAccount, retryQuarantinedRecords } from './syncCycle';

const START = '2027-06-12T10:00';
let zone, phone, tablet, clientId;

beforeEach(async () => {
  zone = new FakeCloudKitZone();
  zone.deleteZone('missing');
  phone = await createSyncDevice(zone);
  tablet = await createSyncDevice(zone);
  clientId = (await saveClient(phone.context, null, buildClientFields())).id;
  await syncDevices(phone, tablet);
});

const renameClient = ({ context }, name) => updateRecord(context, 'client', clientId, { name });
const getClientName = async ({ context }) => (await getRecord(context, 'client', clientId)).name;
const getPendingCount = ({ context }) => context.database.read(countPendingChanges);
const bookSession = async ({ context }) =>
  (await createSession(context, buildDraft(START, 60, { clientId }))).sessionId;
const readServerClient = () => JSON.parse(zone.entries.get(`client_${clientId}`).payload);

function writeServerClient(changes) {
  const payload = readServerClient();
  zone.putRecord(
    `client_${clientId}`,
    JSON.stringify({ ...payload, updatedAt: payload.updatedAt + 1, ...changes }),
  );
}

function interceptOnce(device, functionName, handleRequest) {
  device.fakes.cloudKit.injectFault = async (name) => {
    if (name !== functionName) return undefined;
    device.fakes.cloudKit.injectFault = () => undefined;
    return handleRequest();
  };
}

describe('versions', () => {
  test('the latest edit wins even when it is uploaded first', async () => {
    await renameClient(phone, 'Earlier');
    tablet.setNow('2027-06-10T10:00');
    await renameClient(tablet, 'Later');
    await syncDevices(tablet, phone, tablet);
    expect([await getClientName(phone), await getClientName(tablet)]).toEqual(['Later', 'Later']);
  });

  test('the greater changeId wins a tie', async () => {
    const [first, second] = [await renameClient(phone, 'A'), await renameClient(tablet, 'B')];
    await syncDevices(phone, tablet, phone);
    const { name } = first.changeId > second.changeId ? first : second;
    expect([await getClientName(phone), await getClientName(tablet)]).toEqual([name, name]);
  });

  test('an edit during the upload is uploaded too', async () => {
    await renameClient(phone, 'First');
    interceptOnce(phone, 'saveRecords', async () => void (await renameClient(phone, 'Second')));
    await syncDevices(phone);
    expect(readServerClient().name).toBe('Second');
  });

  test('a newer server write between fetch and save is not overwritten', async () => {
    await renameClient(phone, 'Earlier');
    tablet.setNow('2027-06-10T10:00');
    await renameClient(tablet, 'Later');
    interceptOnce(phone, 'saveRecords', () => syncDevices(tablet));
    await syncDevices(phone);
    expect(readServerClient().name).toBe('Later');
  });

  test('a new device neither duplicates the seeded types nor undoes a rename', async () => {
    await updateRecord(phone.context, 'sessionType', 'type-other', { name: 'Newborn' });
    const newDevice = await createSyncDevice(zone, { now: '2028-01-01T10:00' });
    await syncDevices(phone, newDevice, phone);
    const types = await newDevice.context.database.read(listSessionTypes);
    expect(types.map(({ name }) => name)).toEqual(['Wedding', 'Family', 'Engagement', 'Newborn']);
  });

  test("pulling a device's own upload emits no change", async () => {
    const listener = jest.fn();
    phone.context.recordChanges.subscribe(listener);
    await syncDevices(phone, phone);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('related records', () => {
  test('a client deleted on one device while another books them stays visible', async () => {
    await deleteClient(phone.context, clientId);
    await bookSession(tablet);
    await syncDevices(phone, tablet, phone);
    expect(
      await phone.context.database.read((executor) => findVisibleClient(executor, clientId)),
    ).toMatchObject({ name: 'Robin Vale' });
  });

  test('a deleted type still labels its sessions', async () => {
    await deleteSessionType(phone.context, 'type-family', null);
    const sessionId = await bookSession(tablet);
    await syncDevices(phone, tablet);
    expect((await getSummary(tablet.context, sessionId)).typeName).toBe('Family');
  });

  test("deleting a type on a stale device keeps another device's session edit", async () => {
    const sessionId = await bookSession(phone);
    await syncDevices(phone, tablet);
    await updateRecord(phone.context, 'session', sessionId, { totalPrice: 2500 });
    tablet.setNow('2027-06-10T10:00');
    await deleteSessionType(tablet.context, 'type-family', 'type-other');
    await syncDevices(phone, tablet, phone);
    expect(await getSummary(phone.context, sessionId)).toMatchObject({
      totalPrice: 2500,
      typeName: 'Other',
    });
  });

  test("moving a type on a stale device keeps another type's rename", async () => {
    await updateRecord(phone.context, 'sessionType', 'type-wedding', { name: 'Elopement' });
    tablet.setNow('2027-06-10T10:00');
    await moveSessionType(tablet.context, 'type-family', -1);
    await syncDevices(phone, tablet);
    const types = await tablet.context.database.read(listSessionTypes);
    expect(types.map(({ name }) => name)).toEqual(['Family', 'Elopement', 'Engagement', 'Other']);
  });

  test('a session that arrives before its client counts for conflicts', async () => {
    await createSession(phone.context, buildDraft(START, 60, { clientId: 'not-arrived' }));
    await syncDevices(phone, tablet);
    expect(await createSession(tablet.context, buildDraft(START))).toMatchObject({
      outcome: 'conflict',
    });
  });

  test('payments recorded on two devices both count', async () => {
    const sessionId = await bookSession(phone);
    const draft = { amount: 300, kind: 'other', paidOn: '2027-06-09', method: null, note: null };
    // The tablet's payment is stored before its session arrives.
    for (const { context } of [phone, tablet])
      await recordPayment(context, { sessionId, original: null, draft });
    await syncDevices(phone, tablet);
    expect((await getSummary(tablet.context, sessionId)).receivedAmount).toBe(600);
  });
});

describe('payloads from a newer version', () => {
  test('an unknown field survives a local edit', async () => {
    writeServerClient({ pronouns: 'they', secondaryContact: { name: 'Jo', role: 'planner' } });
    await syncDevices(phone);
    await renameClient(phone, 'Edited');
    await syncDevices(phone);
    expect(readServerClient()).toMatchObject({
      name: 'Edited',
      pronouns: 'they',
      secondaryContact: { role: 'planner' },
    });
  });

  test('an unknown record type is uploaded again after the zone is lost', async () => {
    const payload = JSON.stringify({ ...readServerClient(), recordType: 'album' });
    zone.putRecord('album_1', payload);
    await syncDevices(phone);
    zone.deleteZone('missing');
    await syncDevices(phone);
    expect(zone.entries.get('album_1').payload).toBe(payload);
  });

  test.each(['not json', 'null', '{"recordType":"session"}'])(
    'the invalid payload %s does not block other records',
    async (payload) => {
      zone.putRecord('session_invalid', payload);
      writeServerClient({ name: 'Valid' });
      await syncDevices(phone);
      expect(await getClientName(phone)).toBe('Valid');
    },
  );

  test('a later format version leaves the local record unchanged', async () => {
    writeServerClient({ formatVersion: 2, name: 'Incompatible' });
    await syncDevices(phone);
    expect(await getClientName(phone)).toBe('Robin Vale');
  });

  test('a quarantined record is applied once it is decodable', async () => {
    const payload = JSON.stringify({
      ...readServerClient(),
      name: 'Decoded',
      updatedAt: Date.parse('2028-01-01'),
    });
    await phone.context.database.transact((executor) =>
      quarantineRecords(executor, [{ recordName: `client_${clientId}`, payload }]),
    );
    await retryQuarantinedRecords(phone.context);
    expect(await getClientName(phone)).toBe('Decoded');
  });
});

describe('interruptions', () => {
  test('a record stays pending after a lost response', async () => {
    await renameClient(phone, 'Edited');
    interceptOnce(phone, 'saveRecords', () => 'lostResponse');
    await expect(syncDevices(phone)).rejects.toMatchObject({ reason: 'offline' });
    expect(await getPendingCount(phone)).toBe(1);
  });

  test('the cursor does not move past an entry that failed', async () => {
    writeServerClient({ name: 'Edited' });
    zone.failingRecordNames.add(`client_${clientId}`);
    await expect(syncDevices(phone)).rejects.toMatchObject({ reason: 'unavailable' });
    zone.failingRecordNames.clear();
    await syncDevices(phone);
    expect(await getClientName(phone)).toBe('Edited');
  });

  test('the cursor does not move when its page cannot be stored', async () => {
    writeServerClient({ name: 'Edited' });
    await phone.connection.executeScript(
      "CREATE TRIGGER fail BEFORE UPDATE ON clients BEGIN SELECT RAISE(ABORT, 'full'); END",
    );
    await expect(syncDevices(phone)).rejects.toThrow();
    await phone.connection.executeScript('DROP TRIGGER fail');
    await syncDevices(phone);
    expect(await getClientName(phone)).toBe('Edited');
  });

  test('a full account still receives changes', async () => {
    await bookSession(phone);
    writeServerClient({ name: 'Edited' });
    interceptOnce(phone, 'saveRecords', () => ({ code: CODES.quotaExceeded }));
    await expect(syncDevices(phone)).rejects.toMatchObject({ reason: 'storageFull' });
    expect(await getClientName(phone)).toBe('Edited');
  });
});

describe('accounts', () => {
  test('the first sign-in uploads what was saved while signed out', async () => {
    const device = await createSyncDevice(zone, { options: { icloud: 'signedOut' } });
    const sessionId = await bookSession(device);
    await expect(syncDevices(device)).rejects.toMatchObject({ reason: 'signedOut' });
    device.fakes.cloudKit.accountStatus = 'available';
    await syncDevices(device);
    expect(zone.entries.has(`session_${sessionId}`)).toBe(true);
  });

  test('nothing is uploaded to a different account', async () => {
    phone.fakes.cloudKit.zone = new FakeCloudKitZone('account-2');
    await bookSession(phone);
    await expect(syncDevices(phone)).rejects.toMatchObject({ reason: 'accountChanged' });
    expect(phone.fakes.cloudKit.zone.entries.size).toBe(0);
  });

  test('nothing is uploaded after the user deleted the zone', async () => {
    zone.deleteZone('deletedByUser');
    await expect(syncDevices(phone)).rejects.toMatchObject({ reason: 'remoteDataDeleted' });
    expect(zone.state).toBe('deletedByUser');
  });

  test('everything is uploaded to a different account after consent', async () => {
    zone = phone.fakes.cloudKit.zone = new FakeCloudKitZone('account-2');
    await adoptCurrentAccount(phone.context, phone.context.syncStore);
    await syncDevices(phone);
    expect(readServerClient().name).toBe('Robin Vale');
  });
});
