import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Timestamp } from '../../domain/records';
import { describeSession } from '../../domain/session';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useRestoreSession } from '../../hooks/useRestoreSession';
import { useSheet } from '../../hooks/useSheet';
import { restoreConflictStore, type BlockedRestore } from '../../store/restoreConflictStore';
import { useShowToast } from '../../store/toastStore';
import { ConflictSheet } from './ConflictSheet';

function BlockedRestoreSheet({ session, action, conflicts }: BlockedRestore): ReactElement {
  const navigation = useRootNavigation();
  const sheet = useSheet(true);
  const store = restoreConflictStore.useStoreApi();
  const restoreSession = useRestoreSession();
  const showToast = useShowToast();

  function clearBlockedRestore(): void {
    store.setState({ blockedRestore: null });
  }

  function openEditor(start?: Timestamp): void {
    clearBlockedRestore();
    navigation.push('SessionEditor', { source: { mode: 'restore', sessionId: session.id, start } });
  }

  return (
    <ConflictSheet
      controller={sheet}
      booking={session}
      sessionId={session.id}
      conflicts={conflicts}
      onChangeTime={openEditor}
      onSelectStart={openEditor}
      onSaveAnyway={(acceptedConflictIds) => {
        clearBlockedRestore();
        restoreSession(session, action, acceptedConflictIds);
      }}
      onCancel={() => {
        clearBlockedRestore();
        // A deleted session has no screen, so the toast is the only way back to it.
        if (action === 'undoDelete') {
          showToast({
            message: `Deleted ${describeSession(session)}`,
            onUndo: () => restoreSession(session, action),
          });
        }
      }}
    />
  );
}

/**
 * The conflict warning for a session whose time was taken while it was cancelled or deleted.
 * Every screen mounts one, because iOS presents a sheet only from the topmost screen.
 */
export function RestoreConflictSheet(): ReactElement | null {
  const isFocused = useIsFocused();
  const blockedRestore = restoreConflictStore.useSelector((state) => state.blockedRestore);
  return isFocused && blockedRestore ? <BlockedRestoreSheet {...blockedRestore} /> : null;
}
