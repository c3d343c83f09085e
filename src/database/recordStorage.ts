import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { buildClientSearchText } from '../domain/clientSearch';
import type { RecordType, StoredRecord } from '../domain/records';
import { normalizeText } from '../domain/search';
import type { QueryExecutor } from './database';
import { buildUpsertAssignments, isInList } from './queryHelpers';
import { clients, payments, sessions, sessionTypes } from './schema/recordTables';

/** Keeps one INSERT far below SQLite's limit of 32,766 bound parameters. */
const UPSERT_BATCH_SIZE = 200;

interface RecordStorage<Type extends RecordType> {
  table: SQLiteTable & { id: SQLiteColumn; changeId: SQLiteColumn; updatedAt: SQLiteColumn };
  buildSearchText?: (record: StoredRecord<Type>) => string;
}

export const STORAGE_BY_RECORD_TYPE: { [Type in RecordType]: RecordStorage<Type> } = {
  client: { table: clients, buildSearchText: buildClientSearchText },
  sessionType: { table: sessionTypes, buildSearchText: ({ name }) => normalizeText(name) },
  session: { table: sessions, buildSearchText: ({ title }) => normalizeText(title) },
  payment: { table: payments },
};

/** Returns the records with these ids, tombstones included, in no particular order. */
export async function findRecords<Type extends RecordType>(
  executor: QueryExecutor,
  recordType: Type,
  ids: readonly string[],
): Promise<StoredRecord<Type>[]> {
  const { table } = STORAGE_BY_RECORD_TYPE[recordType];
  const { searchText, receivedAmount, ...recordColumns } = getTableColumns<SQLiteTable>(table);
  const rows: unknown[] = await executor
    .select(recordColumns)
    .from<SQLiteTable>(table)
    .where(isInList(table.id, ids));
  return rows as StoredRecord<Type>[];
}

/** Returns the record even when it is a tombstone, and throws when `id` is unknown. */
export async function readRecord<Type extends RecordType>(
  executor: QueryExecutor,
  recordType: Type,
  id: string,
): Promise<StoredRecord<Type>> {
  const [record] = await findRecords(executor, recordType, [id]);
  if (!record) throw new Error(`no ${recordType} record has id ${id}`);
  return record;
}

/** Stores `records` with the versions that they carry. Local edits go through `RecordWriter`. */
export async function upsertRecords<Type extends RecordType>(
  executor: QueryExecutor,
  recordType: Type,
  records: readonly StoredRecord<Type>[],
): Promise<void> {
  const { table, buildSearchText }: RecordStorage<Type> = STORAGE_BY_RECORD_TYPE[recordType];
  const { receivedAmount, ...writableColumns } = getTableColumns<SQLiteTable>(table);
  for (let offset = 0; offset < records.length; offset += UPSERT_BATCH_SIZE) {
    const rows = records
      .slice(offset, offset + UPSERT_BATCH_SIZE)
      .map((record) => ({ ...record, searchText: buildSearchText?.(record) }));
    await executor
      .insert<SQLiteTable>(table)
      .values(rows)
      .onConflictDoUpdate({ target: table.id, set: buildUpsertAssignments(writableColumns) });
  }
}
