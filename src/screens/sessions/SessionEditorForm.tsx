import { useRef, useState, type ReactElement } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { RowGroup } from '../../components/common/Card';
import { Chip, ChipGroup } from '../../components/common/Chip';
import { DateTimeField } from '../../components/common/DateTimeField';
import { FieldError } from '../../components/common/FieldError';
import { InputRow } from '../../components/common/InputRow';
import { Notice } from '../../components/common/Notice';
import { PickerRow } from '../../components/common/PickerRow';
import { Section } from '../../components/common/Section';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ConflictSheet } from '../../components/schedule/ConflictSheet';
import { ScheduleCheckResult } from '../../components/schedule/ScheduleCheckResult';
import { ClientPickerRow } from '../../components/sessions/ClientPickerRow';
import { DurationRow } from '../../components/sessions/DurationRow';
import { OptionalSessionFields } from '../../components/sessions/OptionalSessionFields';
import { endsOnLaterDay } from '../../domain/dateKey';
import type { Timestamp } from '../../domain/records';
import type { SessionFormValues } from '../../domain/sessionForm';
import { joinTexts } from '../../domain/textFormat';
import { createInterval } from '../../domain/timeInterval';
import { DIRTY, useSessionForm } from '../../hooks/useSessionForm';
import { useSessionSave } from '../../hooks/useSessionSave';
import { useSessionTypes } from '../../hooks/useSessionTypes';
import type { LoadedSessionDraft, SessionDraftSource } from '../../services/sessionDraftService';
import { useFormatters, useNow } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';

const TEXT_FIELD_NAMES = ['title', 'location', 'totalPrice', 'depositAmount', 'notes'] as const;

interface SessionEditorFormProps {
  title: string;
  mode: SessionDraftSource['mode'];
  loadedDraft: LoadedSessionDraft;
  pickedClientId: string | undefined;
}

export function SessionEditorForm({
  title,
  mode,
  loadedDraft,
  pickedClientId,
}: SessionEditorFormProps): ReactElement {
  const { draft, original } = loadedDraft;
  const now = useNow();
  const { formatTime } = useFormatters();
  const { data: types = [] } = useSessionTypes(draft.typeId);
  const { form, client, selectType, setDuration, detachLocation } = useSessionForm(
    draft,
    mode,
    pickedClientId,
  );
  const { submission, conflictSheet, conflicts, saveDraft } = useSessionSave(
    loadedDraft,
    mode === 'restore',
  );
  const scrollRef = useRef<ScrollView>(null);
  const [isStartHighlighted, setIsStartHighlighted] = useState(mode === 'restore');

  const { errors, isDirty } = form.formState;
  const [typeId, start, durationMin, location] = useWatch({
    control: form.control,
    name: ['typeId', 'start', 'durationMin', 'location'],
  });
  const typeColor = types.find(({ id }) => id === typeId)?.colorHex ?? colors.accent;
  const booking = { ...createInterval(start, durationMin), location, typeColor };
  const checkProps = { booking, sessionId: original?.id ?? null, onSelectStart: setStart };
  const staysCancelled = mode === 'edit' && original?.status === 'cancelled';

  function setStart(value: Timestamp | Date): void {
    form.setValue('start', value.valueOf(), DIRTY);
    setIsStartHighlighted(false);
  }

  function scrollToTop(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function showFirstError(fieldErrors: FieldErrors<SessionFormValues>): void {
    const textFieldName = TEXT_FIELD_NAMES.find((name) => fieldErrors[name]);
    if (textFieldName && !fieldErrors.clientId) form.setFocus(textFieldName);
    else scrollToTop();
  }

  function submitForm(acceptedConflictIds?: string[]): void {
    void form.handleSubmit((values) => saveDraft(values, acceptedConflictIds), showFirstError)();
  }

  return (
    <EditorLayout
      title={title}
      isDirty={isDirty || mode === 'restore'}
      submission={submission}
      scrollRef={scrollRef}
      onSave={submitForm}
    >
      <RowGroup>
        <ClientPickerRow client={client} errorMessage={errors.clientId?.message} />
        <InputRow form={form} name="title" label="Title" placeholder="Optional" />
      </RowGroup>
      <ChipGroup label="Session type">
        {types.map((type) => (
          <Chip
            key={type.id}
            isNarrow
            label={type.name}
            color={type.colorHex}
            isChecked={type.id === typeId}
            onPress={() => selectType(type)}
          />
        ))}
      </ChipGroup>
      <FieldError message={errors.typeId?.message} />
      <Section title="When">
        <RowGroup>
          <PickerRow title="Starts" isHighlighted={isStartHighlighted}>
            <DateTimeField
              mode="date"
              label="Start date"
              value={new Date(start)}
              onChange={setStart}
            />
            <DateTimeField
              mode="time"
              label="Start time"
              value={new Date(start)}
              onChange={setStart}
            />
          </PickerRow>
          <DurationRow
            title="Duration"
            durationMin={durationMin}
            note={joinTexts(
              ['ends', formatTime(booking.end), endsOnLaterDay(booking) && 'next day'],
              ' ',
            )}
            onChange={setDuration}
          />
        </RowGroup>
        {staysCancelled ? (
          <Notice
            tone="textMuted"
            icon="close-circle-outline"
            title="This session is cancelled, so it doesn't hold this time."
          />
        ) : (
          <ScheduleCheckResult {...checkProps} />
        )}
        {start < now && (
          <Notice tone="textMuted" icon="time-outline" title="This start is in the past." />
        )}
      </Section>
      <OptionalSessionFields form={form} onLocationTyped={detachLocation} />
      <ConflictSheet
        {...checkProps}
        controller={conflictSheet}
        conflicts={conflicts}
        onSaveAnyway={submitForm}
        onChangeTime={() => {
          scrollToTop();
          setIsStartHighlighted(true);
        }}
      />
    </EditorLayout>
  );
}
