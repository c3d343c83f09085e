import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent, QueryFallback } from '../../components/common/QueryContent';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabHeader } from '../../components/layout/TabHeader';
import { PaymentTotalsCard } from '../../components/payments/PaymentTotalsCard';
import { SessionBalanceRow } from '../../components/payments/SessionBalanceRow';
import type { PaymentFilter, SessionListName, SessionSummary } from '../../domain/session';
import { getMonthSectionTitle } from '../../domain/sessionSections';
import { useBookSession } from '../../hooks/useBookSession';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionList } from '../../hooks/useSessionQueries';
import { loadPaymentTotals } from '../../services/paymentService';
import { useFormatters, useNow } from '../../store/environmentStore';

const FILTER_OPTIONS = [
  { value: 'outstanding', label: 'Outstanding' },
  { value: 'paid', label: 'Paid' },
  { value: 'all', label: 'All' },
] as const;

function EmptyPaymentList({ listName }: { listName: SessionListName }): ReactElement {
  const bookSession = useBookSession();
  if (listName === 'outstanding') {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nothing outstanding"
        message="Nobody owes you anything. New balances will appear here."
      />
    );
  }
  if (listName === 'paid') {
    return (
      <EmptyState
        icon="wallet-outline"
        title="Nothing paid in full yet"
        message="Open a session and record its balance to see it here."
      />
    );
  }
  return (
    <EmptyState
      icon="wallet-outline"
      title="No sessions to track"
      message="Book a session to follow its deposit and balance."
      action={{ label: 'Book session', onPress: bookSession }}
    />
  );
}

export function PaymentsScreen(): ReactElement {
  const now = useNow();
  const formatters = useFormatters();
  const { openDetail } = useDetailNavigation();
  const [filter, setFilter] = useState<PaymentFilter>('outstanding');
  const totals = useServiceQuery(['paymentTotals'], loadPaymentTotals, {
    dependencies: ['session', 'payment', 'clock'],
  });
  const list = useSessionList(filter, []);

  function getSectionTitle({ start, end }: SessionSummary): string {
    if (list.data?.listName !== 'outstanding') return getMonthSectionTitle(start, now, formatters);
    return end <= now ? 'Past sessions' : 'Coming up';
  }

  function renderList(listName: SessionListName, sessions: SessionSummary[]): ReactElement {
    if (!totals.data || totals.isError) return <QueryFallback query={totals} />;
    const header = (
      <View className="gap-3 pt-1">
        <PaymentTotalsCard {...totals.data} />
        <SegmentedControl options={FILTER_OPTIONS} selectedValue={filter} onChange={setFilter} />
      </View>
    );
    return sessions.length === 0 ? (
      <>
        <View className="px-gutter">{header}</View>
        <EmptyPaymentList listName={listName} />
      </>
    ) : (
      <GroupedList
        header={header}
        items={sessions}
        getSectionTitle={getSectionTitle}
        renderRow={(session) => <SessionBalanceRow session={session} />}
        onEndReached={list.loadNextPage}
      />
    );
  }

  return (
    <>
      <TabHeader
        title="Payments"
        action={
          <IconButton
            icon="bar-chart-outline"
            label="Income"
            onPress={() => openDetail({ kind: 'income' })}
          />
        }
      />
      <QueryContent query={list}>
        {({ listName, sessions }) => renderList(listName, sessions)}
      </QueryContent>
    </>
  );
}
