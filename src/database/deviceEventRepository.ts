import { eq, lt, sql } from 'drizzle-orm';

import type { QueryExecutor } from './database';
import { isInList } from './queryHelpers';
import { deviceEvents } from './schema/deviceTables';

export type EventLink = typeof deviceEvents.$inferSelect;

export async function isEventLinkEnabled(
  executor: QueryExecutor,
  sessionId: string,
): Promise<boolean> {
  const [link] = await executor
    .select({ enabled: deviceEvents.enabled })
    .from(deviceEvents)
    .where(eq(deviceEvents.sessionId, sessionId));
  return link?.enabled ?? false;
}

/** Stores the toggle and marks the link stale. A link that stays disabled is not written. */
export async function setEventLinkEnabled(
  executor: QueryExecutor,
  sessionId: string,
  enabled: boolean,
): Promise<void> {
  if (!enabled && !(await isEventLinkEnabled(executor, sessionId))) return;
  await executor
    .insert(deviceEvents)
    .values({ sessionId, enabled, createIfMissing: true })
    .onConflictDoUpdate({
      target: deviceEvents.sessionId,
      set: { enabled, createIfMissing: true, revision: sql`${deviceEvents.revision} + 1` },
    });
}

export function listStaleEventLinks(executor: QueryExecutor): Promise<EventLink[]> {
  return executor
    .select()
    .from(deviceEvents)
    .where(lt(deviceEvents.appliedRevision, deviceEvents.revision))
    .all();
}

export async function updateEventLink(
  executor: QueryExecutor,
  sessionId: string,
  changes: Partial<EventLink>,
): Promise<void> {
  await executor.update(deviceEvents).set(changes).where(eq(deviceEvents.sessionId, sessionId));
}

/** Returns those of `eventIds` that belong to a session. */
export async function filterLinkedEventIds(
  executor: QueryExecutor,
  eventIds: string[],
): Promise<string[]> {
  const links = await executor
    .select({ deviceEventId: deviceEvents.deviceEventId })
    .from(deviceEvents)
    .where(isInList(deviceEvents.deviceEventId, eventIds));
  return links.flatMap(({ deviceEventId }) => deviceEventId ?? []);
}
