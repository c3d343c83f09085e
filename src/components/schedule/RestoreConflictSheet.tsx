import type { ReactElement } from 'react';

import type { Timestamp } from '../../domain/records';
import { useRestoreSession } from '../../hooks/useRestoreSession';
import { useSheet } from '../../hooks/useSheet';
import type { SessionDraftSource } from '../../services/sessionDraftService';
import { restoreConflictStore, type BlockedRestore } from '../../store/restoreConflictStore';
import { useShowToast } from '../../store/toastStore';
import { ConflictSheet } from './ConflictSheet';

interface RestoreConflictSheetProps {
  blockedRestore: BlockedRestore;
  onOpenEditor: (source: SessionDraftSource) => void;
}

/** The conflict warning for a session whose time was taken while it was cancelled or deleted. */
export function RestoreConflictSheet({
  blockedRestore,
  onOpenEditor,
}: RestoreConflictSheetProps): ReactElement {
  const { session, action, conflicts } = blockedRestore;
  const sheet = useSheet(true);
  const store = restoreConflictStore.useStoreApi();
  const restoreSession = useRestoreSession();
  const showToast = useShowToast();

  function clearBlockedRestore(): void {
    store.setState({ blockedRestore: null });
  }

  function openEditor(start?: Timestamp): void {
    clearBlockedRestore();
    onOpenEditor({ mode: 'restore', sessionId: session.id, start });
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
          showToast({ message: 'Session deleted', onUndo: () => restoreSession(session, action) });
        }
      }}
    />
  );
}
