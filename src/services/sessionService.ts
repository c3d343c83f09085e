import { setEventLinkEnabled } from '../database/deviceEventRepository';
import type { RecordChanges, RecordWriter } from '../database/recordWriter';
import { findScheduleConflicts } from '../database/sessionRepository';
import { pickChangedFields } from '../domain/changedFields';
import type { Session, SessionFields } from '../domain/records';
import type { SessionSummary } from '../domain/session';
import type { SessionDraft } from '../domain/sessionForm';
import { createInterval } from '../domain/timeInterval';
import { commitChanges } from './commitChanges';
import type { ServiceContext } from './serviceContext';

export type ScheduleConflict = SessionSummary;

export type ScheduleResult =
  | { outcome: 'saved'; sessionId: string }
  /** Nothing was written. `conflicts` includes those that were already accepted. */
  | { outcome: 'conflict'; conflicts: ScheduleConflict[] };

class ScheduleConflictError extends Error {
  constructor(readonly conflicts: ScheduleConflict[]) {
    super(`session conflicts with ids ${conflicts.map(({ id }) => id).join(', ')}`);
  }
}

/**
 * Every write that can put a session on the schedule goes through here. The check runs in the
 * write's transaction, which rolls back when a conflict is not in `acceptedConflictIds`.
 */
async function commitScheduleChange(
  context: ServiceContext,
  acceptedConflictIds: string[],
  writeSession: (writer: RecordWriter) => Promise<Session>,
): Promise<ScheduleResult> {
  try {
    return await commitChanges<ScheduleResult>(context, async (writer) => {
      const { id, start, durationMin, status } = await writeSession(writer);
      const conflicts =
        status === 'cancelled'
          ? []
          : await findScheduleConflicts(writer.executor, createInterval(start, durationMin), id);
      if (conflicts.some((conflict) => !acceptedConflictIds.includes(conflict.id))) {
        throw new ScheduleConflictError(conflicts);
      }
      return { outcome: 'saved', sessionId: id };
    });
  } catch (error) {
    if (!(error instanceof ScheduleConflictError)) throw error;
    return { outcome: 'conflict', conflicts: error.conflicts };
  }
}

async function applyEdit(
  writer: RecordWriter,
  original: Session,
  fields: Omit<SessionFields, 'status'>,
): Promise<Session> {
  const changes: RecordChanges<'session'> = pickChangedFields(original, fields);
  const merged = { ...(await writer.readRecord('session', original.id)), ...changes };
  if (merged.depositAmount > merged.totalPrice) {
    // Another device changed one of the two amounts; only the editor's pair is known to be valid.
    changes.totalPrice = fields.totalPrice;
    changes.depositAmount = fields.depositAmount;
  }
  if (merged.status === 'completed' && changes.start !== undefined && changes.start > writer.now) {
    changes.status = 'scheduled';
  }
  return writer.updateRecord('session', original.id, { ...changes, deleted: false });
}

export interface SaveSessionRequest {
  /** The session as the editor loaded it, or `null` for a new session. */
  original: Session | null;
  draft: SessionDraft;
  acceptedConflictIds: string[];
  /** Also returns a cancelled `original` to the schedule. */
  reinstate?: boolean;
}

export function saveSession(
  context: ServiceContext,
  { original, draft, acceptedConflictIds, reinstate }: SaveSessionRequest,
): Promise<ScheduleResult> {
  const { addToDeviceCalendar, ...fields } = draft;
  return commitScheduleChange(context, acceptedConflictIds, async (writer) => {
    if (original && reinstate) {
      await writer.updateRecord('session', original.id, { status: 'scheduled' });
    }
    const session = original
      ? await applyEdit(writer, original, fields)
      : await writer.createRecord('session', { ...fields, status: 'scheduled' });
    await setEventLinkEnabled(writer.executor, session.id, addToDeviceCalendar);
    // Screens and the device calendar follow every save, even one that changes only the toggle.
    writer.changedRecordTypes.add('session');
    return session;
  });
}

export type RestoreAction = 'reinstate' | 'undoDelete';

export function restoreSession(
  context: ServiceContext,
  sessionId: string,
  action: RestoreAction,
  acceptedConflictIds: string[],
): Promise<ScheduleResult> {
  const changes: RecordChanges<'session'> =
    action === 'reinstate' ? { status: 'scheduled' } : { deleted: false };
  return commitScheduleChange(context, acceptedConflictIds, (writer) =>
    writer.updateRecord('session', sessionId, changes),
  );
}

/** A session that was cancelled meanwhile stays cancelled: only `restoreSession` reinstates. */
export function setSessionCompleted(
  context: ServiceContext,
  sessionId: string,
  isCompleted: boolean,
): Promise<void> {
  return commitChanges(context, async (writer) => {
    if ((await writer.readRecord('session', sessionId)).status === 'cancelled') return;
    const status = isCompleted ? 'completed' : 'scheduled';
    await writer.updateRecord('session', sessionId, { status });
  });
}

export async function cancelSession(context: ServiceContext, sessionId: string): Promise<void> {
  await commitChanges(context, (writer) =>
    writer.updateRecord('session', sessionId, { status: 'cancelled' }),
  );
}

/** Payments and reminders count as deleted with their session, and return if it is restored. */
export async function deleteSession(context: ServiceContext, sessionId: string): Promise<void> {
  await commitChanges(context, (writer) =>
    writer.updateRecord('session', sessionId, { deleted: true }),
  );
}
