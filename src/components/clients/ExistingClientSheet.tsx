import type { ReactElement } from 'react';

import type { ClientFields } from '../../domain/records';
import type { SheetController } from '../../hooks/useSheet';
import type { ContactMatch } from '../../services/contactImportService';
import { ConfirmSheet, type Choice } from '../common/ConfirmSheet';

interface ExistingClientSheetProps {
  controller: SheetController;
  match: ContactMatch;
  isBooking: boolean;
  onChooseClient: (clientId: string) => void;
  onImport: (contactFields: ClientFields) => void;
}

export function ExistingClientSheet({
  controller,
  match,
  isBooking,
  onChooseClient,
  onImport,
}: ExistingClientSheetProps): ReactElement {
  const { field, client, contactFields } = match;
  const wasImported = field === 'contactRef';
  const importChoice: Choice = {
    label: 'Import anyway',
    variant: 'secondary',
    onPress: () => onImport(contactFields),
  };

  return (
    <ConfirmSheet
      controller={controller}
      title={wasImported ? 'Already a client' : 'This may already be a client'}
      message={
        wasImported
          ? `You imported this contact before, as ${client.name}.`
          : `${client.name} has the same ${field === 'phone' ? 'phone number' : 'e-mail'}.`
      }
      choices={[
        {
          label: `${isBooking ? 'Use' : 'Open'} existing client`,
          variant: 'primary',
          onPress: () => onChooseClient(client.id),
        },
        ...(match.isCertain ? [] : [importChoice]),
      ]}
    />
  );
}
