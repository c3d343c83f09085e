import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  PAYMENT_KINDS,
  SESSION_STATUSES,
  type Reminder,
  type SecondaryContact,
} from '../../domain/records';

const metadataColumns = {
  id: text('id').primaryKey(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  changeId: text('change_id').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  unknownFields: text('unknown_fields', { mode: 'json' }).$type<Record<string, unknown>>(),
};

export const clients = sqliteTable('clients', {
  ...metadataColumns,
  name: text('name').notNull(),
  phone: text('phone'),
  email: text('email'),
  location: text('location'),
  notes: text('notes'),
  contactRef: text('contact_ref'),
  secondaryContact: text('secondary_contact', { mode: 'json' }).$type<SecondaryContact>(),
  searchText: text('search_text').notNull(),
});

export const sessionTypes = sqliteTable('session_types', {
  ...metadataColumns,
  name: text('name').notNull(),
  colorHex: text('color_hex').notNull(),
  sortOrder: integer('sort_order').notNull(),
  defaultDurationMin: integer('default_duration_min').notNull(),
  replacementTypeId: text('replacement_type_id'),
  searchText: text('search_text').notNull(),
});

export const sessions = sqliteTable('sessions', {
  ...metadataColumns,
  clientId: text('client_id').notNull(),
  typeId: text('type_id').notNull(),
  title: text('title').notNull(),
  start: integer('start').notNull(),
  durationMin: integer('duration_min').notNull(),
  location: text('location'),
  totalPrice: integer('total_price').notNull(),
  depositAmount: integer('deposit_amount').notNull(),
  notes: text('notes'),
  status: text('status', { enum: SESSION_STATUSES }).notNull(),
  reminders: text('reminders', { mode: 'json' }).$type<Reminder[]>().notNull(),
  searchText: text('search_text').notNull(),
  /** The sum of the session's non-deleted payments, maintained by triggers. */
  receivedAmount: integer('received_amount').notNull().default(0),
});

export const payments = sqliteTable('payments', {
  ...metadataColumns,
  sessionId: text('session_id').notNull(),
  amount: integer('amount').notNull(),
  kind: text('kind', { enum: PAYMENT_KINDS }).notNull(),
  paidOn: text('paid_on').notNull(),
  method: text('method'),
  note: text('note'),
});
