import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface OptionRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ isChecked, ...props }: OptionRowProps): ReactElement {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={isChecked}
      trailing={isChecked && <Icon name="checkmark" size={22} tone="accent" />}
    />
  );
}
