import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CARD_CLASS =
  'my-8 max-h-[900px] max-w-dialog overflow-hidden rounded-sheet border border-divider';

/** The surface of a modal screen. On iOS the system's page sheet positions it instead. */
export function ModalFrame({ children }: { children: ReactNode }): ReactElement {
  const isWideLayout = useIsWideLayout();
  const insets = useSafeAreaInsets();
  if (Platform.OS === 'ios') return <View className="flex-1 bg-background">{children}</View>;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      className={`flex-1 items-center justify-center ${isWideLayout ? 'bg-backdrop' : 'bg-background'}`}
      style={{ paddingTop: insets.top }}
    >
      <View className={`w-full flex-1 bg-background ${isWideLayout ? CARD_CLASS : ''}`}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
