import { useState } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import type { TextInputProps } from './TextInput';

export interface FormInputProps<Values extends FieldValues, Output> extends TextInputProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The field that the return key moves to. */
  nextName?: FieldPathByValue<Values, string>;
  label: string;
}

interface FormInput {
  inputProps: TextInputProps;
  errorMessage: string | undefined;
  isFocused: boolean;
}

/** Binds a `TextInput` to a form field. */
export function useFormInput<Values extends FieldValues, Output>(
  props: FormInputProps<Values, Output>,
): FormInput {
  const { form, name, nextName, label, onChangeText, ...otherProps } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps: TextInputProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: props.multiline ? 'default' : 'done' };

  return {
    errorMessage: fieldState.error?.message,
    isFocused,
    inputProps: {
      ref: field.ref,
      'aria-label': label,
      value: field.value,
      onChangeText(text) {
        field.onChange(text);
        onChangeText?.(text);
      },
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
      ...returnKeyProps,
      ...otherProps,
    },
  };
}
