import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { SheetController } from '../../hooks/useSheet';
import { layout } from '../../theme/tokens';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const WIDE_SHEET_WIDTH = 440;
const DISMISS_DISTANCE = 24;

interface SheetProps {
  controller: SheetController;
  title: string;
  message?: string;
  /** Drawn before the title, which it makes larger. */
  leading?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Runs when the sheet was closed without a choice. */
  onCancel?: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred card in a wide window. */
export function Sheet({
  controller,
  title,
  message,
  leading,
  footer,
  onCancel,
  children,
}: SheetProps): ReactElement {
  const { isOpen, handleDismissed } = controller;
  const isWideLayout = useIsWideLayout();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const cancelSheet = (): void => controller.close(onCancel);
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DISMISS_DISTANCE)
    .onStart(cancelSheet);

  // Android has no `onDismiss`, and needs no wait.
  useEffect(() => {
    if (!isOpen && Platform.OS === 'android') handleDismissed();
  }, [isOpen, handleDismissed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={cancelSheet}
      onDismiss={handleDismissed}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          className={`flex-1 items-center ${isWideLayout ? 'justify-center' : 'justify-end'}`}
          onAccessibilityEscape={cancelSheet}
        >
          <Pressable
            role="button"
            aria-label="Close"
            className="absolute inset-0 bg-backdrop"
            onPress={cancelSheet}
          />
          <SlideIn
            offsetY={48}
            style={{
              flexShrink: 1,
              width: isWideLayout ? WIDE_SHEET_WIDTH : '100%',
              marginTop: insets.top + layout.minTouchTarget,
            }}
          >
            <View
              className={`shrink bg-surface ${isWideLayout ? 'mb-touch rounded-sheet' : 'rounded-t-sheet'}`}
              style={{ paddingBottom: Math.max(isWideLayout ? 0 : insets.bottom, layout.gutter) }}
            >
              <GestureDetector gesture={swipeDown}>
                <View collapsable={false} className="px-gutter pb-4 pt-2">
                  <View
                    className={`h-1 w-10 self-center rounded-full ${isWideLayout ? 'mb-2' : 'mb-4 bg-border'}`}
                  />
                  <View className="flex-row items-center gap-3">
                    {leading}
                    <View className="flex-1 gap-0.5">
                      <Text
                        role="heading"
                        variant={leading ? 'title' : 'heading'}
                        numberOfLines={3}
                      >
                        {title}
                      </Text>
                      {message ? (
                        <Text variant="small" tone="textSecondary">
                          {message}
                        </Text>
                      ) : null}
                    </View>
                  </View>
                </View>
              </GestureDetector>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-gutter"
              >
                {children}
              </ScrollView>
              {footer ? <View className="px-gutter pt-4">{footer}</View> : null}
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
