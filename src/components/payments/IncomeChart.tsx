import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Amount } from '../../domain/records';
import { useFormatAmount } from '../../hooks/useSettings';
import { useFormatters } from '../../store/environmentStore';
import { Text } from '../common/Text';

const CHART_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;

/** Hidden from screen readers: the list below it gives every month's amount. */
export function IncomeChart({
  year,
  monthlyAmounts,
}: {
  year: number;
  monthlyAmounts: Amount[];
}): ReactElement {
  const { formatMonthInitial } = useFormatters();
  const formatAmount = useFormatAmount();
  const maximumAmount = Math.max(...monthlyAmounts, 1);

  return (
    <View aria-hidden>
      <Text variant="caption" tone="textMuted" className="pb-1 text-right">
        {formatAmount(maximumAmount)}
      </Text>
      <View className="flex-row border-t border-divider">
        {monthlyAmounts.map((amount, monthIndex) => (
          <View key={monthIndex} className="flex-1 items-center gap-1.5">
            <View className="w-2/3 justify-end" style={{ height: CHART_HEIGHT }}>
              <View
                className={`rounded-[5px] ${amount > 0 ? 'bg-accent' : 'bg-border'}`}
                style={{
                  height: Math.max((amount / maximumAmount) * CHART_HEIGHT, MIN_BAR_HEIGHT),
                }}
              />
            </View>
            <Text variant="caption" tone="textMuted" allowFontScaling={false}>
              {formatMonthInitial(new Date(year, monthIndex))}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
