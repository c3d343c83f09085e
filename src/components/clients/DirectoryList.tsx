import { useMemo, type ReactElement, type ReactNode } from 'react';

import { filterDirectory, type DirectoryEntry } from '../../domain/nameDirectory';
import type { Search } from '../../hooks/useSearch';
import { EmptyState } from '../common/EmptyState';
import { GroupedList } from '../common/GroupedList';

const JUMP_INDEX_MIN_ENTRIES = 25;

interface DirectoryListProps<Entry> {
  entries: Entry[];
  entryName: 'clients' | 'contacts';
  search: Search;
  renderRow: (entry: Entry) => ReactNode;
  /** Offered when nothing matches the search. */
  onCreateClient: (prefill: { name: string }) => void;
}

/** An alphabetical, searchable list of clients or device contacts. */
export function DirectoryList<Entry extends DirectoryEntry>({
  entries,
  entryName,
  search,
  renderRow,
  onCreateClient,
}: DirectoryListProps<Entry>): ReactElement {
  const matches = useMemo(() => filterDirectory(entries, search.terms), [entries, search.terms]);
  const name = search.query.trim();

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No ${entryName} found`}
        message="Check the spelling, or add them as a new client."
        action={{ label: `Create “${name}”`, onPress: () => onCreateClient({ name }) }}
      />
    );
  }
  return (
    <GroupedList
      items={matches}
      getSectionTitle={({ sectionTitle }) => sectionTitle}
      renderRow={renderRow}
      resetKey={search.terms.join(' ')}
      hasJumpIndex={search.terms.length === 0 && entries.length >= JUMP_INDEX_MIN_ENTRIES}
    />
  );
}
