import type { ReactElement } from 'react';

import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import type { QueryState } from '../../hooks/useServiceQuery';
import { EmptyState } from '../common/EmptyState';
import { QueryContent } from '../common/QueryContent';
import { DetailHeader } from './DetailHeader';

interface RecordFallbackProps {
  query: QueryState<unknown>;
  recordName: 'session' | 'client';
}

/** A detail screen whose record is loading, has failed to load, or has been deleted. */
export function RecordFallback({ query, recordName }: RecordFallbackProps): ReactElement {
  const { closeDetail } = useDetailNavigation();
  return (
    <>
      <DetailHeader />
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="textSecondary"
            title={`This ${recordName} was deleted`}
            message="It was removed here or on another of your devices."
            action={{ label: 'Close', onPress: closeDetail }}
          />
        )}
      </QueryContent>
    </>
  );
}
