import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { QueryDependency } from '../context/queryClient';
import { useServices } from '../context/ServicesProvider';
import type { QueryExecutor } from '../database/database';
import { RECORD_TYPES } from '../domain/records';
import type { ServiceContext } from '../services/serviceContext';

/** The part of a query's result that `QueryContent` renders. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface ServiceQueryOptions {
  /** The changes that make the query run again. Defaults to every record type. */
  dependencies?: readonly QueryDependency[];
  /** Keeps the previous key's result on screen while a new key loads. */
  keepsPreviousData?: boolean;
  /** Discards the result on unmount. An editor needs this to start from the stored values. */
  isUncached?: boolean;
  enabled?: boolean;
}

export function useServiceQuery<Data>(
  queryKey: QueryKey,
  loadData: (services: ServiceContext) => Promise<Data>,
  options: ServiceQueryOptions = {},
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => loadData(services),
    meta: { dependencies: options.dependencies ?? RECORD_TYPES },
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    gcTime: options.isUncached ? 0 : undefined,
    enabled: options.enabled,
  });
}

export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (executor: QueryExecutor) => Promise<Data>,
  options?: ServiceQueryOptions,
): UseQueryResult<Data> {
  return useServiceQuery(queryKey, ({ database }) => database.read(readData), options);
}

/** Loads once for each mount. An editor compares its form with this unchanging result. */
export const SNAPSHOT_OPTIONS: ServiceQueryOptions = { dependencies: [], isUncached: true };
