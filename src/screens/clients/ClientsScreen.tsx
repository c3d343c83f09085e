import type { ReactElement } from 'react';

import { ClientList } from '../../components/clients/ClientList';
import { ActionSheet } from '../../components/common/ActionSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { SearchField } from '../../components/common/SearchField';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAddClient } from '../../hooks/useAddClient';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSearch } from '../../hooks/useSearch';
import { useSheet } from '../../hooks/useSheet';

export function ClientsScreen(): ReactElement {
  const { openDetail } = useDetailNavigation();
  const { openClientEditor, openContactImport } = useAddClient(false);
  const search = useSearch();
  const addMenu = useSheet();

  return (
    <>
      <TabHeader
        title="Clients"
        action={
          <IconButton variant="primary" icon="add" label="Add client" onPress={addMenu.open} />
        }
      >
        <SearchField
          search={search}
          label="Search clients"
          placeholder="Name, phone, e-mail or place"
        />
      </TabHeader>
      <ClientList
        search={search}
        onSelect={(id) => openDetail({ kind: 'client', id })}
        onCreateClient={openClientEditor}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No clients yet"
            message="Keep each couple's and family's details one tap away on shoot day."
            action={{ label: 'Add your first client', onPress: addMenu.open }}
          />
        }
      />
      <ActionSheet
        controller={addMenu}
        title="Add a client"
        items={[
          { title: 'New client', icon: 'person-add-outline', onPress: openClientEditor },
          { title: 'Import from contacts', icon: 'download-outline', onPress: openContactImport },
        ]}
      />
    </>
  );
}
