import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { SessionSummary } from '../domain/session';
import { colors } from '../theme/tokens';
import { buildEndExpression, conflictsWithInterval, isNotCancelled } from './conflictCondition';
import type { QueryExecutor } from './database';
import { isNotDeleted } from './queryHelpers';
import { clients, sessions, sessionTypes } from './schema/recordTables';

const otherSessions = alias(sessions, 'other_sessions');
const end = buildEndExpression(sessions);

/** The session's type, or the type that replaced it on deletion. */
export const effectiveTypeId = sql<string>`coalesce(
  (SELECT replacement_type_id FROM ${sessionTypes} AS own_type WHERE own_type.id = ${sessions.typeId}),
  ${sessions.typeId})`;

const typeName = sql<string>`coalesce(${sessionTypes.name}, 'Session')`;

/** The fallbacks label a session that sync has delivered before its client or its type. */
export const sessionLabelColumns = {
  displayTitle: sql<string>`coalesce(nullif(${sessions.title}, ''), ${typeName})`,
  clientName: sql<string>`coalesce(${clients.name}, 'Client not synced yet')`,
  typeId: effectiveTypeId,
  typeName,
  typeColor: sql<string>`coalesce(${sessionTypes.colorHex}, ${colors.textSecondary})`,
};

const sessionSummaryColumns = {
  ...sessionLabelColumns,
  typeSortOrder: sql<number>`coalesce(${sessionTypes.sortOrder}, 0)`,
  id: sessions.id,
  clientId: sessions.clientId,
  start: sessions.start,
  end,
  durationMin: sessions.durationMin,
  location: sessions.location,
  totalPrice: sessions.totalPrice,
  depositAmount: sessions.depositAmount,
  receivedAmount: sessions.receivedAmount,
  status: sessions.status,
  reminders: sessions.reminders,
  hasConflict: sql`(${isNotCancelled(sessions)} AND EXISTS (
    SELECT 1 FROM ${sessions} AS ${otherSessions}
    WHERE ${conflictsWithInterval(otherSessions, { start: sessions.start, end })}
      AND ${otherSessions.id} <> ${sessions.id}
  ))`.mapWith(Boolean),
};

interface SessionSummaryFilter {
  /** May refer to the `sessions`, `clients` and `sessionTypes` tables. */
  where?: SQL;
  /** Defaults to start order. */
  orderBy?: SQL[];
  limit?: number;
}

interface SessionSummaryQuery {
  all: (placeholderValues?: Record<string, unknown>) => Promise<SessionSummary[]>;
}

/** Prepares a query over non-deleted sessions. `filter.where` may contain placeholders. */
export function prepareSessionSummaryQuery(
  executor: QueryExecutor,
  { where, orderBy = [asc(sessions.start), asc(sessions.id)], limit }: SessionSummaryFilter,
): SessionSummaryQuery {
  const query = executor
    .select(sessionSummaryColumns)
    .from(sessions)
    .leftJoin(clients, eq(clients.id, sessions.clientId))
    .leftJoin(sessionTypes, eq(sessionTypes.id, effectiveTypeId))
    .where(and(isNotDeleted(sessions), where))
    .orderBy(...orderBy);
  return (limit === undefined ? query : query.limit(limit)).prepare();
}
