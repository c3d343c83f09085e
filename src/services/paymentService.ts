import { listIncomeEntries, sumIncome } from '../database/paymentRepository';
import { findRecords } from '../database/recordStorage';
import { sumSessionsWithBalance } from '../database/sessionListRepository';
import { shiftByMonths, toMonthKey } from '../domain/calendarDays';
import { pickChangedFields } from '../domain/changedFields';
import { toDateKey } from '../domain/dateKey';
import type { IncomeEntry } from '../domain/income';
import { buildIncomeCsv } from '../domain/incomeCsv';
import type { PaymentDraft } from '../domain/paymentForm';
import { calculateOutstandingAmount } from '../domain/paymentSummary';
import type { Amount, Payment } from '../domain/records';
import { commitChanges } from './commitChanges';
import type { ServiceContext } from './serviceContext';

export interface SavePaymentRequest {
  sessionId: string;
  /** The payment as the editor loaded it, or `null` for a new payment. */
  original: Payment | null;
  draft: PaymentDraft;
}

/**
 * A session that was deleted meanwhile would hide the payment, so it returns as cancelled: that
 * keeps the income and takes no time on the schedule.
 */
export function recordPayment(
  context: ServiceContext,
  { sessionId, original, draft }: SavePaymentRequest,
): Promise<Payment> {
  return commitChanges(context, async (writer) => {
    const [session] = await findRecords(writer.executor, 'session', [sessionId]);
    if (session?.deleted) {
      await writer.updateRecord('session', sessionId, { deleted: false, status: 'cancelled' });
    }
    if (!original) return writer.createRecord('payment', { ...draft, sessionId });
    const changes = { ...pickChangedFields(original, draft), deleted: false };
    return writer.updateRecord('payment', original.id, changes);
  });
}

export async function setPaymentDeleted(
  context: ServiceContext,
  paymentId: string,
  deleted: boolean,
): Promise<void> {
  await commitChanges(context, (writer) => writer.updateRecord('payment', paymentId, { deleted }));
}

export interface PaymentTotals {
  outstandingAmount: Amount;
  /** The part of `outstandingAmount` whose sessions have ended. */
  pastOutstandingAmount: Amount;
  receivedThisMonth: Amount;
}

export function loadPaymentTotals(context: ServiceContext): Promise<PaymentTotals> {
  const now = context.clock.getNow();
  const monthKey = toMonthKey(toDateKey(now));
  return context.database.read(async (executor) => ({
    outstandingAmount: calculateOutstandingAmount(await sumSessionsWithBalance(executor)),
    pastOutstandingAmount: calculateOutstandingAmount(await sumSessionsWithBalance(executor, now)),
    receivedThisMonth: await sumIncome(executor, {
      start: monthKey,
      end: shiftByMonths(monthKey, 1),
    }),
  }));
}

export function loadYearIncome(context: ServiceContext, year: number): Promise<IncomeEntry[]> {
  return context.database.read((executor) =>
    listIncomeEntries(executor, { start: `${year}-01-01`, end: `${year + 1}-01-01` }),
  );
}

export async function shareYearIncome(context: ServiceContext, year: number): Promise<void> {
  const entries = await loadYearIncome(context, year);
  const { currency } = context.settingsStore.getState();
  await context.sharing.shareCsvFile({
    fileName: `safelight-payments-${year}.csv`,
    content: buildIncomeCsv(entries, currency, context.locale.getLocale()),
  });
}
