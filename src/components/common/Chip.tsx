import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '../../context/ServicesProvider';
import { joinTexts } from '../../domain/textFormat';
import { applyOpacity, colors } from '../../theme/tokens';
import type { Action } from './Button';
import { ColorDot } from './ColorDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isChecked?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  /** Adds a dot, and replaces the accent colour of the checked state. */
  color?: string;
  count?: number;
  /** Reduces the minimum padding, so that more chips share a line of a `ChipGroup`. */
  isNarrow?: boolean;
}

export function Chip({
  label,
  onPress,
  isChecked,
  role = 'radio',
  color,
  count,
  isNarrow,
}: ChipProps): ReactElement {
  const { haptics } = useServices();
  const checkedColor = color ?? colors.accent;
  // The translucent fill shows on both the background and a sheet.
  const style = isChecked
    ? { borderColor: checkedColor, backgroundColor: applyOpacity(checkedColor) }
    : { borderColor: 'transparent', backgroundColor: applyOpacity(colors.textPrimary, 0.06) };

  return (
    <Touchable
      role={role}
      label={joinTexts([label, count?.toString()], ', ')}
      aria-checked={isChecked}
      className="max-w-full grow justify-center py-0.5"
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
    >
      <View
        className={`flex-row items-center justify-center rounded-full border py-1.5 ${isNarrow ? 'gap-1 px-1' : 'gap-1.5 px-2.5'}`}
        style={style}
      >
        {color ? <ColorDot color={color} /> : null}
        <Text
          variant="small"
          weight="medium"
          color={isChecked ? checkedColor : undefined}
          className="shrink"
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" tone="textSecondary">
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Chips that wrap, and stretch to fill each line. */
export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {children}
    </View>
  );
}

/** One line of chips that scrolls sideways through the parent's gutter. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
