import { millisecondsInMinute } from 'date-fns/constants';
import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

import { MAX_DURATION_MINUTES } from '../domain/session';
import { isNotDeleted } from './queryHelpers';

/** The `sessions` table or an alias of it. */
type SessionColumns = Record<'start' | 'durationMin' | 'status' | 'deleted', Column>;

interface IntervalExpression {
  start: SQLWrapper | number;
  end: SQLWrapper | number;
}

const MILLISECONDS_PER_MINUTE = sql.raw(String(millisecondsInMinute));
const MAX_DURATION_MILLISECONDS = sql.raw(String(MAX_DURATION_MINUTES * millisecondsInMinute));

export function buildEndExpression(table: SessionColumns): SQL<number> {
  return sql`(${table.start} + ${table.durationMin} * ${MILLISECONDS_PER_MINUTE})`;
}

export function isNotCancelled(table: SessionColumns): SQL {
  return sql`${table.status} <> 'cancelled'`;
}

/**
 * Matches non-deleted sessions that intersect `[start, end)`. The lower bound follows from the
 * maximum duration and makes the query a bounded range on the `start` index.
 */
export function overlapsInterval(table: SessionColumns, { start, end }: IntervalExpression): SQL {
  return sql`(${isNotDeleted(table)}
    AND ${table.start} > ${start} - ${MAX_DURATION_MILLISECONDS}
    AND ${table.start} < ${end}
    AND ${start} < ${buildEndExpression(table)})`;
}

/** The schedule conflict rule. Callers exclude the session that `interval` belongs to. */
export function conflictsWithInterval(table: SessionColumns, interval: IntervalExpression): SQL {
  return sql`(${overlapsInterval(table, interval)} AND ${isNotCancelled(table)})`;
}
