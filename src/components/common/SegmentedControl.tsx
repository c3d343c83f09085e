import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices();
  return (
    <View role="tablist" className="flex-row rounded-control bg-surface">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            className="flex-1 p-1"
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(value);
            }}
          >
            <View
              className={`grow items-center justify-center rounded-[9px] ${isSelected ? 'bg-accent' : ''}`}
            >
              <Text
                variant="small"
                weight="semibold"
                tone={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
