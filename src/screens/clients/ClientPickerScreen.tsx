import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClientList } from '../../components/clients/ClientList';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchField } from '../../components/common/SearchField';
import { ModalFrame } from '../../components/layout/ModalFrame';
import { ModalHeader } from '../../components/layout/ModalHeader';
import { useAddClient } from '../../hooks/useAddClient';
import { useChooseClient } from '../../hooks/useChooseClient';
import { useSearch } from '../../hooks/useSearch';

/** Opens above the Session Editor, which stays mounted with its draft. */
export function ClientPickerScreen(): ReactElement {
  const { openClientEditor, openContactImport } = useAddClient(true);
  const chooseClient = useChooseClient(true);
  const search = useSearch();

  return (
    <ModalFrame>
      <ModalHeader title="Choose a client" />
      <View className="gap-2 px-gutter pb-1">
        <SearchField
          search={search}
          label="Search clients"
          placeholder="Name, phone, e-mail or place"
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            shape="compact"
            icon="add"
            label="New client"
            className="grow"
            onPress={openClientEditor}
          />
          <Button
            variant="secondary"
            shape="compact"
            label="Import from contacts"
            className="grow"
            onPress={openContactImport}
          />
        </View>
      </View>
      <ClientList
        search={search}
        onSelect={chooseClient}
        onCreateClient={openClientEditor}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No clients yet"
            message="Add one above. Your session will be waiting as you left it."
          />
        }
      />
    </ModalFrame>
  );
}
