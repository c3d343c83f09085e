import { useFocusEffect, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';

import { useRootNavigation } from '../../hooks/useDetailNavigation';
import type { QueryState } from '../../hooks/useServiceQuery';
import { useSheet } from '../../hooks/useSheet';
import type { Submission } from '../../hooks/useSubmission';
import { toastStore } from '../../store/toastStore';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { QueryFallback } from '../common/QueryContent';
import { ModalFrame } from './ModalFrame';
import { ModalHeader } from './ModalHeader';
import { ScrollContent } from './ScrollContent';

interface EditorLayoutProps {
  title: string;
  isDirty: boolean;
  submission: Submission;
  onSave: () => void;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Cancel, a swipe down and Android's back button all ask before discarding changes. */
export function EditorLayout({
  title,
  isDirty,
  submission,
  onSave,
  scrollRef,
  children,
}: EditorLayoutProps): ReactElement {
  const navigation = useRootNavigation();
  const discardSheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const toasts = toastStore.useStoreApi();
  useFocusEffect(
    useCallback(() => {
      toasts.setState({ isSuspended: true });
      return () => toasts.setState({ isSuspended: false });
    }, [toasts]),
  );

  usePreventRemove(isDirty && submission.status !== 'saved', ({ data }) => {
    setBlockedAction(data.action);
    discardSheet.open();
  });

  function discardChanges(): void {
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ModalFrame>
      <ModalHeader title={title} action={<Button shape="pill" label="Save" onPress={onSave} />} />
      {submission.status === 'failed' && (
        <View className="px-gutter pb-2">
          <Notice
            tone="danger"
            icon="alert-circle"
            title="Couldn't save"
            message="Everything you entered is still here. Check that this device has free storage, then try again."
          />
        </View>
      )}
      <ScrollContent scrollRef={scrollRef}>{children}</ScrollContent>
      <ConfirmSheet
        controller={discardSheet}
        title="Discard changes?"
        message="What you entered here hasn't been saved."
        choices={[
          { label: 'Keep editing', variant: 'primary' },
          { label: 'Discard', variant: 'danger', onPress: discardChanges },
        ]}
      />
    </ModalFrame>
  );
}

/** An editor whose initial values are loading or have failed to load. */
export function EditorFallback({
  title,
  query,
}: {
  title: string;
  query: QueryState<unknown>;
}): ReactElement {
  return (
    <ModalFrame>
      <ModalHeader title={title} />
      <QueryFallback query={query} />
    </ModalFrame>
  );
}
