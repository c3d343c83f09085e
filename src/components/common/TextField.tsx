import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { useFormInput, type FormInputProps } from './useFormInput';

export interface TextFieldProps<Values extends FieldValues, Output> extends FormInputProps<
  Values,
  Output
> {
  /** A unit, shown after the text. */
  suffix?: string;
  /** Shown below the field. */
  children?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  suffix,
  children,
  className = '',
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const { inputProps, errorMessage, isFocused } = useFormInput(props);
  const focusClass = isFocused ? 'border-accent' : 'border-border';

  return (
    <View className={`gap-1.5 ${className}`}>
      <Text aria-hidden variant="small" weight="semibold" tone="textSecondary" className="pt-1">
        {props.label}
      </Text>
      <View
        className={`flex-row items-center rounded-control border bg-surface ${errorMessage ? 'border-danger' : focusClass}`}
      >
        <TextInput
          className={`min-w-0 flex-1 p-3.5 ${props.multiline ? 'min-h-24' : 'min-h-12'}`}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="small" tone="textMuted" className="pr-3.5" maxFontSizeMultiplier={1.2}>
            {suffix}
          </Text>
        ) : null}
      </View>
      <FieldError message={errorMessage} />
      {children}
    </View>
  );
}

/** A whole-number field that shares its line with others. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      className="flex-1"
      inputMode="numeric"
      placeholder="0"
      selectTextOnFocus
      {...props}
    />
  );
}
