import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { joinTexts } from '../../domain/textFormat';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export interface MenuRowProps extends Omit<RowProps, 'trailing' | 'label'> {
  value?: string;
  /** Drawn before the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A row that opens another screen or a sheet. */
export function MenuRow({ value, accessory, ...props }: MenuRowProps): ReactElement {
  const isValueBelow = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <Row
      {...props}
      subtitle={joinTexts([props.subtitle, isValueBelow && value])}
      label={joinTexts([props.overline, props.title, props.subtitle, value], ', ')}
      trailing={
        <>
          {value && !isValueBelow ? (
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
