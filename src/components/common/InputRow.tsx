import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { useFormInput, type FormInputProps } from './useFormInput';

interface InputRowProps<Values extends FieldValues, Output> extends FormInputProps<Values, Output> {
  icon?: IconName;
}

/** A text field drawn as a row of a `RowGroup`. The input extends under its label. */
export function InputRow<Values extends FieldValues, Output>({
  icon,
  ...props
}: InputRowProps<Values, Output>): ReactElement {
  const { inputProps, errorMessage, isFocused } = useFormInput(props);
  return (
    <View className="flex-row items-center gap-3 px-4">
      {icon && <Icon name={icon} />}
      <View className={`flex-1 pt-2.5 ${errorMessage ? 'pb-2.5' : ''}`}>
        <Text aria-hidden variant="caption" tone={isFocused ? 'accent' : 'textMuted'}>
          {props.label}
        </Text>
        <TextInput className="relative -mt-4 min-h-touch px-0 pb-2.5 pt-[18px]" {...inputProps} />
        <FieldError message={errorMessage} />
      </View>
    </View>
  );
}
