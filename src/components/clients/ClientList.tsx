import type { ReactElement } from 'react';

import { useClientDirectory } from '../../hooks/useClientQueries';
import type { Search } from '../../hooks/useSearch';
import { QueryContent } from '../common/QueryContent';
import { ClientRow } from './ClientRow';
import { DirectoryList } from './DirectoryList';

interface ClientListProps {
  search: Search;
  emptyState: ReactElement;
  onSelect: (clientId: string) => void;
  onCreateClient: (prefill: { name: string }) => void;
}

export function ClientList({ emptyState, onSelect, ...listProps }: ClientListProps): ReactElement {
  return (
    <QueryContent query={useClientDirectory()}>
      {(clients) =>
        clients.length === 0 && listProps.search.terms.length === 0 ? (
          emptyState
        ) : (
          <DirectoryList
            {...listProps}
            entries={clients}
            entryName="clients"
            renderRow={(client) => (
              <ClientRow client={client} onPress={() => onSelect(client.id)} />
            )}
          />
        )
      }
    </QueryContent>
  );
}
