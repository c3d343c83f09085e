import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, colors } from '../../theme/tokens';
import { Row, type RowProps } from './Row';

const THUMB_OFFSET = 20;
const THUMB_STYLE = {
  width: 27,
  height: 27,
  borderRadius: 14,
  backgroundColor: colors.textPrimary,
};

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size target. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <Row
      {...props}
      role="switch"
      label={props.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View className={`w-[51px] rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-border'}`}>
          <Animated.View style={[THUMB_STYLE, thumbPosition]} />
        </View>
      }
    />
  );
}
