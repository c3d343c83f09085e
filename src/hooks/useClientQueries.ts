import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  findVisibleClient,
  listClientEntries,
  listHiddenClientIds,
} from '../database/clientRepository';
import { listClientSessions } from '../database/sessionRepository';
import { buildDirectory, type DirectoryEntry } from '../domain/nameDirectory';
import type { Client } from '../domain/records';
import type { SessionSummary } from '../domain/session';
import { useLocale } from '../store/environmentStore';
import { SNAPSHOT_OPTIONS, useDatabaseQuery, type QueryState } from './useServiceQuery';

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

export function useClientSessions(clientId: string): UseQueryResult<SessionSummary[]> {
  return useDatabaseQuery(['clientSessions', clientId], (executor) =>
    listClientSessions(executor, clientId),
  );
}
