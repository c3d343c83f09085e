import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';

import { colors } from '../../theme/tokens';
import type { DateTimePickerProps } from '../dateTimePicker';

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, locale, accessibilityLabel, valueText, children, onChange } = props;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        mode={mode}
        value={value}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      className="active:opacity-60"
      onPress={openDialog}
    >
      {children}
    </Pressable>
  );
}
