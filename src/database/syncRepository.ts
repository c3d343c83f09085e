import { and, count, eq, gt, sql } from 'drizzle-orm';

import { RECORD_TYPES, type RecordMetadata, type RecordType } from '../domain/records';
import type { QueryExecutor } from './database';
import { STORAGE_BY_RECORD_TYPE } from './recordStorage';
import { pendingChanges, quarantinedRecords, syncState } from './schema/syncTables';

type SyncState = typeof syncState.$inferSelect;

export async function readSyncState(executor: QueryExecutor): Promise<SyncState> {
  const [state] = await executor.select().from(syncState);
  if (!state) throw new Error('table sync_state has no row');
  return state;
}

export async function updateSyncState(
  executor: QueryExecutor,
  changes: Partial<SyncState>,
): Promise<void> {
  await executor.update(syncState).set(changes);
}

export async function countPendingChanges(executor: QueryExecutor): Promise<number> {
  const [row] = await executor.select({ changeCount: count() }).from(pendingChanges);
  return row?.changeCount ?? 0;
}

export async function listPendingRecordIds(
  executor: QueryExecutor,
  recordType: RecordType,
  limit: number,
): Promise<string[]> {
  const rows = await executor
    .select({ recordId: pendingChanges.recordId })
    .from(pendingChanges)
    .where(eq(pendingChanges.recordType, recordType))
    .limit(limit);
  return rows.map(({ recordId }) => recordId);
}

/** A record that was edited again since it was read has another `changeId` and stays pending. */
export async function clearPendingChanges(
  executor: QueryExecutor,
  recordType: RecordType,
  records: Pick<RecordMetadata, 'id' | 'changeId'>[],
): Promise<void> {
  const versions = JSON.stringify(records.map(({ id, changeId }) => [id, changeId]));
  await executor.delete(pendingChanges).where(
    and(
      eq(pendingChanges.recordType, recordType),
      sql`(${pendingChanges.recordId}, ${pendingChanges.changeId})
        IN (SELECT value ->> 0, value ->> 1 FROM json_each(${versions}))`,
    ),
  );
}

/** Clears the cursor and marks everything pending, so that the next cycle merges both sides. */
export async function resetSyncProgress(executor: QueryExecutor): Promise<void> {
  await updateSyncState(executor, { cursor: null });
  await executor.update(quarantinedRecords).set({ pending: true });
  for (const recordType of RECORD_TYPES) {
    const { table } = STORAGE_BY_RECORD_TYPE[recordType];
    // An unedited seeded type has `updatedAt` 0 and exists on every device already.
    await executor.run(sql`INSERT OR REPLACE INTO ${pendingChanges}
      SELECT ${recordType}, ${table.id}, ${table.changeId} FROM ${table}
      WHERE ${gt(table.updatedAt, 0)}`);
  }
}
