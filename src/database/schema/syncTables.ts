import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RECORD_TYPES } from '../../domain/records';

/** One row for each record whose latest local version has not been uploaded. */
export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    recordType: text('record_type', { enum: RECORD_TYPES }).notNull(),
    recordId: text('record_id').notNull(),
    changeId: text('change_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.recordId] })],
);

/** Pulled payloads that this app version cannot decode, stored verbatim. */
export const quarantinedRecords = sqliteTable('quarantined_records', {
  recordName: text('record_name').primaryKey(),
  payload: text('payload').notNull(),
  pending: integer('pending', { mode: 'boolean' }).notNull(),
});

/** Has exactly one row. */
export const syncState = sqliteTable('sync_state', {
  accountId: text('account_id'),
  cursor: text('cursor'),
});
