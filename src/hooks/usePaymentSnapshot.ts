import type { UseQueryResult } from '@tanstack/react-query';

import { findLastPaymentMethod } from '../database/paymentRepository';
import { readRecord } from '../database/recordStorage';
import { findSessionSummary } from '../database/sessionRepository';
import { getDuePayment, type PaymentDraft } from '../domain/paymentForm';
import type { Payment } from '../domain/records';
import type { SessionSummary } from '../domain/session';
import { useToday } from '../store/environmentStore';
import { SNAPSHOT_OPTIONS, useDatabaseQuery } from './useServiceQuery';

export interface PaymentSnapshot {
  session: SessionSummary;
  /** `null` for a new payment. */
  original: Payment | null;
  draft: PaymentDraft;
}

/** A new payment starts with what is due, today's date and the last method used. */
export function usePaymentSnapshot(
  sessionId: string,
  paymentId: string | undefined,
): UseQueryResult<PaymentSnapshot> {
  const paidOn = useToday();
  return useDatabaseQuery(
    ['paymentSnapshot', sessionId, paymentId],
    async (executor) => {
      const session = await findSessionSummary(executor, sessionId);
      if (!session) throw new Error(`session ${sessionId} is deleted or unknown`);
      const original = paymentId ? await readRecord(executor, 'payment', paymentId) : null;
      const method = await findLastPaymentMethod(executor);
      const draft = original ?? { ...getDuePayment(session), paidOn, method, note: null };
      return { session, original, draft };
    },
    SNAPSHOT_OPTIONS,
  );
}
