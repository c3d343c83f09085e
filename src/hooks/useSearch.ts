import { useDeferredValue, useMemo, useState } from 'react';

import { parseSearchTerms } from '../domain/search';
import { useLocale } from '../store/environmentStore';

export interface Search {
  query: string;
  setQuery: (query: string) => void;
  /** Deferred, so that filtering a list never delays the typed character. */
  terms: string[];
}

export function useSearch(): Search {
  const { regionCode } = useLocale();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(
    () => parseSearchTerms(deferredQuery, regionCode),
    [deferredQuery, regionCode],
  );
  return { query, setQuery, terms };
}
