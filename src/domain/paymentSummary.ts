import type { Amount } from './records';
import type { SessionSummary } from './session';

export type PaymentState = 'paid' | 'depositPaid' | 'unpaid' | 'noPrice';

export type PaymentSummaryInput = Pick<
  SessionSummary,
  'totalPrice' | 'depositAmount' | 'receivedAmount' | 'status'
>;

export interface PaymentSummary {
  state: PaymentState;
  outstandingAmount: Amount;
  overpaidAmount: Amount;
}

function getPaymentState(session: PaymentSummaryInput): PaymentState {
  const { totalPrice, depositAmount, receivedAmount } = session;
  if (totalPrice === 0) return 'noPrice';
  if (receivedAmount >= totalPrice) return 'paid';
  if (depositAmount > 0 && receivedAmount >= depositAmount) return 'depositPaid';
  return 'unpaid';
}

export function calculateOutstandingAmount(
  amounts: Pick<PaymentSummaryInput, 'totalPrice' | 'receivedAmount'>,
): Amount {
  return Math.max(amounts.totalPrice - amounts.receivedAmount, 0);
}

/** A cancelled session keeps its payments and has no outstanding amount. */
export function calculatePaymentSummary(session: PaymentSummaryInput): PaymentSummary {
  const { totalPrice, receivedAmount, status } = session;
  return {
    state: getPaymentState(session),
    outstandingAmount: status === 'cancelled' ? 0 : calculateOutstandingAmount(session),
    overpaidAmount: totalPrice === 0 ? 0 : Math.max(receivedAmount - totalPrice, 0),
  };
}
