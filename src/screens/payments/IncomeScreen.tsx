import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { Text } from '../../components/common/Text';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { IncomeReport } from '../../components/payments/IncomeReport';
import { summarizeIncome } from '../../domain/income';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadYearIncome } from '../../services/paymentService';
import { useNow } from '../../store/environmentStore';

export function IncomeScreen(): ReactElement {
  const [year, setYear] = useState(new Date(useNow()).getFullYear());
  const query = useServiceQuery(
    ['income', year],
    async (services) => ({ year, summary: summarizeIncome(await loadYearIncome(services, year)) }),
    { keepsPreviousData: true },
  );

  return (
    <>
      <DetailHeader title="Income">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous year"
          onPress={() => setYear(year - 1)}
        />
        <Text weight="semibold" tone="accent" className="-mx-3" maxFontSizeMultiplier={1.2}>
          {year}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next year"
          onPress={() => setYear(year + 1)}
        />
      </DetailHeader>
      <QueryContent query={query}>
        {(report) =>
          report.summary.paymentCount > 0 ? (
            <IncomeReport {...report} />
          ) : (
            <EmptyState
              icon="bar-chart-outline"
              title={`No payments in ${report.year}`}
              message="Record a payment on a session, or choose another year."
            />
          )
        }
      </QueryContent>
    </>
  );
}
