import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RowGroup } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { TextField } from '../../components/common/TextField';
import { EditorFallback, EditorLayout } from '../../components/layout/EditorLayout';
import { DurationRow } from '../../components/sessions/DurationRow';
import { ColorPicker } from '../../components/settings/ColorPicker';
import { DeleteTypeButton } from '../../components/settings/DeleteTypeButton';
import type { SessionType } from '../../domain/records';
import { DEFAULT_DURATION_MINUTES } from '../../domain/session';
import { createSessionTypeFormSchema } from '../../domain/sessionTypeForm';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useSessionTypes } from '../../hooks/useSessionTypes';
import { useSubmission } from '../../hooks/useSubmission';
import type { RootScreenProps } from '../../navigation/routes';
import type { ServiceContext } from '../../services/serviceContext';
import { deleteSessionType, saveSessionType } from '../../services/sessionTypeService';
import { palette } from '../../theme/tokens';

function findUnusedColor(types: SessionType[]): string {
  const usedColors = types.map(({ colorHex }) => colorHex);
  return (palette.find(({ colorHex }) => !usedColors.includes(colorHex)) ?? palette[0]).colorHex;
}

interface SessionTypeFormProps {
  title: string;
  typeId: string | undefined;
  types: SessionType[];
}

function SessionTypeForm({ title, typeId, types }: SessionTypeFormProps): ReactElement {
  const navigation = useRootNavigation();
  const submission = useSubmission();
  const [original] = useState(types.find(({ id }) => id === typeId) ?? null);
  const otherTypes = types.filter(({ id }) => id !== typeId);
  const form = useForm({
    resolver: zodResolver(createSessionTypeFormSchema(otherTypes.map(({ name }) => name))),
    defaultValues: {
      name: original?.name ?? '',
      colorHex: original?.colorHex ?? findUnusedColor(types),
      defaultDurationMin: original?.defaultDurationMin ?? DEFAULT_DURATION_MINUTES,
    },
  });
  const [colorHex, defaultDurationMin] = useWatch({
    control: form.control,
    name: ['colorHex', 'defaultDurationMin'],
  });

  function submitChange(writeChange: (services: ServiceContext) => Promise<unknown>): void {
    void submission.submit(async (services) => {
      await writeChange(services);
      return navigation.goBack;
    });
  }

  return (
    <EditorLayout
      title={title}
      isDirty={form.formState.isDirty}
      submission={submission}
      onSave={form.handleSubmit((draft) =>
        submitChange((services) => saveSessionType(services, original, draft)),
      )}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Newborn, elopement, mini session…"
      />
      <Section title="Colour">
        <ColorPicker
          selectedColor={colorHex}
          onChange={(value) => form.setValue('colorHex', value, { shouldDirty: true })}
        />
      </Section>
      <RowGroup>
        <DurationRow
          title="Default duration"
          durationMin={defaultDurationMin}
          onChange={(value) => form.setValue('defaultDurationMin', value, { shouldDirty: true })}
        />
      </RowGroup>
      {original && (
        <DeleteTypeButton
          type={original}
          otherTypes={otherTypes}
          onDelete={(replacementTypeId) =>
            submitChange((services) => deleteSessionType(services, original.id, replacementTypeId))
          }
        />
      )}
    </EditorLayout>
  );
}

export function SessionTypeEditorScreen({
  route,
}: RootScreenProps<'SessionTypeEditor'>): ReactElement {
  const { typeId } = route.params;
  const title = typeId ? 'Edit type' : 'New type';
  const query = useSessionTypes();
  if (!query.data) return <EditorFallback title={title} query={query} />;
  return <SessionTypeForm title={title} typeId={typeId} types={query.data} />;
}
