import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { Client, SessionType } from '../domain/records';
import {
  createSessionFormSchema,
  toSessionFormValues,
  type SessionDraft,
  type SessionFormValues,
} from '../domain/sessionForm';
import type { SessionDraftSource } from '../services/sessionDraftService';
import { useLocale } from '../store/environmentStore';
import { useClient } from './useClientQueries';

export type SessionForm = UseFormReturn<SessionFormValues, unknown, SessionDraft>;

export const DIRTY = { shouldDirty: true } as const;

interface SessionFormController {
  form: SessionForm;
  client: Client | null | undefined;
  selectType: (type: SessionType) => void;
  setDuration: (durationMin: number) => void;
  /** Call when the user types in the location field. */
  detachLocation: () => void;
}

/** The Session Editor's form. Duration follows the type, and location the client, until edited. */
export function useSessionForm(
  draft: SessionDraft,
  mode: SessionDraftSource['mode'],
  pickedClientId: string | undefined,
): SessionFormController {
  const locale = useLocale();
  const resolver = useMemo(() => zodResolver(createSessionFormSchema(locale)), [locale]);
  const form: SessionForm = useForm({
    resolver,
    defaultValues: toSessionFormValues(draft, locale),
    shouldFocusError: false,
  });
  const { data: client } = useClient(useWatch({ control: form.control, name: 'clientId' }));
  const { data: initialClient } = useClient(draft.clientId);
  const hasOwnDuration = useRef(mode !== 'create');
  const hasTypedLocation = useRef(false);

  useEffect(() => {
    if (pickedClientId)
      form.setValue('clientId', pickedClientId, { ...DIRTY, shouldValidate: true });
  }, [form, pickedClientId]);

  const followClientLocation = useEffectEvent((pickedClient: Client) => {
    const hadOwnLocation = draft.location !== null && draft.location !== initialClient?.location;
    if (hadOwnLocation || hasTypedLocation.current) return;
    form.setValue('location', pickedClient.location ?? '', DIRTY);
  });

  useEffect(() => {
    if (client && client.id === pickedClientId) followClientLocation(client);
  }, [client, pickedClientId]);

  return {
    form,
    client,
    selectType(type) {
      form.setValue('typeId', type.id, { ...DIRTY, shouldValidate: true });
      if (!hasOwnDuration.current) form.setValue('durationMin', type.defaultDurationMin, DIRTY);
    },
    setDuration(durationMin) {
      hasOwnDuration.current = true;
      form.setValue('durationMin', durationMin, DIRTY);
    },
    detachLocation() {
      hasTypedLocation.current = true;
    },
  };
}
