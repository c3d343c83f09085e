import type { ReactElement, ReactNode } from 'react';

import { joinTexts } from '../../domain/textFormat';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

export interface MenuRowProps extends Omit<RowProps, 'trailing' | 'label'> {
  value?: string;
  /** Drawn before the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A row that opens another screen or a sheet. */
export function MenuRow({ value, accessory, ...props }: MenuRowProps): ReactElement {
  return (
    <Row
      {...props}
      label={joinTexts([props.overline, props.title, props.subtitle, value], ', ')}
      trailing={
        <>
          {value ? (
            <Text tone="textSecondary" className="max-w-[45%] text-right">
              {value}
            </Text>
          ) : null}
          {accessory}
          <Icon name="chevron-forward" size={18} tone="textMuted" />
        </>
      }
    />
  );
}
