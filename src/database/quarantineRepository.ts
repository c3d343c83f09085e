import { eq } from 'drizzle-orm';

import type { SyncRecord } from '../domain/syncPayload';
import type { QueryExecutor } from './database';
import { isInList } from './queryHelpers';
import { quarantinedRecords } from './schema/syncTables';

export function listQuarantinedRecords(
  executor: QueryExecutor,
  { onlyPending }: { onlyPending: boolean },
): Promise<SyncRecord[]> {
  const { recordName, payload, pending } = quarantinedRecords;
  return executor
    .select({ recordName, payload })
    .from(quarantinedRecords)
    .where(onlyPending ? eq(pending, true) : undefined)
    .all();
}

/** Stores `records` as already present in the remote store. */
export async function quarantineRecords(
  executor: QueryExecutor,
  records: SyncRecord[],
): Promise<void> {
  for (const record of records) {
    await executor
      .insert(quarantinedRecords)
      .values({ ...record, pending: false })
      .onConflictDoUpdate({
        target: quarantinedRecords.recordName,
        set: { payload: record.payload, pending: false },
      });
  }
}

export async function deleteQuarantinedRecords(
  executor: QueryExecutor,
  recordNames: string[],
): Promise<void> {
  await executor
    .delete(quarantinedRecords)
    .where(isInList(quarantinedRecords.recordName, recordNames));
}
