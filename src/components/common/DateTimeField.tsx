import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesProvider';
import { useFormatters, useLocale } from '../../store/environmentStore';
import { Text } from './Text';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** Receives `value` with its local date or its local time replaced, according to `mode`. */
  onChange: (value: Date) => void;
}

export function DateTimeField({ mode, label, value, onChange }: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const locale = useLocale();
  const { formatMediumDate, formatTime } = useFormatters();
  const valueText = mode === 'date' ? formatMediumDate(value) : formatTime(value);

  function applySelection(selection: Date): void {
    const date = {
      year: selection.getFullYear(),
      month: selection.getMonth(),
      date: selection.getDate(),
    };
    const time = {
      hours: selection.getHours(),
      minutes: selection.getMinutes(),
      seconds: 0,
      milliseconds: 0,
    };
    onChange(set(value, mode === 'date' ? date : time));
  }

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      locale={locale}
      accessibilityLabel={label}
      valueText={valueText}
      onChange={applySelection}
    >
      <View className="my-1 rounded-[10px] bg-surfaceRaised px-3 py-[7px]">
        <Text weight="medium">{valueText}</Text>
      </View>
    </DateTimePicker>
  );
}
