import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { joinTexts } from '../../domain/textFormat';
import { applyOpacity, colors, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'flex-row items-center gap-3 px-4';
export const SELECTED_ROW_STYLE = { backgroundColor: applyOpacity(colors.accent, 0.1) };

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onLongPress'> {
  title: string;
  /** Small text above the title, such as a field's name. */
  overline?: string;
  subtitle?: string;
  /** Defaults to the row's three texts. */
  label?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Drawn below the texts. */
  badge?: ReactNode;
  tone?: ColorName;
  /** Sets the title in semibold and limits it to two lines, for the name of a record. */
  isEmphasized?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A row of a `RowGroup` or a `GroupedList`. It is a control when it has `onPress`. */
export function Row(props: RowProps): ReactElement {
  const {
    title,
    overline,
    subtitle,
    label,
    icon,
    leading,
    trailing,
    badge,
    tone,
    isEmphasized,
    isSelected,
    onPress,
    ...controlProps
  } = props;
  const hasSecondLine = Boolean(overline || subtitle);

  const content = (
    <>
      {icon && <Icon name={icon} tone={overline ? undefined : tone} />}
      {leading}
      <View className={`flex-1 ${hasSecondLine ? 'py-2.5' : 'py-[15px]'}`}>
        {overline ? (
          <Text variant="caption" tone="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text
          tone={tone}
          weight={isEmphasized ? 'semibold' : 'regular'}
          numberOfLines={isEmphasized ? 2 : undefined}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="textSecondary" numberOfLines={isEmphasized ? 2 : undefined}>
            {subtitle}
          </Text>
        ) : null}
        {badge ? <View className="mt-1.5 flex-row">{badge}</View> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable
      label={label ?? joinTexts([overline, title, subtitle], ', ')}
      className={ROW_CLASS}
      style={isSelected ? SELECTED_ROW_STYLE : undefined}
      onPress={onPress}
      {...controlProps}
    >
      {content}
    </Touchable>
  );
}
