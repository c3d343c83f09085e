import type { ReactElement } from 'react';

import { calculatePaymentSummary } from '../../domain/paymentSummary';
import type { Amount, Timestamp } from '../../domain/records';
import type { SessionSummary } from '../../domain/session';
import { joinTexts } from '../../domain/textFormat';
import { useDetailNavigation, useIsSelectedInPane } from '../../hooks/useDetailNavigation';
import { useFormatAmount } from '../../hooks/useSettings';
import { useFormatters, useNow } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';
import { IconCircle } from '../common/IconCircle';
import { Pill, type PillProps } from '../common/Pill';
import { Row } from '../common/Row';
import { getPaymentBadge } from '../sessions/SessionBadges';
import { TrailingAmount, type TrailingAmountProps } from './TrailingAmount';

function describeBalance(
  session: SessionSummary,
  now: Timestamp,
  formatAmount: (amount: Amount) => string,
): { amount?: TrailingAmountProps; badge?: PillProps } {
  const { state, outstandingAmount, overpaidAmount } = calculatePaymentSummary(session);
  const totalText = formatAmount(session.totalPrice);
  if (session.status === 'cancelled' || state === 'noPrice')
    return { badge: getPaymentBadge(session, formatAmount) };
  if (outstandingAmount > 0) {
    const tone = session.end <= now ? 'danger' : undefined;
    return {
      amount: { amountText: formatAmount(outstandingAmount), caption: `of ${totalText}`, tone },
    };
  }
  const overpaidBadge = {
    label: `Overpaid by ${formatAmount(overpaidAmount)}`,
    color: colors.warning,
  };
  return {
    amount: { amountText: 'Paid', caption: totalText, tone: 'success' },
    badge: overpaidAmount > 0 ? overpaidBadge : undefined,
  };
}

export function SessionBalanceRow({ session }: { session: SessionSummary }): ReactElement {
  const { formatShortDate } = useFormatters();
  const { openDetail } = useDetailNavigation();
  const isSelected = useIsSelectedInPane(session.id);
  const { amount, badge } = describeBalance(session, useNow(), useFormatAmount());
  const subtitle = `${formatShortDate(session.start)} · ${session.displayTitle}`;

  return (
    <Row
      isEmphasized
      isSelected={isSelected}
      title={session.clientName}
      subtitle={subtitle}
      label={joinTexts(
        [
          session.clientName,
          subtitle,
          amount && `${amount.amountText} ${amount.caption}`,
          badge?.label,
        ],
        ', ',
      )}
      leading={
        <IconCircle
          name="camera"
          color={session.status === 'cancelled' ? colors.textMuted : session.typeColor}
        />
      }
      badge={badge && <Pill {...badge} />}
      trailing={amount && <TrailingAmount {...amount} />}
      onPress={() => openDetail({ kind: 'session', id: session.id })}
    />
  );
}
