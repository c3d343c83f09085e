import type { ReactElement } from 'react';

import { useFormatAmount } from '../../hooks/useSettings';
import type { PaymentTotals } from '../../services/paymentService';
import { useFormatters, useNow } from '../../store/environmentStore';
import { Card } from '../common/Card';
import { Figure, FigureRow, HeadlineFigure } from '../common/Figure';

export function PaymentTotalsCard({
  outstandingAmount,
  pastOutstandingAmount,
  receivedThisMonth,
}: PaymentTotals): ReactElement {
  const now = useNow();
  const { formatMonth } = useFormatters();
  const formatAmount = useFormatAmount();
  return (
    <Card>
      <HeadlineFigure
        label="Total outstanding"
        value={formatAmount(outstandingAmount)}
        tone="accent"
      />
      <FigureRow>
        <Figure
          label="From past sessions"
          value={formatAmount(pastOutstandingAmount)}
          tone={pastOutstandingAmount > 0 ? 'danger' : undefined}
        />
        <Figure
          label={`Received in ${formatMonth(now)}`}
          value={formatAmount(receivedThisMonth)}
          tone={receivedThisMonth > 0 ? 'success' : undefined}
        />
      </FigureRow>
    </Card>
  );
}
