import { and, asc, count, eq, gt, lte, ne, sql } from 'drizzle-orm';

import type { ColoredInterval } from '../domain/calendarYear';
import { memoizeByReference } from '../domain/memoize';
import type { Timestamp } from '../domain/records';
import type { SessionSummary } from '../domain/session';
import type { TimeInterval } from '../domain/timeInterval';
import { buildEndExpression, conflictsWithInterval, overlapsInterval } from './conflictCondition';
import type { QueryExecutor } from './database';
import { isInList, isNotDeleted } from './queryHelpers';
import { sessions, sessionTypes } from './schema/recordTables';
import {
  effectiveTypeId,
  prepareSessionSummaryQuery,
  sessionLabelColumns,
} from './sessionSummaryQuery';

const intervalPlaceholders = { start: sql.placeholder('start'), end: sql.placeholder('end') };

/** Generating the SQL costs more than running it, so the frequent queries are prepared once. */
const getPreparedQueries = memoizeByReference((executor: QueryExecutor) => ({
  byId: prepareSessionSummaryQuery(executor, { where: eq(sessions.id, sql.placeholder('id')) }),
  byClients: prepareSessionSummaryQuery(executor, {
    where: isInList(sessions.clientId, sql.placeholder('clientIdsJson')),
  }),
  byInterval: prepareSessionSummaryQuery(executor, {
    where: overlapsInterval(sessions, intervalPlaceholders),
  }),
  byConflict: prepareSessionSummaryQuery(executor, {
    where: and(
      conflictsWithInterval(sessions, intervalPlaceholders),
      sql`${sessions.id} IS NOT ${sql.placeholder('excludedId')}`,
    ),
  }),
}));

/** Returns `null` for a deleted or unknown session. */
export async function findSessionSummary(
  executor: QueryExecutor,
  id: string,
): Promise<SessionSummary | null> {
  const [summary] = await getPreparedQueries(executor).byId.all({ id });
  return summary ?? null;
}

export function listClientSessions(
  executor: QueryExecutor,
  clientIds: readonly string[],
): Promise<SessionSummary[]> {
  return getPreparedQueries(executor).byClients.all({ clientIdsJson: JSON.stringify(clientIds) });
}

/** Includes cancelled sessions. */
export function listSessionsInInterval(
  executor: QueryExecutor,
  { start, end }: TimeInterval,
): Promise<SessionSummary[]> {
  return getPreparedQueries(executor).byInterval.all({ start, end });
}

/** `excludedId` is the session that occupies `interval`, or `null` for a new session. */
export function findScheduleConflicts(
  executor: QueryExecutor,
  { start, end }: TimeInterval,
  excludedId: string | null,
): Promise<SessionSummary[]> {
  return getPreparedQueries(executor).byConflict.all({ start, end, excludedId });
}

/** Returns only what the year overview draws, for non-cancelled sessions. */
export function listBookedIntervals(
  executor: QueryExecutor,
  interval: TimeInterval,
): Promise<ColoredInterval[]> {
  const { typeColor } = sessionLabelColumns;
  return executor
    .select({ start: sessions.start, end: buildEndExpression(sessions), typeColor })
    .from(sessions)
    .leftJoin(sessionTypes, eq(sessionTypes.id, effectiveTypeId))
    .where(conflictsWithInterval(sessions, interval))
    .orderBy(asc(sessions.start))
    .all();
}

export async function countSessionsOfType(
  executor: QueryExecutor,
  typeId: string,
): Promise<number> {
  const [row] = await executor
    .select({ sessionCount: count() })
    .from(sessions)
    .where(and(isNotDeleted(sessions), eq(effectiveTypeId, typeId)));
  return row?.sessionCount ?? 0;
}

/** Returns scheduled sessions that have reminders and start in `(after, until]`. */
export function listSessionsWithReminders(
  executor: QueryExecutor,
  { after, until, limit }: { after: Timestamp; until?: Timestamp; limit?: number },
): Promise<SessionSummary[]> {
  const where = and(
    eq(sessions.status, 'scheduled'),
    ne(sessions.reminders, []),
    gt(sessions.start, after),
    until === undefined ? undefined : lte(sessions.start, until),
  );
  return prepareSessionSummaryQuery(executor, { where, limit }).all();
}
