import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue } from 'react-hook-form';

import type { ClientFormValues } from '../../domain/clientForm';
import type { ClientFields } from '../../domain/records';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { findMatchingClients } from '../../services/clientService';
import { Notice } from '../common/Notice';

const FIELD_NOUNS = { name: 'name', phone: 'number', email: 'e-mail' };

export interface DuplicateCheck {
  control: Control<ClientFormValues, unknown, ClientFields>;
  /** The client being edited. */
  excludedClientId: string | undefined;
  actionLabel: string;
  onSelect: (clientId: string) => void;
}

interface DuplicateNoticeProps extends DuplicateCheck {
  name: FieldPathByValue<ClientFormValues, string>;
  matchField: keyof typeof FIELD_NOUNS;
}

/** Points out an existing client who shares the value of the form field `name`. */
export function DuplicateNotice({
  control,
  name,
  matchField,
  excludedClientId,
  actionLabel,
  onSelect,
}: DuplicateNoticeProps): ReactElement | null {
  const value = useWatch({ control, name });
  const { data: matches } = useServiceQuery(
    ['clientMatches', matchField, value, excludedClientId],
    (services) => findMatchingClients(services, { [matchField]: value }, excludedClientId),
    // No dependencies: the client that this form saves must not be reported as its own duplicate.
    { keepsPreviousData: true, isUncached: true, dependencies: [] },
  );
  const client = matches?.[matchField];
  if (!client) return null;
  return (
    <Notice
      title={`${client.name} has this ${FIELD_NOUNS[matchField]}`}
      action={{ label: actionLabel, onPress: () => onSelect(client.id) }}
    />
  );
}
