import type { ReactElement } from 'react';

import { describeSession, type SessionSummary } from '../../domain/session';
import { formatCount, joinTexts } from '../../domain/textFormat';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useRestoreSession } from '../../hooks/useRestoreSession';
import { useRunAction } from '../../hooks/useRunAction';
import { useFormatAmount } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { cancelSession, deleteSession, setSessionCompleted } from '../../services/sessionService';
import { useNow } from '../../store/environmentStore';
import { useShowToast } from '../../store/toastStore';
import { ActionSheet, type MenuItem } from '../common/ActionSheet';
import { ConfirmSheet, type Choice } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface SessionMenuProps {
  session: SessionSummary;
  paymentCount: number;
}

/** The status changes and the deletion of a session. */
export function SessionMenu({ session, paymentCount }: SessionMenuProps): ReactElement {
  const menu = useSheet();
  const deleteConfirmation = useSheet();
  const now = useNow();
  const runAction = useRunAction();
  const restoreSession = useRestoreSession();
  const showToast = useShowToast();
  const formatAmount = useFormatAmount();
  const { closeDetail } = useDetailNavigation();
  const isCancelled = session.status === 'cancelled';
  const isCompleted = session.status === 'completed';

  function handleCancel(): void {
    runAction(async (services) => {
      await cancelSession(services, session.id);
      showToast({
        message: 'Session cancelled',
        onUndo: () => restoreSession(session, 'reinstate'),
      });
    });
  }

  function handleDelete(): void {
    runAction(async (services) => {
      await deleteSession(services, session.id);
      closeDetail();
      showToast({
        message: `Deleted ${describeSession(session)}`,
        onUndo: () => restoreSession(session, 'undoDelete'),
      });
    });
  }

  function listStatusItems(): MenuItem[] {
    if (isCancelled) {
      return [
        {
          title: 'Reinstate',
          icon: 'refresh',
          onPress: () => restoreSession(session, 'reinstate'),
        },
      ];
    }
    const cancelItem: MenuItem = {
      title: 'Cancel session',
      icon: 'close-circle-outline',
      onPress: handleCancel,
    };
    const completionItem: MenuItem = {
      title: isCompleted ? 'Mark not completed' : 'Mark completed',
      icon: isCompleted ? 'arrow-undo-outline' : 'checkmark-circle-outline',
      onPress: () =>
        runAction((services) => setSessionCompleted(services, session.id, !isCompleted)),
    };
    return session.end > now ? [completionItem, cancelItem] : [cancelItem];
  }

  const cancelChoice: Choice = {
    label: 'Cancel session instead',
    variant: 'secondary',
    onPress: handleCancel,
  };
  const paymentsText =
    paymentCount === 0
      ? 'It has no payments.'
      : `This also deletes its ${formatCount(paymentCount, 'payment')} (${formatAmount(session.receivedAmount)}).`;
  const cancelText = `Cancelling frees the time and keeps ${paymentCount === 0 ? 'the record' : 'the income'}.`;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
      <ActionSheet
        controller={menu}
        title={session.displayTitle}
        items={[
          ...listStatusItems(),
          {
            title: 'Delete',
            icon: 'trash-outline',
            tone: 'danger',
            onPress: deleteConfirmation.open,
          },
        ]}
      />
      <ConfirmSheet
        controller={deleteConfirmation}
        title="Delete this session?"
        message={joinTexts([paymentsText, !isCancelled && cancelText], ' ')}
        choices={[
          { label: 'Delete session', variant: 'danger', onPress: handleDelete },
          ...(isCancelled ? [] : [cancelChoice]),
          { label: 'Keep session', variant: 'secondary' },
        ]}
      />
    </>
  );
}
