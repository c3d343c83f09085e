import type { ReactElement } from 'react';

import { Avatar } from '../../components/clients/Avatar';
import { ContactActions } from '../../components/clients/ContactActions';
import { ContactFieldRow } from '../../components/clients/ContactFieldRow';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { MenuRow } from '../../components/common/MenuRow';
import { NotesSection } from '../../components/common/NotesSection';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PaymentRow } from '../../components/payments/PaymentRow';
import { PaymentSummaryCard } from '../../components/payments/PaymentSummaryCard';
import { ReminderList } from '../../components/reminders/ReminderList';
import { ExistingConflicts } from '../../components/schedule/ExistingConflicts';
import { SessionHeading } from '../../components/sessions/SessionHeading';
import { SessionMenu } from '../../components/sessions/SessionMenu';
import { formatPhone } from '../../domain/phoneNumber';
import { useDetailNavigation, useRootNavigation } from '../../hooks/useDetailNavigation';
import { useSessionDetail } from '../../hooks/useSessionQueries';
import { useFormatters, useLocale } from '../../store/environmentStore';

export function SessionDetailScreen({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { pushDetail } = useDetailNavigation();
  const { regionCode } = useLocale();
  const { formatTime } = useFormatters();
  const query = useSessionDetail(sessionId);
  if (!query.data || query.isError) return <RecordFallback query={query} recordName="session" />;
  const { session, client, notes, payments, isInDeviceCalendar } = query.data;
  const isCancelled = session.status === 'cancelled';

  function openEditor(mode: 'edit' | 'nextSlot'): void {
    navigation.navigate('SessionEditor', { source: { mode, sessionId } });
  }

  return (
    <>
      <DetailHeader>
        <Button shape="pill" variant="secondary" label="Edit" onPress={() => openEditor('edit')} />
        <SessionMenu session={session} paymentCount={payments.length} />
      </DetailHeader>
      <ScrollContent>
        <SessionHeading session={session} />
        {session.hasConflict && <ExistingConflicts session={session} />}
        <ContactActions client={client} location={session.location} />
        <RowGroup>
          {client ? (
            <MenuRow
              isEmphasized
              title={client.name}
              subtitle={
                client.phone ? formatPhone(client.phone, regionCode) : (client.email ?? 'Client')
              }
              leading={<Avatar name={client.name} />}
              onPress={() => pushDetail({ kind: 'client', id: client.id })}
            />
          ) : (
            <Row icon="cloud-download-outline" title={session.clientName} />
          )}
          {session.location?.trim() ? (
            <ContactFieldRow field="location" value={session.location} />
          ) : null}
        </RowGroup>
        <PaymentSummaryCard session={session} client={client} />
        {!isCancelled && (
          <RowGroup>
            <Row
              icon="play-skip-forward-outline"
              tone="accent"
              title="Book next slot"
              label="Book next slot"
              subtitle={`Same setup, from ${formatTime(session.end)}`}
              onPress={() => openEditor('nextSlot')}
            />
          </RowGroup>
        )}
        {payments.length > 0 && (
          <Section title="Payments">
            <RowGroup>
              {payments.map((payment) => (
                <PaymentRow key={payment.id} payment={payment} />
              ))}
            </RowGroup>
          </Section>
        )}
        <NotesSection notes={notes} />
        {session.status === 'scheduled' && session.reminders.length > 0 && (
          <Section title="Reminders">
            <ReminderList start={session.start} reminders={session.reminders} />
          </Section>
        )}
        {!isCancelled && isInDeviceCalendar && (
          <RowGroup>
            <Row
              icon="calendar-outline"
              title="Add to device calendar"
              trailing={<Text tone="textSecondary">On</Text>}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </>
  );
}
