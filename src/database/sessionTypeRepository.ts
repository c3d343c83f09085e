import { asc } from 'drizzle-orm';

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
