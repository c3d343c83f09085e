import { listReplacedTypeIds, listSessionTypes } from '../database/sessionTypeRepository';
import { pickChangedFields } from '../domain/changedFields';
import type { SessionType } from '../domain/records';
import type { SessionTypeDraft } from '../domain/sessionTypeForm';
import { commitChanges } from './commitChanges';
import type { ServiceContext } from './serviceContext';

// These functions avoid writing records that the user did not touch. Sync resolves whole records,
// so such a write from a stale device would revert another device's edit.

const SORT_ORDER_GAP = 1024;

/** `original` is the type as the editor loaded it, or `null` for a new type, which goes last. */
export function saveSessionType(
  context: ServiceContext,
  original: SessionType | null,
  draft: SessionTypeDraft,
): Promise<SessionType> {
  return commitChanges(context, async (writer) => {
    if (original) {
      const changes = {
        ...pickChangedFields(original, draft),
        deleted: false,
        replacementTypeId: null,
      };
      return writer.updateRecord('sessionType', original.id, changes);
    }
    const lastType = (await listSessionTypes(writer.executor)).at(-1);
    const sortOrder = (lastType?.sortOrder ?? 0) + SORT_ORDER_GAP;
    return writer.createRecord('sessionType', { ...draft, sortOrder, replacementTypeId: null });
  });
}

/** Gives the type a `sortOrder` just past its neighbour's. Renumbers only when no gap is left. */
export function moveSessionType(
  context: ServiceContext,
  typeId: string,
  offset: -1 | 1,
): Promise<void> {
  return commitChanges(context, async (writer) => {
    const types = await listSessionTypes(writer.executor);
    const targetIndex = types.findIndex(({ id }) => id === typeId) + offset;
    const nearOrder = types[targetIndex]?.sortOrder;
    if (nearOrder === undefined) return;

    const farOrder =
      types[targetIndex + offset]?.sortOrder ?? nearOrder + 2 * offset * SORT_ORDER_GAP;
    if (Math.abs(farOrder - nearOrder) > 1) {
      await writer.updateRecord('sessionType', typeId, {
        sortOrder: Math.floor((nearOrder + farOrder) / 2),
      });
      return;
    }
    const reorderedIds = types.map(({ id }) => id).filter((id) => id !== typeId);
    reorderedIds.splice(targetIndex, 0, typeId);
    for (const [index, id] of reorderedIds.entries()) {
      await writer.updateRecord('sessionType', id, { sortOrder: index * SORT_ORDER_GAP });
    }
  });
}

/** The type's sessions keep their `typeId`, and are read as `replacementTypeId` if there is one. */
export function deleteSessionType(
  context: ServiceContext,
  typeId: string,
  replacementTypeId: string | null,
): Promise<void> {
  return commitChanges(context, async (writer) => {
    await writer.updateRecord('sessionType', typeId, { deleted: true, replacementTypeId });
    if ((await listSessionTypes(writer.executor)).length === 0) {
      throw new Error(`typeId ${typeId} is the last session type`);
    }
    if (replacementTypeId === null) return;
    for (const id of await listReplacedTypeIds(writer.executor, typeId)) {
      await writer.updateRecord('sessionType', id, { replacementTypeId });
    }
  });
}
