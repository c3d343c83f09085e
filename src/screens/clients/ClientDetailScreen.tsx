import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/clients/Avatar';
import { ClientMenu } from '../../components/clients/ClientMenu';
import { ClientSessions } from '../../components/clients/ClientSessions';
import { ContactActions } from '../../components/clients/ContactActions';
import { ContactFieldRow } from '../../components/clients/ContactFieldRow';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { NotesSection } from '../../components/common/NotesSection';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useClient, useClientSessions } from '../../hooks/useClientQueries';
import { useRootNavigation } from '../../hooks/useDetailNavigation';

const CONTACT_FIELDS = ['phone', 'email', 'location'] as const;

type ContactValues = Partial<Record<(typeof CONTACT_FIELDS)[number], string | null>>;

function renderContactRows(contact: ContactValues | null): ReactElement[] {
  return CONTACT_FIELDS.flatMap((field) => {
    const value = contact?.[field]?.trim();
    return value ? <ContactFieldRow key={field} field={field} value={value} /> : [];
  });
}

export function ClientDetailScreen({ clientId }: { clientId: string }): ReactElement {
  const navigation = useRootNavigation();
  const clientQuery = useClient(clientId);
  const sessionsQuery = useClientSessions(clientId);
  if (!clientQuery.data || clientQuery.isError)
    return <RecordFallback query={clientQuery} recordName="client" />;
  if (!sessionsQuery.data || sessionsQuery.isError)
    return <RecordFallback query={sessionsQuery} recordName="client" />;

  const client = clientQuery.data;
  const secondaryName = client.secondaryContact?.name;
  const contactRows = renderContactRows(client);
  const secondaryRows = renderContactRows(client.secondaryContact);

  return (
    <>
      <DetailHeader>
        <Button
          shape="pill"
          variant="secondary"
          label="Edit"
          onPress={() => navigation.navigate('ClientEditor', { clientId })}
        />
        <ClientMenu client={client} sessionCount={sessionsQuery.data.length} />
      </DetailHeader>
      <ScrollContent>
        <View className="items-center pb-1">
          <Avatar isLarge name={client.name} />
          <Text role="heading" variant="title" className="mt-2.5 max-w-full text-center">
            {client.name}
          </Text>
          {secondaryName ? (
            <Text variant="small" tone="textSecondary" className="mt-0.5 max-w-full text-center">
              with {secondaryName}
            </Text>
          ) : null}
        </View>
        <ContactActions client={client} location={client.location} hasEmailAction />
        {contactRows.length > 0 && <RowGroup>{contactRows}</RowGroup>}
        {secondaryRows.length > 0 && (
          <Section title={secondaryName ?? 'Second contact'}>
            <RowGroup>{secondaryRows}</RowGroup>
          </Section>
        )}
        <ClientSessions clientId={clientId} sessions={sessionsQuery.data} />
        <NotesSection notes={client.notes} />
      </ScrollContent>
    </>
  );
}
