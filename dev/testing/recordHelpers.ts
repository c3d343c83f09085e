import { findSessionSummary } from '../../src/database/sessionRepository';
import { readRecord } from '../../src/database/recordStorage';
import type { ClientFields } from '../../src/domain/records';
import type { SessionSummary } from '../../src/domain/session';
import type { SessionDraft } from '../../src/domain/sessionForm';
import { createInterval } from '../../src/domain/timeInterval';
import { commitChanges } from '../../src/services/commitChanges';
import type { ServiceContext } from '../../src/services/serviceContext';
import { loadSessionDraft } from '../../src/services/sessionDraftService';
import { saveSession } from '../../src/services/sessionService';

export function buildClientFields(overrides: Partial<ClientFields> = {}): ClientFields {
  return {
    name: 'Robin Vale',
    phone: null,
    email: null,
    location: null,
    notes: null,
    contactRef: null,
    secondaryContact: null,
    ...overrides,
  };
}

/** `localStart` is an ISO 8601 time in the process's time zone. */
export function buildDraft(
  localStart: string,
  durationMin = 60,
  overrides: Partial<SessionDraft> = {},
): SessionDraft {
  return {
    clientId: 'client-1',
    typeId: 'type-family',
    title: '',
    start: Date.parse(localStart),
    durationMin,
    location: null,
    totalPrice: 0,
    depositAmount: 0,
    notes: null,
    reminders: [],
    addToDeviceCalendar: false,
    ...overrides,
  };
}

export function buildSummary(
  localStart: string,
  durationMin = 60,
  overrides: Partial<SessionSummary> = {},
): SessionSummary {
  return {
    ...buildDraft(localStart, durationMin),
    ...createInterval(Date.parse(localStart), durationMin),
    id: localStart,
    displayTitle: 'Family',
    clientName: 'Robin Vale',
    typeName: 'Family',
    typeColor: '#52C7F2',
    typeSortOrder: 1,
    receivedAmount: 0,
    status: 'scheduled',
    hasConflict: false,
    ...overrides,
  };
}

export function createSession(
  context: ServiceContext,
  draft: SessionDraft,
  acceptedConflictIds: string[] = [],
) {
  return saveSession(context, { original: null, draft, acceptedConflictIds });
}

/** Opens the session as the editor does, applies `changes` and saves. */
export async function editSession(
  context: ServiceContext,
  sessionId: string,
  changes: Partial<SessionDraft>,
) {
  const { original, draft } = await loadSessionDraft(context, { mode: 'edit', sessionId });
  return saveSession(context, {
    original,
    draft: { ...draft, ...changes },
    acceptedConflictIds: [],
  });
}

export function updateRecord(context: ServiceContext, recordType, id: string, changes) {
  return commitChanges(context, (writer) => writer.updateRecord(recordType, id, changes));
}

export function getRecord(context: ServiceContext, recordType, id: string) {
  return context.database.read((executor) => readRecord(executor, recordType, id));
}

export function getSummary(context: ServiceContext, sessionId = 'session-1') {
  return context.database.read((executor) => findSessionSummary(executor, sessionId));
}
