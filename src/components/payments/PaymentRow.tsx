import type { ReactElement } from 'react';

import { parseDateKey } from '../../domain/dateKey';
import { PAYMENT_KIND_LABELS } from '../../domain/paymentForm';
import type { Payment } from '../../domain/records';
import { joinTexts } from '../../domain/textFormat';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useFormatAmount } from '../../hooks/useSettings';
import { useFormatters } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';
import { IconCircle } from '../common/IconCircle';
import { Row } from '../common/Row';
import { TrailingAmount } from './TrailingAmount';

export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const navigation = useRootNavigation();
  const { formatShortDate } = useFormatters();
  const formatAmount = useFormatAmount();
  const title = PAYMENT_KIND_LABELS[payment.kind];
  const subtitle = joinTexts([
    formatShortDate(parseDateKey(payment.paidOn)),
    payment.method,
    payment.note,
  ]);
  const amountText = formatAmount(payment.amount);

  return (
    <Row
      isEmphasized
      title={title}
      subtitle={subtitle}
      label={`${title}, ${amountText}, ${subtitle}`}
      leading={<IconCircle name="arrow-down" color={colors.success} />}
      trailing={<TrailingAmount amountText={amountText} />}
      onPress={() =>
        navigation.navigate('PaymentEditor', {
          sessionId: payment.sessionId,
          paymentId: payment.id,
        })
      }
    />
  );
}
