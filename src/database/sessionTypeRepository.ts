import { asc, eq } from 'drizzle-orm';

import type { SessionType } from '../domain/records';
import type { QueryExecutor } from './database';
import { isNotDeleted } from './queryHelpers';
import { sessionTypes } from './schema/recordTables';

export function listSessionTypes(executor: QueryExecutor): Promise<SessionType[]> {
  return executor
    .select()
    .from(sessionTypes)
    .where(isNotDeleted(sessionTypes))
    .orderBy(asc(sessionTypes.sortOrder), asc(sessionTypes.id))
    .all();
}

export async function listReplacedTypeIds(
  executor: QueryExecutor,
  replacementTypeId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ id: sessionTypes.id })
    .from(sessionTypes)
    .where(eq(sessionTypes.replacementTypeId, replacementTypeId));
  return rows.map(({ id }) => id);
}
