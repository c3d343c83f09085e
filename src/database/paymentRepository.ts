import { and, asc, desc, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';

import type { IncomeEntry } from '../domain/income';
import type { Amount, DateKey, Payment } from '../domain/records';
import type { QueryExecutor } from './database';
import { isNotDeleted } from './queryHelpers';
import { clients, payments, sessions, sessionTypes } from './schema/recordTables';
import { effectiveTypeId, sessionLabelColumns } from './sessionSummaryQuery';

/** The half-open range `[start, end)`. */
export interface DateRange {
  start: DateKey;
  end: DateKey;
}

/** A payment counts as deleted when it or its session is. Requires a join with `sessions`. */
function isIncomeInRange({ start, end }: DateRange): SQL | undefined {
  return and(
    isNotDeleted(payments),
    isNotDeleted(sessions),
    gte(payments.paidOn, start),
    lt(payments.paidOn, end),
  );
}

export function listSessionPayments(
  executor: QueryExecutor,
  sessionId: string,
): Promise<Payment[]> {
  return executor
    .select()
    .from(payments)
    .where(and(isNotDeleted(payments), eq(payments.sessionId, sessionId)))
    .orderBy(asc(payments.paidOn), asc(payments.createdAt))
    .all();
}

export async function findLastPaymentMethod(executor: QueryExecutor): Promise<string | null> {
  const [payment] = await executor
    .select({ method: payments.method })
    .from(payments)
    .where(and(isNotDeleted(payments), isNotNull(payments.method)))
    .orderBy(desc(payments.createdAt))
    .limit(1);
  return payment?.method ?? null;
}

export async function sumIncome(executor: QueryExecutor, range: DateRange): Promise<Amount> {
  const [row] = await executor
    .select({ amount: sql<Amount | null>`sum(${payments.amount})` })
    .from(payments)
    .innerJoin(sessions, eq(sessions.id, payments.sessionId))
    .where(isIncomeInRange(range));
  return row?.amount ?? 0;
}

export function listIncomeEntries(
  executor: QueryExecutor,
  range: DateRange,
): Promise<IncomeEntry[]> {
  const { amount, kind, paidOn, method, note } = payments;
  const paymentColumns = { amount, kind, paidOn, method, note };
  return executor
    .select({ ...paymentColumns, ...sessionLabelColumns, sessionStart: sessions.start })
    .from(payments)
    .innerJoin(sessions, eq(sessions.id, payments.sessionId))
    .leftJoin(clients, eq(clients.id, sessions.clientId))
    .leftJoin(sessionTypes, eq(sessionTypes.id, effectiveTypeId))
    .where(isIncomeInRange(range))
    .orderBy(asc(payments.paidOn), asc(payments.createdAt))
    .all();
}
