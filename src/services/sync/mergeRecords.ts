import type { QueryExecutor } from '../../database/database';
import { deleteQuarantinedRecords, quarantineRecords } from '../../database/quarantineRepository';
import { findRecords, upsertRecords } from '../../database/recordStorage';
import { clearPendingChanges } from '../../database/syncRepository';
import { RECORD_TYPES, type RecordType, type StoredRecord } from '../../domain/records';
import {
  decodeRecord,
  isNewerVersion,
  type DecodedRecord,
  type SyncRecord,
} from '../../domain/syncPayload';

/** Stores the remote records that are newer than the local ones. Returns whether any was. */
async function mergeRecordsOfType<Type extends RecordType>(
  executor: QueryExecutor,
  recordType: Type,
  remoteRecords: StoredRecord<Type>[],
): Promise<boolean> {
  const ids = remoteRecords.map(({ id }) => id);
  const localRecords = await findRecords(executor, recordType, ids);
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  const newerRecords = remoteRecords.filter((remoteRecord) => {
    const localRecord = localRecordsById.get(remoteRecord.id);
    return !localRecord || isNewerVersion(remoteRecord, localRecord);
  });
  if (newerRecords.length === 0) return false;

  await upsertRecords(executor, recordType, newerRecords);
  const supersededRecords = newerRecords.flatMap(({ id }) => localRecordsById.get(id) ?? []);
  await clearPendingChanges(executor, recordType, supersededRecords);
  return true;
}

/** Idempotent. Quarantines what cannot be decoded, and returns the record types that changed. */
export async function mergeRecords(
  executor: QueryExecutor,
  syncRecords: SyncRecord[],
): Promise<RecordType[]> {
  const decodedRecords = new Map<string, DecodedRecord>();
  const undecodableRecords: SyncRecord[] = [];
  for (const syncRecord of syncRecords) {
    const decodedRecord = decodeRecord(syncRecord.payload);
    if (decodedRecord) decodedRecords.set(syncRecord.recordName, decodedRecord);
    else undecodableRecords.push(syncRecord);
  }
  await quarantineRecords(executor, undecodableRecords);
  if (decodedRecords.size === 0) return [];
  await deleteQuarantinedRecords(executor, [...decodedRecords.keys()]);

  const changedRecordTypes: RecordType[] = [];
  for (const recordType of RECORD_TYPES) {
    const records = [...decodedRecords.values()]
      .filter((decodedRecord) => decodedRecord.recordType === recordType)
      .map(({ record }) => record);
    if (records.length > 0 && (await mergeRecordsOfType(executor, recordType, records))) {
      changedRecordTypes.push(recordType);
    }
  }
  return changedRecordTypes;
}
