import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { buildClientSearchText } from '../domain/clientSearch';
import { memoizeByReference } from '../domain/memoize';
import type { RecordType, StoredRecord } from '../domain/records';
import { normalizeText } from '../domain/search';
import type { QueryExecutor } from './database';
import { isInList } from './queryHelpers';
import { clients, payments, sessions, sessionTypes } from './schema/recordTables';

interface RecordStorage<Type extends RecordType> {
  table: SQLiteTable & { id: SQLiteColumn; changeId: SQLiteColumn; updatedAt: SQLiteColumn };
  buildSearchText?: (record: StoredRecord<Type>) => string;
}

export const STORAGE_BY_RECORD_TYPE: { [Type in RecordType]: RecordStorage<Type> } = {
  client: { table: clients, buildSearchText: buildClientSearchText },
  sessionType: { table: sessionTypes, buildSearchText: ({ name }) => normalizeText(name) },
  session: {
    table: sessions,
    buildSearchText: ({ title, location }) => normalizeText([title, location].join(' ')),
  },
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

/** The statement reads its rows from one JSON array, so it serves batches of any size. */
const getUpsertClauses = memoizeByReference((table: SQLiteTable) => {
  const { receivedAmount, ...writableColumns } = getTableColumns(table);
  const names = Object.values(writableColumns).map(({ name }) => name);
  const values = Object.keys(writableColumns).map((key) => `value ->> '${key}'`);
  const assignments = names
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  return {
    insert: sql.raw(`INSERT INTO ${getTableName(table)} (${names.join()}) SELECT ${values.join()}`),
    // SQLite needs a WHERE clause to tell ON CONFLICT from a join constraint.
    onConflict: sql.raw(`WHERE true ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`),
  };
});

/** Stores `records` with the versions that they carry. Local edits go through `RecordWriter`. */
export async function upsertRecords<Type extends RecordType>(
  executor: QueryExecutor,
  recordType: Type,
  records: readonly StoredRecord<Type>[],
): Promise<void> {
  const { table, buildSearchText }: RecordStorage<Type> = STORAGE_BY_RECORD_TYPE[recordType];
  const { insert, onConflict } = getUpsertClauses(table);
  const rows = records.map((record) => ({ ...record, searchText: buildSearchText?.(record) }));
  await executor.run(sql`${insert} FROM json_each(${JSON.stringify(rows)}) ${onConflict}`);
}
