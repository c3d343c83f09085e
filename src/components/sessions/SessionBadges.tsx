import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculatePaymentSummary, type PaymentState } from '../../domain/paymentSummary';
import type { Amount } from '../../domain/records';
import type { SessionSummary } from '../../domain/session';
import { joinTexts } from '../../domain/textFormat';
import { colors } from '../../theme/tokens';
import { Pill, type PillProps } from '../common/Pill';

const PAYMENT_BADGES: Record<PaymentState, PillProps> = {
  paid: { label: 'Paid', color: colors.success, icon: 'checkmark-circle' },
  depositPaid: { label: 'Deposit paid', color: colors.warning, icon: 'contrast' },
  unpaid: { label: 'Unpaid', icon: 'ellipse-outline' },
  noPrice: { label: 'No price set', icon: 'pricetag-outline' },
};

export const CONFLICT_BADGE: PillProps = { label: 'Clash', color: colors.danger, icon: 'warning' };

export const COMPLETED_BADGE: PillProps = { label: 'Completed', color: colors.success };

export function getTypeBadge({ typeName, typeColor }: SessionSummary): PillProps {
  return { label: typeName, color: typeColor };
}

export function getPaymentBadge(
  session: SessionSummary,
  formatAmount: (amount: Amount) => string,
): PillProps {
  if (session.status !== 'cancelled') {
    return { ...PAYMENT_BADGES[calculatePaymentSummary(session).state], isOutlined: true };
  }
  const keptText = session.receivedAmount > 0 && `${formatAmount(session.receivedAmount)} kept`;
  return {
    label: joinTexts(['Cancelled', keptText]),
    icon: 'close-circle-outline',
    isOutlined: true,
  };
}

export function SessionBadges({ badges }: { badges: PillProps[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {badges.map((badge, index) => (
        <Pill key={index} {...badge} />
      ))}
    </View>
  );
}
