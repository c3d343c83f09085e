import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { toastStore, type Toast } from '../../store/toastStore';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 10_000;
const TAB_BAR_CLEARANCE = 72;

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: 440 },
});

function ToastCard({ id, message, tone = 'success', onUndo }: Toast): ReactElement {
  const dismissToast = toastStore.useSelector((state) => state.dismissToast);
  const durationMs = onUndo || tone === 'warning' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs, dismissToast]);

  return (
    <SlideIn offsetY={16} style={styles.toast}>
      <View
        role="alert"
        className="flex-row items-center rounded-card border border-border bg-surfaceRaised pl-4 pr-1"
      >
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
        <Text variant="small" weight="medium" numberOfLines={4} className="mx-3 my-3.5 flex-1">
          {message}
        </Text>
        {onUndo && (
          <TextButton
            label="Undo"
            onPress={() => {
              dismissToast(id);
              onUndo();
            }}
          />
        )}
        <IconButton variant="plain" icon="close" label="Dismiss" onPress={() => dismissToast(id)} />
      </View>
    </SlideIn>
  );
}

export function ToastHost(): ReactElement | null {
  const toasts = toastStore.useSelector((state) => state.toasts);
  const isSuspended = toastStore.useSelector((state) => state.isSuspended);
  const insets = useSafeAreaInsets();
  const newestToast = toasts.at(-1);
  if (!newestToast || isSuspended) return null;

  const stack = (
    <View style={[styles.host, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
  if (Platform.OS !== 'ios') return stack;
  // A page sheet covers the root view. An overlay covers whatever was presented before it mounted.
  return (
    <FullWindowOverlay key={newestToast.id} unstable_accessibilityContainerViewIsModal={false}>
      {stack}
    </FullWindowOverlay>
  );
}
