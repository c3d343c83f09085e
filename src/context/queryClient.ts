import { QueryClient, type Query } from '@tanstack/react-query';

import type { RecordType } from '../domain/records';

/** `clock` changes every minute. `device` changes when the app returns to the foreground. */
export type QueryDependency = RecordType | 'clock' | 'device';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependencies: readonly QueryDependency[] };
  }
}

export function createQueryClient(): QueryClient {
  // The data is local: it is available offline and changes only through a known dependency.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/**
 * Refetches the mounted queries that depend on any of `changes`. Unmounted ones are removed, so
 * that a screen never opens with outdated data.
 */
export function refreshQueries(
  queryClient: QueryClient,
  changes: readonly QueryDependency[],
): void {
  const predicate = ({ meta }: Query): boolean =>
    changes.some((change) => meta?.dependencies.includes(change));
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone would reuse a first fetch that began before the change.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}
