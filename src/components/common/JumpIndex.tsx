import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useServices } from '../../context/ServicesProvider';
import { Text } from './Text';

const TITLE_HEIGHT = 16;

const styles = StyleSheet.create({
  track: { pointerEvents: 'box-none' },
  // Makes `locationY` relative to the control and not to the touched letter.
  control: { pointerEvents: 'box-only' },
});

interface JumpIndexProps {
  titles: string[];
  onSelect: (title: string) => void;
}

/** One adjustable control along a list's edge: touch or drag to jump to a section. */
export function JumpIndex({ titles, onSelect }: JumpIndexProps): ReactElement {
  const { haptics } = useServices();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // When the titles do not all fit, every nth is drawn; a drag still reaches all of them.
  const step = Math.max(Math.ceil((titles.length * TITLE_HEIGHT) / availableHeight), 1);
  const visibleTitles = titles.filter((_, index) => index % step === 0);

  function selectIndex(index: number): void {
    const title = titles[index];
    if (title === undefined) return;
    haptics.playFeedback('selection');
    setSelectedIndex(index);
    onSelect(title);
  }

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    return Math.floor(
      (nativeEvent.locationY / (visibleTitles.length * TITLE_HEIGHT)) * titles.length,
    );
  }

  return (
    <View
      style={styles.track}
      className="absolute bottom-2 right-0 top-2 justify-center"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height || Infinity)}
    >
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        aria-valuenow={selectedIndex}
        aria-valuemin={0}
        aria-valuemax={titles.length - 1}
        aria-valuetext={titles[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.control}
        className="w-touch items-end"
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => selectIndex(getTouchedIndex(event))}
        onResponderMove={(event) => {
          if (getTouchedIndex(event) !== selectedIndex) selectIndex(getTouchedIndex(event));
        }}
      >
        {visibleTitles.map((title) => (
          <Text
            key={title}
            variant="caption"
            weight="semibold"
            tone="accent"
            allowFontScaling={false}
            selectable={false}
            className="w-7 text-center"
          >
            {title}
          </Text>
        ))}
      </View>
    </View>
  );
}
