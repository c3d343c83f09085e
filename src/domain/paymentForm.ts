import { z } from 'zod';

import { createAmountSchema, formatAmountInput, type AmountNotation } from './amountParser';
import { calculatePaymentSummary, type PaymentSummaryInput } from './paymentSummary';
import { PAYMENT_KINDS, type PaymentFields, type PaymentKind } from './records';
import { createOptionalTextSchema, TEXT_LIMITS } from './textSchemas';

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  deposit: 'Deposit',
  balance: 'Balance',
  other: 'Other',
};

export const COMMON_PAYMENT_METHODS = [
  'Bank transfer',
  'Card',
  'Cash',
  'PayPal',
  'Cheque',
] as const;

export type PaymentDraft = Omit<PaymentFields, 'sessionId'>;

type TextFieldName = 'amount' | 'method' | 'note';
export type PaymentFormValues = Omit<PaymentDraft, TextFieldName> & Record<TextFieldName, string>;

export function createPaymentFormSchema(
  notation: AmountNotation,
): z.ZodType<PaymentDraft, PaymentFormValues> {
  return z.object({
    amount: createAmountSchema(notation).refine(
      (amount) => amount > 0,
      'Enter an amount greater than zero',
    ),
    kind: z.enum(PAYMENT_KINDS),
    paidOn: z.iso.date(),
    method: createOptionalTextSchema(TEXT_LIMITS.paymentMethod),
    note: createOptionalTextSchema(TEXT_LIMITS.notes),
  });
}

export function toPaymentFormValues(
  draft: PaymentDraft,
  notation: AmountNotation,
): PaymentFormValues {
  return {
    amount: formatAmountInput(draft.amount, notation),
    kind: draft.kind,
    paidOn: draft.paidOn,
    method: draft.method ?? '',
    note: draft.note ?? '',
  };
}

/** Returns the rest of the deposit, else the balance. */
export function getDuePayment(
  session: PaymentSummaryInput,
): Pick<PaymentFields, 'amount' | 'kind'> {
  const { outstandingAmount } = calculatePaymentSummary(session);
  if (outstandingAmount === 0) return { amount: 0, kind: 'other' };
  const remainingDeposit = session.depositAmount - session.receivedAmount;
  return remainingDeposit > 0
    ? { amount: remainingDeposit, kind: 'deposit' }
    : { amount: outstandingAmount, kind: 'balance' };
}
