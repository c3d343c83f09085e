import { calculatePaymentSummary } from './paymentSummary';
import type { Amount, Timestamp } from './records';
import type { SessionSummary } from './session';

export interface ClientActivity {
  nextSession: SessionSummary | undefined;
  lastSession: SessionSummary | undefined;
  outstandingAmount: Amount;
  receivedAmount: Amount;
}

/** `sessions` are one client's sessions in start order. */
export function summarizeClientActivity(
  sessions: SessionSummary[],
  now: Timestamp,
): ClientActivity {
  const activeSessions = sessions.filter(({ status }) => status !== 'cancelled');
  return {
    nextSession: activeSessions.find(({ end }) => end > now),
    lastSession: activeSessions.findLast(({ end }) => end <= now),
    outstandingAmount: sessions.reduce(
      (total, session) => total + calculatePaymentSummary(session).outstandingAmount,
      0,
    ),
    receivedAmount: sessions.reduce((total, session) => total + session.receivedAmount, 0),
  };
}
