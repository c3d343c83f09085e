import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme/tokens';

interface SlideInProps {
  offsetX?: number;
  offsetY?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Moves its children into place on mount. Reanimated skips the motion under Reduce Motion. */
export function SlideIn({ offsetX = 0, offsetY = 0, style, children }: SlideInProps): ReactElement {
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    remainingFraction.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [remainingFraction]);

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * remainingFraction.get() },
      { translateY: offsetY * remainingFraction.get() },
    ],
  }));

  return <Animated.View style={[style, position]}>{children}</Animated.View>;
}
