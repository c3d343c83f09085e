import { SyncError, type SyncStore } from '../../adapters/syncStore';
import { listQuarantinedRecords, quarantineRecords } from '../../database/quarantineRepository';
import { findRecords } from '../../database/recordStorage';
import {
  clearPendingChanges,
  listPendingRecordIds,
  readSyncState,
  resetSyncProgress,
  updateSyncState,
} from '../../database/syncRepository';
import { RECORD_TYPES, type RecordType } from '../../domain/records';
import { decodeRecord, encodeRecord, type SyncRecord } from '../../domain/syncPayload';
import type { ServiceContext } from '../serviceContext';
import { mergeRecords } from './mergeRecords';

const PUSH_BATCH_SIZE = 200;

function emitRemoteChanges(context: ServiceContext, recordTypes: RecordType[]): void {
  if (recordTypes.length > 0) context.recordChanges.emit({ origin: 'remote', recordTypes });
}

async function getAccountId(store: SyncStore): Promise<string> {
  const status = await store.getStatus();
  if (status.state !== 'available') throw new SyncError(status.state);
  return status.accountId;
}

/** Adopts the first account that signs in, and rejects any other. */
async function verifyAccount({ database }: ServiceContext, store: SyncStore): Promise<void> {
  const accountId = await getAccountId(store);
  const state = await database.read(readSyncState);
  if (state.accountId === null) {
    await database.transact((executor) => updateSyncState(executor, { accountId }));
  } else if (state.accountId !== accountId) {
    throw new SyncError('accountChanged');
  }
}

async function pullAllPages(context: ServiceContext, store: SyncStore): Promise<void> {
  const changedRecordTypes = new Set<RecordType>();
  let { cursor } = await context.database.read(readSyncState);
  let hasMore = true;
  try {
    while (hasMore) {
      const page = await store.pullChanges(cursor);
      const recordTypes = await context.database.transact(async (executor) => {
        await updateSyncState(executor, { cursor: page.cursor });
        return mergeRecords(executor, page.records);
      });
      recordTypes.forEach((recordType) => changedRecordTypes.add(recordType));
      ({ cursor, hasMore } = page);
    }
  } finally {
    emitRemoteChanges(context, [...changedRecordTypes]);
  }
}

/** The account is verified for each batch, because it can change during a long upload. */
async function pushBatch(
  context: ServiceContext,
  store: SyncStore,
  records: SyncRecord[],
): Promise<void> {
  await verifyAccount(context, store);
  await store.pushRecords(records);
}

async function pushPendingRecords(
  context: ServiceContext,
  store: SyncStore,
  recordType: RecordType,
): Promise<void> {
  const { database } = context;
  for (;;) {
    const records = await database.read(async (executor) => {
      const ids = await listPendingRecordIds(executor, recordType, PUSH_BATCH_SIZE);
      return ids.length > 0 ? findRecords(executor, recordType, ids) : [];
    });
    if (records.length === 0) return;
    const syncRecords = records.map((record) => encodeRecord({ recordType, record }));
    await pushBatch(context, store, syncRecords);
    await database.transact((executor) => clearPendingChanges(executor, recordType, records));
  }
}

async function pushQuarantinedRecords(context: ServiceContext, store: SyncStore): Promise<void> {
  const records = await context.database.read((executor) =>
    listQuarantinedRecords(executor, { onlyPending: true }),
  );
  if (records.length === 0) return;
  await pushBatch(context, store, records);
  await context.database.transact((executor) => quarantineRecords(executor, records));
}

/** Pulls first, so that a failing push, such as to a full account, never blocks incoming changes. */
async function exchangeChanges(context: ServiceContext, store: SyncStore): Promise<void> {
  await verifyAccount(context, store);
  await pullAllPages(context, store);
  for (const recordType of RECORD_TYPES) await pushPendingRecords(context, store, recordType);
  await pushQuarantinedRecords(context, store);
}

/** Can be interrupted at any point: each step commits with the state that resumes it. */
export async function runSyncCycle(context: ServiceContext, store: SyncStore): Promise<void> {
  try {
    await exchangeChanges(context, store);
  } catch (error) {
    if (!(error instanceof SyncError && error.reason === 'cursorExpired')) throw error;
    await context.database.transact(resetSyncProgress);
    await exchangeChanges(context, store);
  }
}

/** Records the user's consent to upload everything to the account that is signed in now. */
export async function adoptCurrentAccount(
  context: ServiceContext,
  store: SyncStore,
): Promise<void> {
  const accountId = await getAccountId(store);
  await context.database.transact(async (executor) => {
    await resetSyncProgress(executor);
    await updateSyncState(executor, { accountId });
  });
  await store.recreateStore();
}

/** Applies the quarantined records that an app update has made decodable. */
export async function retryQuarantinedRecords(context: ServiceContext): Promise<void> {
  const records = await context.database.read((executor) =>
    listQuarantinedRecords(executor, { onlyPending: false }),
  );
  const decodableRecords = records.filter(({ payload }) => decodeRecord(payload) !== null);
  if (decodableRecords.length === 0) return;
  const recordTypes = await context.database.transact(async (executor) => {
    const changedRecordTypes = await mergeRecords(executor, decodableRecords);
    // The remote store may have lost these records while they were quarantined.
    await resetSyncProgress(executor);
    return changedRecordTypes;
  });
  emitRemoteChanges(context, recordTypes);
}
