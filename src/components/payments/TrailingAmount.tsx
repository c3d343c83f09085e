import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/tokens';
import { Text } from '../common/Text';

export interface TrailingAmountProps {
  amountText: string;
  caption?: string;
  tone?: ColorName;
  isSmall?: boolean;
}

/** The amount at the trailing edge of a row. */
export function TrailingAmount({
  amountText,
  caption,
  tone,
  isSmall,
}: TrailingAmountProps): ReactElement {
  return (
    <View className="items-end">
      <Text
        variant={isSmall ? 'small' : 'body'}
        weight="semibold"
        tone={tone}
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {amountText}
      </Text>
      {caption ? (
        <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
