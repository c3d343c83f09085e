import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { QueryState } from '../../hooks/useServiceQuery';
import { colors } from '../../theme/tokens';
import { EmptyState } from './EmptyState';

/** Most reads finish sooner, and a spinner shown for a few frames looks like flicker. */
const SPINNER_DELAY_MS = 300;

function LoadingState(): ReactElement {
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="flex-1 items-center justify-center">
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
    </View>
  );
}

/** The loading state or the error state of a query that has no usable data. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn't load this"
      message="Nothing has been lost. Try again in a moment."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError || query.data === undefined) return <QueryFallback query={query} />;
  return children(query.data);
}
