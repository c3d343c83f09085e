import type { Amount, SessionFields, SessionStatus, Timestamp } from './records';

export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 1440;
export const DEFAULT_DURATION_MINUTES = 60;

/** A session joined with the values that every list shows beside it. */
export interface SessionSummary extends Omit<SessionFields, 'title' | 'notes'> {
  id: string;
  /** The title, or the type's name when the title is empty. */
  displayTitle: string;
  end: Timestamp;
  clientName: string;
  typeName: string;
  typeColor: string;
  typeSortOrder: number;
  receivedAmount: Amount;
  hasConflict: boolean;
}

/**
 * Automatic completion is derived and never stored: a write on view would let a stale device
 * overwrite a reschedule made on another device.
 */
export function getEffectiveStatus(
  session: Pick<SessionSummary, 'status' | 'end'>,
  now: Timestamp,
): SessionStatus {
  return session.status === 'scheduled' && session.end <= now ? 'completed' : session.status;
}

export type ScheduleSegment = 'upcoming' | 'past';
export type PaymentFilter = 'outstanding' | 'paid' | 'all';
export type SessionListName = ScheduleSegment | PaymentFilter;

/** Names a session in a sentence. A type's name alone would not identify it. */
export function describeSession({ displayTitle, typeName, clientName }: SessionSummary): string {
  return displayTitle === typeName ? `${typeName} (${clientName})` : displayTitle;
}
