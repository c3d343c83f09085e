import type { ReactElement } from 'react';

import { parseAmount } from '../../domain/amountParser';
import { calculatePaymentSummary } from '../../domain/paymentSummary';
import type { Amount } from '../../domain/records';
import type { SessionSummary } from '../../domain/session';
import { useFormatAmount } from '../../hooks/useSettings';
import { useLocale } from '../../store/environmentStore';
import { Text } from '../common/Text';

interface BalancePreviewProps {
  session: SessionSummary;
  /** The stored amount of the payment being edited; 0 for a new payment. */
  replacedAmount: Amount;
  amountText: string;
}

/** What the session's balance would be after saving the typed amount. */
export function BalancePreview({
  session,
  replacedAmount,
  amountText,
}: BalancePreviewProps): ReactElement | null {
  const formatAmount = useFormatAmount();
  const result = parseAmount(amountText, useLocale());
  if ('error' in result || session.totalPrice === 0 || session.status === 'cancelled') return null;

  const receivedAmount = session.receivedAmount - replacedAmount + result.amount;
  const { outstandingAmount, overpaidAmount } = calculatePaymentSummary({
    ...session,
    receivedAmount,
  });
  if (overpaidAmount > 0)
    return (
      <Text variant="small" tone="warning">
        Overpaid by {formatAmount(overpaidAmount)}
      </Text>
    );
  if (outstandingAmount === 0)
    return (
      <Text variant="small" tone="success">
        This settles the session.
      </Text>
    );
  return (
    <Text variant="small" tone="textSecondary">
      {formatAmount(outstandingAmount)} will still be owed.
    </Text>
  );
}
