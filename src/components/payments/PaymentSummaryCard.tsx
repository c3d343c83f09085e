import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculatePaymentSummary } from '../../domain/paymentSummary';
import type { Client } from '../../domain/records';
import type { SessionSummary } from '../../domain/session';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useFormatAmount } from '../../hooks/useSettings';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Figure, FigureRow, HeadlineFigure } from '../common/Figure';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { getPaymentBadge } from '../sessions/SessionBadges';
import { RequestBalanceButton } from './RequestBalanceButton';

interface PaymentSummaryCardProps {
  session: SessionSummary;
  client: Client | null;
}

export function PaymentSummaryCard({ session, client }: PaymentSummaryCardProps): ReactElement {
  const navigation = useRootNavigation();
  const formatAmount = useFormatAmount();
  const { totalPrice, depositAmount, receivedAmount } = session;
  const { outstandingAmount, overpaidAmount } = calculatePaymentSummary(session);
  const outstandingText = formatAmount(outstandingAmount);

  return (
    <Card>
      <HeadlineFigure
        label="Outstanding"
        value={outstandingText}
        accessory={<Pill {...getPaymentBadge(session, formatAmount)} />}
      />
      {totalPrice > 0 && (
        <ProgressBar fraction={receivedAmount / totalPrice} color={colors.success} />
      )}
      <FigureRow>
        <Figure label="Total" value={formatAmount(totalPrice)} />
        <Figure label="Deposit" value={formatAmount(depositAmount)} />
        <Figure
          label="Received"
          value={formatAmount(receivedAmount)}
          tone={receivedAmount > 0 ? 'success' : undefined}
        />
      </FigureRow>
      {overpaidAmount > 0 && (
        <Notice icon="information-circle" title={`Overpaid by ${formatAmount(overpaidAmount)}`} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Record payment"
          variant={outstandingAmount > 0 ? 'primary' : 'secondary'}
          shape="compact"
          className="grow"
          onPress={() => navigation.navigate('PaymentEditor', { sessionId: session.id })}
        />
        {totalPrice === 0 && (
          <Button
            label="Set a price"
            variant="secondary"
            shape="compact"
            className="grow"
            onPress={() =>
              navigation.push('SessionEditor', { source: { mode: 'edit', sessionId: session.id } })
            }
          />
        )}
        {outstandingAmount > 0 && (
          <RequestBalanceButton session={session} client={client} amountText={outstandingText} />
        )}
      </View>
    </Card>
  );
}
