import { createTestDevice } from '../../dev/node/createTestDevice';
import { getSummary } from '../../dev/testing/recordHelpers';
import { WEDDING_SCENARIO } from '../../dev/testing/testScenarios';
import { listSessionTypes } from '../database/sessionTypeRepository';
import { loadSessionDraft } from './sessionDraftService';
import { deleteSessionType, moveSessionType } from './sessionTypeService';

let context;

beforeEach(async () => {
  ({ context } = await createTestDevice({ scenario: WEDDING_SCENARIO }));
});

test('moving still works after the gap between two sort orders is used up', async () => {
  for (let moveCount = 0; moveCount < 30; moveCount += 1) {
    const { id } = (await context.database.read(listSessionTypes))[2];
    await moveSessionType(context, id, -1);
    expect((await context.database.read(listSessionTypes))[1].id).toBe(id);
  }
});

test('sessions follow a replacement type that is itself replaced', async () => {
  await deleteSessionType(context, 'type-wedding', 'type-family');
  await deleteSessionType(context, 'type-family', 'type-other');
  expect(await getSummary(context)).toMatchObject({ typeId: 'type-other', typeName: 'Other' });
});

test('the editor starts with the replacement type', async () => {
  await deleteSessionType(context, 'type-wedding', 'type-family');
  const { draft } = await loadSessionDraft(context, { mode: 'edit', sessionId: 'session-1' });
  expect(draft.typeId).toBe('type-family');
});

test('the last type cannot be deleted', async () => {
  for (const id of ['type-family', 'type-engagement', 'type-other'])
    await deleteSessionType(context, id, null);
  await expect(deleteSessionType(context, 'type-wedding', null)).rejects.toThrow(
    'last session type',
  );
});
