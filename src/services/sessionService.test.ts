import { createTestDevice } from '../../dev/node/createTestDevice';
import {
  buildDraft,
  createSession,
  editSession,
  getRecord,
  getSummary,
  updateRecord,
} from '../../dev/testing/recordHelpers';
import { countPendingChanges } from '../database/syncRepository';
import { getEffectiveStatus } from '../domain/session';
import { loadSessionDraft } from './sessionDraftService';
import { deleteSession, restoreSession, saveSession } from './sessionService';

const BOOKED = { start: '2027-06-12T10:00', durationMin: 120, totalPrice: 100000 };

async function createContext(...sessions) {
  return (
    await createTestDevice({ scenario: { clients: [{}], sessions, payments: [{ amount: 30000 }] } })
  ).context;
}

describe('the conflict check on save', () => {
  test.each([
    ['overlaps', 'conflict', BOOKED, '2027-06-12T11:59'],
    ["starts at the other session's end", 'saved', BOOKED, '2027-06-12T12:00'],
    ["ends at the other session's start", 'saved', BOOKED, '2027-06-12T09:00'],
    ['overlaps a cancelled session', 'saved', { ...BOOKED, status: 'cancelled' }, BOOKED.start],
    ['overlaps a deleted session', 'saved', { ...BOOKED, deleted: true }, BOOKED.start],
    ['overlaps a completed session', 'conflict', { ...BOOKED, status: 'completed' }, BOOKED.start],
    [
      'overlaps a session from the day before',
      'conflict',
      { ...BOOKED, durationMin: 1440 },
      '2027-06-13T09:59',
    ],
  ])('a new session that %s has the outcome %s', async (_name, outcome, existing, start) => {
    expect(await createSession(await createContext(existing), buildDraft(start))).toMatchObject({
      outcome,
    });
  });

  test('writes nothing on a conflict', async () => {
    const context = await createContext(BOOKED);
    await createSession(context, buildDraft(BOOKED.start));
    expect(await context.database.read(countPendingChanges)).toBe(0);
  });

  test('an edited session does not conflict with itself', async () => {
    expect(
      await editSession(await createContext(BOOKED), 'session-1', { durationMin: 180 }),
    ).toMatchObject({ outcome: 'saved' });
  });

  test('reports a conflict that appeared after another was accepted', async () => {
    const result = await createSession(
      await createContext(BOOKED, BOOKED),
      buildDraft(BOOKED.start),
      ['session-1'],
    );
    expect(result.conflicts.map(({ id }) => id)).toEqual(['session-1', 'session-2']);
  });

  test('of two concurrent saves for one time, the second conflicts', async () => {
    const context = await createContext();
    const results = await Promise.all([
      createSession(context, buildDraft(BOOKED.start)),
      createSession(context, buildDraft(BOOKED.start)),
    ]);
    expect(results.map(({ outcome }) => outcome)).toEqual(['saved', 'conflict']);
  });

  test('an accepted conflict clears when the other session moves', async () => {
    const context = await createContext(BOOKED, BOOKED);
    expect((await getSummary(context)).hasConflict).toBe(true);
    await editSession(context, 'session-2', { start: Date.parse('2027-06-13T10:00') });
    expect((await getSummary(context)).hasConflict).toBe(false);
  });

  test.each([
    ['reinstate', { status: 'cancelled' }],
    ['undoDelete', { deleted: true }],
  ])('%s reports a conflict', async (action, state) => {
    const context = await createContext({ ...BOOKED, ...state }, BOOKED);
    expect(await restoreSession(context, 'session-1', action, [])).toMatchObject({
      outcome: 'conflict',
    });
  });
});

describe('saving after a concurrent change', () => {
  async function saveAfterChange(concurrentChanges, editorChanges) {
    const context = await createContext(BOOKED);
    const { original, draft } = await loadSessionDraft(context, {
      mode: 'edit',
      sessionId: 'session-1',
    });
    await updateRecord(context, 'session', 'session-1', concurrentChanges);
    await saveSession(context, {
      original,
      draft: { ...draft, ...editorChanges },
      acceptedConflictIds: [],
    });
    return getRecord(context, 'session', 'session-1');
  }

  test('keeps a field that the editor did not change', async () => {
    expect(await saveAfterChange({ durationMin: 30 }, { notes: 'Rain plan' })).toMatchObject({
      durationMin: 30,
      notes: 'Rain plan',
    });
  });

  test('restores a session that was deleted meanwhile', async () => {
    expect(await saveAfterChange({ deleted: true }, { notes: 'Rain plan' })).toMatchObject({
      deleted: false,
    });
  });

  test('never leaves the deposit above the total', async () => {
    expect(await saveAfterChange({ totalPrice: 100 }, { depositAmount: 50000 })).toMatchObject({
      totalPrice: 100000,
      depositAmount: 50000,
    });
  });
});

describe('status', () => {
  test.each(['scheduled', 'completed'])(
    'an ended session stored as %s is scheduled after moving to the future',
    async (status) => {
      const context = await createContext({ start: '2027-06-01T10:00', status });
      const getStatus = async () =>
        getEffectiveStatus(await getSummary(context), context.clock.getNow());
      expect(await getStatus()).toBe('completed');
      await editSession(context, 'session-1', { start: Date.parse('2027-07-01T10:00') });
      expect(await getStatus()).toBe('scheduled');
    },
  );

  test('undoing a delete restores the payments', async () => {
    const context = await createContext(BOOKED);
    await deleteSession(context, 'session-1');
    await restoreSession(context, 'session-1', 'undoDelete', []);
    expect((await getSummary(context)).receivedAmount).toBe(30000);
  });
});
