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
 * Returns every client, hidden ones included. The rows travel as one JSON value, which is
 * several times faster than converting thousands of rows one by one.
 */
export async function listClientEntries(executor: QueryExecutor): Promise<NamedEntry[]> {
  const entry = sql`json_object('id', ${clients.id}, 'name', ${clients.name},
    'searchText', ${clients.searchText})`;
  const [row] = await executor
    .select({ entries: sql<string>`json_group_array(${entry})` })
    .from(clients);
  return JSON.parse(row?.entries ?? '[]');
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
