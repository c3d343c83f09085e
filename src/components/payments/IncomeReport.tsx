import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IncomeSummary } from '../../domain/income';
import { formatCount } from '../../domain/textFormat';
import { useRunAction } from '../../hooks/useRunAction';
import { useFormatAmount } from '../../hooks/useSettings';
import { shareYearIncome } from '../../services/paymentService';
import { useFormatters } from '../../store/environmentStore';
import { Button } from '../common/Button';
import { Card, RowGroup } from '../common/Card';
import { HeadlineFigure } from '../common/Figure';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { ScrollContent } from '../layout/ScrollContent';
import { IncomeChart } from './IncomeChart';
import { TrailingAmount } from './TrailingAmount';

export function IncomeReport({
  year,
  summary,
}: {
  year: number;
  summary: IncomeSummary;
}): ReactElement {
  const { formatMonth } = useFormatters();
  const formatAmount = useFormatAmount();
  const runAction = useRunAction();
  const { totalAmount, paymentCount, monthlyAmounts, typeIncomes } = summary;

  return (
    <ScrollContent>
      <Card>
        <HeadlineFigure
          label={`Received in ${year}`}
          value={formatAmount(totalAmount)}
          accessory={<Pill label={formatCount(paymentCount, 'payment')} />}
        />
        <IncomeChart year={year} monthlyAmounts={monthlyAmounts} />
      </Card>
      <Button
        variant="secondary"
        icon="share-outline"
        label={`Export ${year} as CSV`}
        onPress={() =>
          runAction(
            (services) => shareYearIncome(services, year),
            "Couldn't share the file. Try again.",
          )
        }
      />
      <Section title="By session type">
        <Card>
          {typeIncomes.map(({ typeId, typeName, typeColor, amount }) => (
            <View key={typeId} accessible className="gap-1.5 pb-1">
              <View className="flex-row items-center gap-3">
                <Text className="flex-1">{typeName}</Text>
                <TrailingAmount amountText={formatAmount(amount)} />
              </View>
              <ProgressBar fraction={amount / Math.max(totalAmount, 1)} color={typeColor} />
            </View>
          ))}
        </Card>
      </Section>
      <Section title="By month">
        <RowGroup>
          {monthlyAmounts.map(
            (amount, monthIndex) =>
              amount > 0 && (
                <Row
                  key={monthIndex}
                  title={formatMonth(new Date(year, monthIndex))}
                  trailing={<TrailingAmount amountText={formatAmount(amount)} />}
                />
              ),
          )}
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}
