import type { ReactElement } from 'react';

import type { Client } from '../../domain/records';
import { formatCount } from '../../domain/textFormat';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useRunAction } from '../../hooks/useRunAction';
import { useSheet } from '../../hooks/useSheet';
import { deleteClient, restoreClient } from '../../services/clientService';
import { useShowToast } from '../../store/toastStore';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

export function ClientMenu({
  client,
  sessionCount,
}: {
  client: Client;
  sessionCount: number;
}): ReactElement {
  const menu = useSheet();
  const confirmation = useSheet();
  const blockedNotice = useSheet();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { closeDetail } = useDetailNavigation();

  function handleDelete(): void {
    runAction(async (services) => {
      if (!(await deleteClient(services, client.id))) return blockedNotice.open();
      closeDetail();
      showToast({
        message: 'Client deleted',
        onUndo: () => runAction(() => restoreClient(services, client.id)),
      });
    });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
      <ActionSheet
        controller={menu}
        title={client.name}
        items={[
          {
            title: 'Delete',
            icon: 'trash-outline',
            tone: 'danger',
            onPress: sessionCount > 0 ? blockedNotice.open : confirmation.open,
          },
        ]}
      />
      <ConfirmSheet
        controller={confirmation}
        title="Delete this client?"
        message={`${client.name} will be removed from Safelight on all your devices.`}
        choices={[
          { label: 'Delete client', variant: 'danger', onPress: handleDelete },
          { label: 'Keep client', variant: 'secondary' },
        ]}
      />
      <ConfirmSheet
        controller={blockedNotice}
        title="This client can't be deleted yet"
        message={`${client.name} has ${formatCount(sessionCount, 'session')}. Delete ${sessionCount === 1 ? 'it' : 'them'} first.`}
        choices={[{ label: 'OK', variant: 'secondary' }]}
      />
    </>
  );
}
