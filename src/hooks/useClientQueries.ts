import type { UseQueryResult } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { useMemo } from 'react';

import {
  findVisibleClient,
  listClientEntries,
  listHiddenClientIds,
} from '../database/clientRepository';
import { listClientSessions } from '../database/sessionRepository';
import { memoizeByReference } from '../domain/memoize';
import { buildDirectory, type DirectoryEntry } from '../domain/nameDirectory';
import type { Client } from '../domain/records';
import type { SessionSummary } from '../domain/session';
import type { ServiceContext } from '../services/serviceContext';
import { useLocale } from '../store/environmentStore';
import {
  SNAPSHOT_OPTIONS,
  useDatabaseQuery,
  useServiceQuery,
  type QueryState,
} from './useServiceQuery';

/** Uses two queries, so that a session change does not reload and sort every client. */
export function useClientDirectory(): QueryState<DirectoryEntry[]> {
  const { languageTag } = useLocale();
  const entries = useDatabaseQuery(
    ['clientDirectory', languageTag],
    async (executor) => buildDirectory(await listClientEntries(executor), languageTag),
    { dependencies: ['client'] },
  );
  const hiddenIds = useDatabaseQuery(['hiddenClientIds'], listHiddenClientIds);

  const data = useMemo(() => {
    if (!hiddenIds.data) return undefined;
    const hiddenIdSet = new Set(hiddenIds.data);
    return entries.data?.filter(({ id }) => !hiddenIdSet.has(id));
  }, [entries.data, hiddenIds.data]);

  return {
    data,
    isError: entries.isError || hiddenIds.isError,
    refetch: () => Promise.all([entries.refetch(), hiddenIds.refetch()]),
  };
}

/** The data is `null` for a deleted or unknown client. */
export function useClient(clientId: string): UseQueryResult<Client | null> {
  return useDatabaseQuery(['client', clientId], (executor) =>
    findVisibleClient(executor, clientId),
  );
}

export function useClientSnapshot(clientId: string | undefined): UseQueryResult<Client | null> {
  return useDatabaseQuery(
    ['clientSnapshot', clientId],
    async (executor) => (clientId ? findVisibleClient(executor, clientId) : null),
    SNAPSHOT_OPTIONS,
  );
}

/** Combines the requests of the rows that mount together into one query and one render. */
const getSessionsLoader = memoizeByReference(
  ({ database }: ServiceContext) =>
    new DataLoader<string, SessionSummary[]>(
      async (clientIds) => {
        const sessions = await database.read((executor) => listClientSessions(executor, clientIds));
        return clientIds.map((id) => sessions.filter(({ clientId }) => clientId === id));
      },
      { cache: false },
    ),
);

export function useClientSessions(clientId: string): UseQueryResult<SessionSummary[]> {
  return useServiceQuery(['clientSessions', clientId], (services) =>
    getSessionsLoader(services).load(clientId),
  );
}
