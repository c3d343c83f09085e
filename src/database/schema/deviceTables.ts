import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EventDetails } from '../../domain/deviceEvent';

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  /** JSON text. */
  value: text('value').notNull(),
});

/** Links a session to its event in this device's calendar. */
export const deviceEvents = sqliteTable('device_events', {
  sessionId: text('session_id').primaryKey(),
  /** The "Add to device calendar" toggle. */
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
  /** Set by a save, so that an event removed outside the app returns only on the next save. */
  createIfMissing: integer('create_if_missing', { mode: 'boolean' }).notNull(),
  deviceEventId: text('device_event_id'),
  writtenDetails: text('written_details', { mode: 'json' }).$type<EventDetails>(),
  /** Incremented by triggers when the session, its client's name or its type's name changes. */
  revision: integer('revision').notNull().default(1),
  appliedRevision: integer('applied_revision').notNull().default(0),
  /** The last revision whose failure the user was told about. */
  reportedRevision: integer('reported_revision').notNull().default(0),
});
