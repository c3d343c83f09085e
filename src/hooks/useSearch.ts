import { useMemo, useState } from 'react';

import { parseSearchTerms } from '../domain/search';
import { useLocale } from '../store/environmentStore';

export interface Search {
  query: string;
  setQuery: (query: string) => void;
  /** Not deferred: FlashList changes its layout while rendering, so a render must not be paused. */
  terms: string[];
}

export function useSearch(): Search {
  const { regionCode } = useLocale();
  const [query, setQuery] = useState('');
  const terms = useMemo(() => parseSearchTerms(query, regionCode), [query, regionCode]);
  return { query, setQuery, terms };
}
