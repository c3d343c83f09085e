import { findVisibleClient } from '../database/clientRepository';
import type { QueryExecutor } from '../database/database';
import { isEventLinkEnabled } from '../database/deviceEventRepository';
import { findRecords, readRecord } from '../database/recordStorage';
import { findScheduleConflicts } from '../database/sessionRepository';
import { listSessionTypes } from '../database/sessionTypeRepository';
import { toDateKey } from '../domain/dateKey';
import type { DateKey, Session, Timestamp } from '../domain/records';
import { DEFAULT_DURATION_MINUTES } from '../domain/session';
import { getDefaultStart, type SessionDraft } from '../domain/sessionForm';
import { createInterval } from '../domain/timeInterval';
import type { ServiceContext } from './serviceContext';

export type SessionDraftSource =
  | { mode: 'create'; date?: DateKey; clientId?: string }
  | { mode: 'edit' | 'nextSlot'; sessionId: string }
  /** Edits a cancelled or deleted session, which saving returns to the schedule. */
  | { mode: 'restore'; sessionId: string; start?: Timestamp };

export interface LoadedSessionDraft {
  draft: SessionDraft;
  /** `null` when saving creates a session. */
  original: Session | null;
  /** The conflicts that `original` already had on the schedule. */
  existingConflictIds: string[];
}

async function readSession(executor: QueryExecutor, sessionId: string): Promise<Session> {
  const session = await readRecord(executor, 'session', sessionId);
  const [type] = await findRecords(executor, 'sessionType', [session.typeId]);
  return { ...session, typeId: type?.replacementTypeId ?? session.typeId };
}

async function readDraft(executor: QueryExecutor, session: Session): Promise<SessionDraft> {
  const { id, createdAt, updatedAt, changeId, deleted, unknownFields, status, ...fields } = session;
  return { ...fields, addToDeviceCalendar: await isEventLinkEnabled(executor, id) };
}

async function buildBlankDraft(
  context: ServiceContext,
  executor: QueryExecutor,
  { date, clientId = '' }: { date?: DateKey; clientId?: string },
): Promise<SessionDraft> {
  const now = context.clock.getNow();
  const { defaultReminder } = context.settingsStore.getState();
  const [firstType] = await listSessionTypes(executor);
  const client = await findVisibleClient(executor, clientId);
  return {
    clientId,
    typeId: firstType?.id ?? '',
    title: '',
    start: getDefaultStart(date ?? toDateKey(now), now),
    durationMin: firstType?.defaultDurationMin ?? DEFAULT_DURATION_MINUTES,
    location: client?.location ?? null,
    totalPrice: 0,
    depositAmount: 0,
    notes: null,
    reminders: defaultReminder ? [defaultReminder] : [],
    addToDeviceCalendar: false,
  };
}

export function loadSessionDraft(
  context: ServiceContext,
  source: SessionDraftSource,
): Promise<LoadedSessionDraft> {
  return context.database.read(async (executor) => {
    if (source.mode === 'create') {
      const draft = await buildBlankDraft(context, executor, source);
      return { draft, original: null, existingConflictIds: [] };
    }

    const session = await readSession(executor, source.sessionId);
    const interval = createInterval(session.start, session.durationMin);
    const draft = await readDraft(executor, session);
    if (source.mode === 'nextSlot') {
      const nextDraft = { ...draft, start: interval.end, clientId: '', title: '', notes: null };
      return { draft: nextDraft, original: null, existingConflictIds: [] };
    }
    if (source.mode === 'restore') {
      const movedDraft = { ...draft, start: source.start ?? draft.start };
      return { draft: movedDraft, original: session, existingConflictIds: [] };
    }
    const conflicts = await findScheduleConflicts(executor, interval, session.id);
    return { draft, original: session, existingConflictIds: conflicts.map(({ id }) => id) };
  });
}
