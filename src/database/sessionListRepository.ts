import { millisecondsInMinute } from 'date-fns/constants';
import { and, asc, count, desc, not, sql, type SQL } from 'drizzle-orm';

import type { Amount, Timestamp } from '../domain/records';
import {
  MAX_DURATION_MINUTES,
  type ScheduleSegment,
  type SessionListName,
  type SessionSummary,
} from '../domain/session';
import { buildEndExpression, isNotCancelled } from './conflictCondition';
import type { QueryExecutor } from './database';
import { isNotDeleted } from './queryHelpers';
import { clients, sessions, sessionTypes } from './schema/recordTables';
import { prepareSessionSummaryQuery } from './sessionSummaryQuery';

export const SESSION_PAGE_SIZE = 40;

export interface SessionListFilter {
  listName: SessionListName;
  searchTerms: string[];
  now: Timestamp;
}

interface ListDefinition {
  where: SQL | undefined;
  sortKey: 'start' | 'end';
  isAscending: boolean;
}

const end = buildEndExpression(sessions);

/** Matches the condition of the `sessions_with_balance` index. */
const hasBalance = sql`(${isNotCancelled(sessions)}
  AND ${sessions.receivedAmount} < ${sessions.totalPrice})`;

const isPaidInFull = sql`(${isNotCancelled(sessions)} AND ${sessions.totalPrice} > 0
  AND NOT ${hasBalance})`;

function isUpcoming(now: Timestamp): SQL {
  const earliestStart = now - MAX_DURATION_MINUTES * millisecondsInMinute;
  return sql`(${isNotCancelled(sessions)} AND ${sessions.start} > ${earliestStart}
    AND ${end} > ${now})`;
}

function getListDefinition({ listName, now }: SessionListFilter): ListDefinition {
  switch (listName) {
    case 'upcoming':
      return { where: isUpcoming(now), sortKey: 'start', isAscending: true };
    case 'past':
      return { where: not(isUpcoming(now)), sortKey: 'start', isAscending: false };
    case 'outstanding':
      return { where: hasBalance, sortKey: 'end', isAscending: true };
    case 'paid':
      return { where: isPaidInFull, sortKey: 'start', isAscending: false };
    case 'all':
      return { where: undefined, sortKey: 'start', isAscending: false };
  }
}

/** Searches the session's title and location, its client and its type. */
function containsTerm(term: string): SQL {
  return sql`(instr(${sessions.searchText}, ${term})
    OR ${sessions.clientId} IN (SELECT id FROM ${clients} WHERE instr(search_text, ${term}))
    OR ${sessions.typeId} IN (
      SELECT id FROM ${sessionTypes} WHERE coalesce(replacement_type_id, id)
        IN (SELECT id FROM ${sessionTypes} WHERE instr(search_text, ${term}))))`;
}

/** Returns the page that follows `previousSession`, or the first page when that is `null`. */
export function listSessionPage(
  executor: QueryExecutor,
  filter: SessionListFilter,
  previousSession: SessionSummary | null,
): Promise<SessionSummary[]> {
  const { where, sortKey, isAscending } = getListDefinition(filter);
  const sortExpression = sortKey === 'end' ? end : sessions.start;
  const applyDirection = isAscending ? asc : desc;
  const followsPreviousSession = previousSession
    ? sql`(${sortExpression}, ${sessions.id}) ${sql.raw(isAscending ? '>' : '<')}
        (${previousSession[sortKey]}, ${previousSession.id})`
    : undefined;
  return prepareSessionSummaryQuery(executor, {
    where: and(where, followsPreviousSession, ...filter.searchTerms.map(containsTerm)),
    orderBy: [applyDirection(sortExpression), applyDirection(sessions.id)],
    limit: SESSION_PAGE_SIZE,
  }).all();
}

async function countSessions(executor: QueryExecutor, filter: SessionListFilter): Promise<number> {
  const { where } = getListDefinition(filter);
  const [row] = await executor
    .select({ sessionCount: count() })
    .from(sessions)
    .where(and(isNotDeleted(sessions), where, ...filter.searchTerms.map(containsTerm)));
  return row?.sessionCount ?? 0;
}

/** Subtracts from the total, which avoids evaluating a condition on the whole history. */
export async function countSegments(
  executor: QueryExecutor,
  searchTerms: string[],
  now: Timestamp,
): Promise<Record<ScheduleSegment, number>> {
  const total = await countSessions(executor, { listName: 'all', searchTerms, now });
  const upcoming = await countSessions(executor, { listName: 'upcoming', searchTerms, now });
  return { upcoming, past: total - upcoming };
}

/** Sums the sessions of the `outstanding` list, optionally only those ended by `endedBy`. */
export async function sumSessionsWithBalance(
  executor: QueryExecutor,
  endedBy: Timestamp = Number.MAX_SAFE_INTEGER,
): Promise<{ totalPrice: Amount; receivedAmount: Amount }> {
  const [row] = await executor
    .select({
      totalPrice: sql<Amount | null>`sum(${sessions.totalPrice})`,
      receivedAmount: sql<Amount | null>`sum(${sessions.receivedAmount})`,
    })
    .from(sessions)
    .where(and(isNotDeleted(sessions), hasBalance, sql`${end} <= ${endedBy}`));
  return { totalPrice: row?.totalPrice ?? 0, receivedAmount: row?.receivedAmount ?? 0 };
}
