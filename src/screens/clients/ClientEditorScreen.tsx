import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ClientFormFields } from '../../components/clients/ClientFormFields';
import { EditorFallback, EditorLayout } from '../../components/layout/EditorLayout';
import {
  clientFormSchema,
  toClientFormValues,
  type ClientFormValues,
} from '../../domain/clientForm';
import type { Client, ClientFields } from '../../domain/records';
import { useChooseClient } from '../../hooks/useChooseClient';
import { useClientSnapshot } from '../../hooks/useClientQueries';
import { useSubmission } from '../../hooks/useSubmission';
import type { RootScreenProps } from '../../navigation/routes';
import { saveClient } from '../../services/clientService';

interface ClientEditorFormProps {
  title: string;
  original: Client | null;
  prefill: Partial<ClientFields>;
  isBooking: boolean;
}

function ClientEditorForm({
  title,
  original,
  prefill,
  isBooking,
}: ClientEditorFormProps): ReactElement {
  const submission = useSubmission();
  const chooseClient = useChooseClient(isBooking);
  const form = useForm<ClientFormValues, unknown, ClientFields>({
    resolver: zodResolver(clientFormSchema),
    defaultValues: toClientFormValues(original ?? prefill),
  });

  const submitForm = form.handleSubmit((fields) =>
    submission.submit(async (services) => {
      const { id } = await saveClient(services, original, fields);
      return () => chooseClient(id);
    }),
  );

  return (
    <EditorLayout
      title={title}
      isDirty={form.formState.isDirty}
      submission={submission}
      onSave={submitForm}
    >
      <ClientFormFields
        form={form}
        duplicateCheck={{
          control: form.control,
          excludedClientId: original?.id,
          actionLabel: isBooking ? 'Use' : 'Open',
          onSelect: chooseClient,
        }}
      />
    </EditorLayout>
  );
}

export function ClientEditorScreen({ route }: RootScreenProps<'ClientEditor'>): ReactElement {
  const { clientId, prefill = {}, isBooking = false } = route.params;
  const title = clientId ? 'Edit client' : 'New client';
  const query = useClientSnapshot(clientId);
  if (clientId && query.data === undefined) return <EditorFallback title={title} query={query} />;
  return (
    <ClientEditorForm
      title={title}
      original={query.data ?? null}
      prefill={prefill}
      isBooking={isBooking}
    />
  );
}
