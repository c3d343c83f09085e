import { and, asc, eq, not, or, sql } from 'drizzle-orm';

import type { NamedEntry } from '../domain/nameDirectory';
import type { Client } from '../domain/records';
import type { QueryExecutor } from './database';
import { isNotDeleted } from './queryHelpers';
import { clients, sessions } from './schema/recordTables';

/** A tombstone stays visible while it has a session, which another device may have booked. */
const isHidden = sql`(${clients.deleted} = 1 AND NOT EXISTS (
  SELECT 1 FROM ${sessions} WHERE ${sessions.clientId} = ${clients.id} AND ${isNotDeleted(sessions)}
))`;

export async function findVisibleClient(
  executor: QueryExecutor,
  id: string,
): Promise<Client | null> {
  const [client] = await executor
    .select()
    .from(clients)
    .where(and(eq(clients.id, id), not(isHidden)));
  return client ?? null;
}

/**
 * Returns every client, hidden ones included, in roughly alphabetical order so that collating
 * them is cheap. The rows travel as one JSON value, which avoids converting them one by one.
 */
export async function listClientEntries(executor: QueryExecutor): Promise<NamedEntry[]> {
  const [row] = await executor.values<[string]>(sql`
    SELECT json_group_array(json_object('id', id, 'name', name, 'searchText', search_text))
    FROM (SELECT id, name, search_text FROM ${clients} ORDER BY search_text)`);
  return JSON.parse(row?.[0] ?? '[]');
}

export async function listHiddenClientIds(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor.select({ id: clients.id }).from(clients).where(isHidden);
  return rows.map(({ id }) => id);
}

/** Returns visible clients that have `contactRef`, or a searchable value ending in a fragment. */
export async function listClientCandidates(
  executor: QueryExecutor,
  contactRef: string | null,
  searchFragments: string[],
): Promise<Client[]> {
  const isCandidate = or(
    contactRef ? eq(clients.contactRef, contactRef) : undefined,
    ...searchFragments.map(
      (fragment) => sql`instr(${clients.searchText} || ' ', ${fragment} || ' ')`,
    ),
  );
  if (isCandidate === undefined) return [];
  return executor
    .select()
    .from(clients)
    .where(and(isCandidate, not(isHidden)))
    .orderBy(asc(clients.createdAt));
}
