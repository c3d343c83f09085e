import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ClientFormValues } from '../../domain/clientForm';
import type { ClientFields } from '../../domain/records';
import { RowGroup } from '../common/Card';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';
import type { TextInputProps } from '../common/TextInput';
import { DuplicateNotice, type DuplicateCheck } from './DuplicateNotice';

// Autofill is off because the system would suggest the photographer's own details.
const NAME_INPUT: TextInputProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
};
const PHONE_INPUT: TextInputProps = {
  inputMode: 'tel',
  autoComplete: 'off',
  placeholder: 'Mobile or landline',
};
const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  placeholder: 'name@example.com',
};

interface ClientFormFieldsProps {
  form: UseFormReturn<ClientFormValues, unknown, ClientFields>;
  duplicateCheck: DuplicateCheck;
}

export function ClientFormFields({ form, duplicateCheck }: ClientFormFieldsProps): ReactElement {
  const [hasSecondaryContact, setHasSecondaryContact] = useState(() =>
    Object.values(form.getValues('secondaryContact')).some(Boolean),
  );

  function removeSecondaryContact(): void {
    form.setValue(
      'secondaryContact',
      { name: '', phone: '', email: '' },
      { shouldDirty: true, shouldValidate: true },
    );
    setHasSecondaryContact(false);
  }

  return (
    <>
      <TextField
        form={form}
        name="name"
        nextName="phone"
        label="Name"
        placeholder="Full name or family name"
        {...NAME_INPUT}
      >
        <DuplicateNotice {...duplicateCheck} name="name" matchField="name" />
      </TextField>
      <TextField form={form} name="phone" nextName="email" label="Phone" {...PHONE_INPUT}>
        <DuplicateNotice {...duplicateCheck} name="phone" matchField="phone" />
      </TextField>
      <TextField form={form} name="email" nextName="location" label="E-mail" {...EMAIL_INPUT}>
        <DuplicateNotice {...duplicateCheck} name="email" matchField="email" />
      </TextField>
      <TextField
        form={form}
        name="location"
        nextName="notes"
        label="Location"
        placeholder="Address or area"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Children's names, favourite spots…"
        multiline
      />
      {hasSecondaryContact && (
        <>
          <TextField
            form={form}
            name="secondaryContact.name"
            nextName="secondaryContact.phone"
            label="Partner's name"
            placeholder="Partner or second contact"
            {...NAME_INPUT}
          />
          <TextField
            form={form}
            name="secondaryContact.phone"
            nextName="secondaryContact.email"
            label="Partner's phone"
            {...PHONE_INPUT}
          >
            <DuplicateNotice {...duplicateCheck} name="secondaryContact.phone" matchField="phone" />
          </TextField>
          <TextField
            form={form}
            name="secondaryContact.email"
            label="Partner's e-mail"
            {...EMAIL_INPUT}
          >
            <DuplicateNotice {...duplicateCheck} name="secondaryContact.email" matchField="email" />
          </TextField>
        </>
      )}
      <RowGroup>
        {hasSecondaryContact ? (
          <Row
            icon="person-remove-outline"
            tone="danger"
            title="Remove second contact"
            onPress={removeSecondaryContact}
          />
        ) : (
          <Row
            icon="person-add-outline"
            tone="accent"
            title="Add partner or second contact"
            onPress={() => setHasSecondaryContact(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
