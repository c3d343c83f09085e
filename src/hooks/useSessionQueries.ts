import { keepPreviousData, useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesProvider';
import { isEventLinkEnabled } from '../database/deviceEventRepository';
import { listSessionPayments } from '../database/paymentRepository';
import { findRecords, readRecord } from '../database/recordStorage';
import {
  countSegments,
  listSessionPage,
  SESSION_PAGE_SIZE,
} from '../database/sessionListRepository';
import { findSessionSummary } from '../database/sessionRepository';
import { RECORD_TYPES, type Client, type Payment } from '../domain/records';
import type { ScheduleSegment, SessionListName, SessionSummary } from '../domain/session';
import { useDatabaseQuery, type QueryState } from './useServiceQuery';

const LIST_DEPENDENCIES = [...RECORD_TYPES, 'clock'] as const;

export interface SessionDetail {
  session: SessionSummary;
  notes: string | null;
  /** `null` until sync has delivered the client. */
  client: Client | null;
  payments: Payment[];
  isInDeviceCalendar: boolean;
}

/** The data is `null` for a deleted or unknown session. */
export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useDatabaseQuery(['sessionDetail', sessionId], async (executor) => {
    const session = await findSessionSummary(executor, sessionId);
    if (!session) return null;
    const [client = null] = await findRecords(executor, 'client', [session.clientId]);
    return {
      session,
      client,
      notes: (await readRecord(executor, 'session', sessionId)).notes,
      payments: await listSessionPayments(executor, sessionId),
      isInDeviceCalendar: await isEventLinkEnabled(executor, sessionId),
    };
  });
}

/** While another list loads, the data is the previous list, under its own `listName`. */
interface SessionListQuery extends QueryState<{
  listName: SessionListName;
  sessions: SessionSummary[];
}> {
  loadNextPage: () => void;
}

export function useSessionList(listName: SessionListName, searchTerms: string[]): SessionListQuery {
  const { database, clock } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['sessionList', listName, searchTerms],
    initialPageParam: null as SessionSummary | null,
    async queryFn({ pageParam }) {
      const filter = { listName, searchTerms, now: clock.getNow() };
      const sessions = await database.read((executor) =>
        listSessionPage(executor, filter, pageParam),
      );
      return { listName, sessions };
    },
    getNextPageParam: ({ sessions }) => sessions[SESSION_PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    meta: { dependencies: LIST_DEPENDENCIES },
  });

  const pages = query.data?.pages;
  const data = useMemo(
    () => pages?.[0] && { ...pages[0], sessions: pages.flatMap(({ sessions }) => sessions) },
    [pages],
  );
  const canLoadNextPage = query.hasNextPage && !query.isFetching;

  return {
    data,
    isError: query.isError,
    refetch: query.refetch,
    loadNextPage() {
      if (canLoadNextPage) void query.fetchNextPage();
    },
  };
}

export function useSegmentCounts(
  searchTerms: string[],
): Record<ScheduleSegment, number> | undefined {
  const { clock } = useServices();
  return useDatabaseQuery(
    ['segmentCounts', searchTerms],
    (executor) => countSegments(executor, searchTerms, clock.getNow()),
    { dependencies: LIST_DEPENDENCIES, keepsPreviousData: true },
  ).data;
}
