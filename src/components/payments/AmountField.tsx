import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useSetting } from '../../hooks/useSettings';
import { TextField, type TextFieldProps } from '../common/TextField';

export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      suffix={useSetting('currency')}
      selectTextOnFocus
      {...props}
    />
  );
}
