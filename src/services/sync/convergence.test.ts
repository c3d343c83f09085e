import fc from 'fast-check';

import { FakeCloudKitZone } from '../../../dev/fakes/fakeCloudKitZone';
import { buildClientFields, buildDraft, updateRecord } from '../../../dev/testing/recordHelpers';
import { createSyncDevice, syncDevices } from '../../../dev/testing/syncDevices';
import { SyncError } from '../../adapters/syncStore';
import { findRecords } from '../../database/recordStorage';
import { commitChanges } from '../commitChanges';
import { getServiceContext } from '../serviceContext';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 60);

const FIELDS_BY_TYPE = {
  client: buildClientFields(),
  session: { ...buildDraft('2027-06-12T10:00'), status: 'scheduled' },
  payment: {
    sessionId: 'a',
    amount: 1,
    kind: 'other',
    paidOn: '2027-06-09',
    method: null,
    note: null,
  },
};
const TEXT_FIELD_BY_TYPE = { client: 'name', session: 'title', payment: 'note' };

const operations = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'create',
      'edit',
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'skewClock',
      'loseResponse',
      'restartMidCycle',
      'editMidCycle',
      'expireTokens',
      'loseZone',
    ),
    deviceIndex: fc.nat(2),
    recordType: fc.constantFrom('client', 'session', 'payment'),
    value: fc.nat(1000),
  }),
  { minLength: 20, maxLength: 50 },
);

/** Three devices, and an independent record of the latest write to each record. */
class Simulation {
  zone = Object.assign(new FakeCloudKitZone(), { pageSize: 3, maxBatchSize: 2 });
  devices = [];
  latestWrites = { client: new Map(), session: new Map(), payment: new Map() };

  async addDevices() {
    let idCount = 0;
    // Deterministic, but in an order unrelated to the order of the writes.
    const generateId = () => String((++idCount * 7919) % 10007);
    for (let count = 0; count < 3; count += 1) {
      this.devices.push(await createSyncDevice(this.zone, { overrides: { generateId } }));
    }
  }

  trackWrite(recordType, record) {
    const latest = this.latestWrites[recordType].get(record.id);
    const isLatest =
      !latest ||
      record.updatedAt > latest.updatedAt ||
      (record.updatedAt === latest.updatedAt && record.changeId > latest.changeId);
    if (isLatest) this.latestWrites[recordType].set(record.id, record);
  }

  listRecords({ context }, recordType) {
    const ids = [...this.latestWrites[recordType].keys()];
    return context.database.read((executor) => findRecords(executor, recordType, ids));
  }

  async changeRecord(device, { recordType, value }, changes) {
    const records = await this.listRecords(device, recordType);
    if (records.length === 0) return;
    this.trackWrite(
      recordType,
      await updateRecord(device.context, recordType, records[value % records.length].id, changes),
    );
  }

  /** Runs a cycle in which `handleRequest` intercepts the request at `requestIndex`. */
  async runFaultyCycle(device, requestIndex, handleRequest) {
    let requestCount = 0;
    device.fakes.cloudKit.injectFault = () =>
      requestCount++ === requestIndex ? handleRequest() : undefined;
    await syncDevices(device).catch((error) => expect(error).toBeInstanceOf(SyncError));
    device.fakes.cloudKit.injectFault = () => undefined;
  }

  async applyOperation(operation) {
    const { kind, deviceIndex, recordType, value } = operation;
    const device = this.devices[deviceIndex];
    const requestIndex = value % 8;
    switch (kind) {
      case 'create':
        return this.trackWrite(
          recordType,
          await commitChanges(device.context, (writer) =>
            writer.createRecord(recordType, FIELDS_BY_TYPE[recordType]),
          ),
        );
      case 'edit':
        return this.changeRecord(device, operation, {
          [TEXT_FIELD_BY_TYPE[recordType]]: `text ${value}`,
          deleted: false,
        });
      case 'delete':
        return this.changeRecord(device, operation, { deleted: true });
      case 'sync':
        return syncDevices(device);
      case 'skewClock':
        return device.setNow(device.context.clock.getNow() + (value - 500) * 60_000);
      case 'loseResponse':
        return this.runFaultyCycle(device, requestIndex, () => 'lostResponse');
      case 'restartMidCycle':
        // The intercepted request never returns, and a new context opens the same database.
        await new Promise((resolve) =>
          this.runFaultyCycle(device, requestIndex, () => new Promise(() => resolve())).then(
            resolve,
          ),
        );
        device.context = await getServiceContext({ ...device.dependencies });
        return;
      case 'editMidCycle':
        return this.runFaultyCycle(device, requestIndex, async () => {
          const editorIndex = value % 3;
          await this.applyOperation({ ...operation, kind: 'edit', deviceIndex: editorIndex });
          if (editorIndex !== deviceIndex) await syncDevices(this.devices[editorIndex]);
        });
      case 'expireTokens':
        return this.zone.expireChangeTokens();
      case 'loseZone':
        return this.zone.deleteZone('missing');
    }
  }
}

function describeRecords(recordType, records) {
  return records
    .map((record) =>
      [record.id, record.changeId, record.deleted, record[TEXT_FIELD_BY_TYPE[recordType]]].join(),
    )
    .sort();
}

test(
  'three devices converge on the latest write of every record',
  async () => {
    // A request abandoned by a restart would otherwise keep the process alive until its timeout.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const property = fc.asyncProperty(operations, async (steps) => {
      const simulation = new Simulation();
      await simulation.addDevices();
      for (const step of steps) await simulation.applyOperation(step);
      await syncDevices(...simulation.devices, ...simulation.devices);

      for (const device of simulation.devices) {
        for (const [recordType, latestWrites] of Object.entries(simulation.latestWrites)) {
          const records = await simulation.listRecords(device, recordType);
          expect(describeRecords(recordType, records)).toEqual(
            describeRecords(recordType, [...latestWrites.values()]),
          );
        }
        await device.connection.close();
      }
    });
    await fc.assert(property, { seed: 6, numRuns: RUN_COUNT });
  },
  RUN_COUNT * 2000,
);
