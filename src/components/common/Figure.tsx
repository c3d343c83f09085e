import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/tokens';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  tone?: ColorName;
}

export function Figure({ label, value, tone }: FigureProps): ReactElement {
  return (
    <View accessible className="max-w-full grow">
      <Text variant="caption" tone="textMuted">
        {label}
      </Text>
      <Text weight="semibold" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

/** Wraps when its figures do not fit on one line. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-4 gap-y-2">{children}</View>;
}

interface HeadlineFigureProps extends FigureProps {
  /** Drawn opposite the label. */
  accessory?: ReactNode;
}

/** The main amount of a card. */
export function HeadlineFigure({
  label,
  value,
  tone,
  accessory,
}: HeadlineFigureProps): ReactElement {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" tone="textSecondary">
          {label}
        </Text>
        {accessory}
      </View>
      <Text variant="display" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}
