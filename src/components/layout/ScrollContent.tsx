import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../theme/tokens';

interface ScrollContentProps {
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A centred column that scrolls clear of the home indicator and, on iOS, of the keyboard. */
export function ScrollContent({ scrollRef, children }: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={scrollRef}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    >
      <View
        className="w-full max-w-content gap-3 self-center px-gutter pt-1"
        style={{ paddingBottom: bottom + layout.gutter }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
