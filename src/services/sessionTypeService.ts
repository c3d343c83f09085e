import { listSessionIdsOfType } from '../database/sessionRepository';
import { listSessionTypes } from '../database/sessionTypeRepository';
import { pickChangedFields } from '../domain/changedFields';
import type { SessionType } from '../domain/records';
import type { SessionTypeDraft } from '../domain/sessionTypeForm';
import { commitChanges } from './commitChanges';
import type { ServiceContext } from './serviceContext';

/** `original` is the type as the editor loaded it, or `null` for a new type, which goes last. */
export function saveSessionType(
  context: ServiceContext,
  original: SessionType | null,
  draft: SessionTypeDraft,
): Promise<SessionType> {
  return commitChanges(context, async (writer) => {
    if (original) {
      const changes = { ...pickChangedFields(original, draft), deleted: false };
      return writer.updateRecord('sessionType', original.id, changes);
    }
    const lastType = (await listSessionTypes(writer.executor)).at(-1);
    const sortOrder = lastType ? lastType.sortOrder + 1 : 0;
    return writer.createRecord('sessionType', { ...draft, sortOrder });
  });
}

export function moveSessionType(
  context: ServiceContext,
  typeId: string,
  offset: -1 | 1,
): Promise<void> {
  return commitChanges(context, async (writer) => {
    const ids = (await listSessionTypes(writer.executor)).map(({ id }) => id);
    const reorderedIds = ids.filter((id) => id !== typeId);
    reorderedIds.splice(Math.max(ids.indexOf(typeId) + offset, 0), 0, typeId);
    for (const [sortOrder, id] of reorderedIds.entries()) {
      await writer.updateRecord('sessionType', id, { sortOrder });
    }
  });
}

/** Moves the type's sessions to `replacementTypeId`. The last type has no valid replacement. */
export function deleteSessionType(
  context: ServiceContext,
  typeId: string,
  replacementTypeId: string,
): Promise<void> {
  return commitChanges(context, async (writer) => {
    const types = await listSessionTypes(writer.executor);
    if (replacementTypeId === typeId || !types.some(({ id }) => id === replacementTypeId)) {
      throw new Error(`replacementTypeId ${replacementTypeId} is not another existing type`);
    }
    for (const sessionId of await listSessionIdsOfType(writer.executor, typeId)) {
      await writer.updateRecord('session', sessionId, { typeId: replacementTypeId });
    }
    await writer.updateRecord('sessionType', typeId, { deleted: true });
  });
}
