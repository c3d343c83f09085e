import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/clients/Avatar';
import { DirectoryList } from '../../components/clients/DirectoryList';
import { ExistingClientSheet } from '../../components/clients/ExistingClientSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { QueryContent } from '../../components/common/QueryContent';
import { Row } from '../../components/common/Row';
import { SearchField } from '../../components/common/SearchField';
import { ModalFrame } from '../../components/layout/ModalFrame';
import { ModalHeader } from '../../components/layout/ModalHeader';
import { formatPhone } from '../../domain/phoneNumber';
import type { ClientFields } from '../../domain/records';
import { useAddClient } from '../../hooks/useAddClient';
import { useAddressBook } from '../../hooks/useAddressBook';
import { useChooseClient } from '../../hooks/useChooseClient';
import { useOpenSystemSettings } from '../../hooks/usePermission';
import { useRunAction } from '../../hooks/useRunAction';
import { useSearch } from '../../hooks/useSearch';
import { useSheet } from '../../hooks/useSheet';
import type { RootScreenProps } from '../../navigation/routes';
import {
  findContactMatch,
  type AddressBook,
  type ContactMatch,
} from '../../services/contactImportService';
import { useLocale } from '../../store/environmentStore';

function ContactRow({
  fields,
  onPress,
}: {
  fields: ClientFields;
  onPress: () => void;
}): ReactElement {
  const { regionCode } = useLocale();
  const { name, phone, email } = fields;
  const subtitle = phone ? formatPhone(phone, regionCode) : (email ?? 'No phone or e-mail');
  return (
    <Row
      isEmphasized
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} />}
      onPress={onPress}
    />
  );
}

export function ContactImportScreen({ route }: RootScreenProps<'ContactImport'>): ReactElement {
  const { isBooking = false } = route.params;
  const { openClientEditor } = useAddClient(isBooking);
  const chooseClient = useChooseClient(isBooking);
  const openSystemSettings = useOpenSystemSettings();
  const runAction = useRunAction();
  const addressBook = useAddressBook();
  const search = useSearch();
  const matchSheet = useSheet();
  const [match, setMatch] = useState<ContactMatch | null>(null);
  const manualEntryAction = { label: 'Type the details instead', onPress: openClientEditor };

  function selectContact(fields: ClientFields): void {
    runAction(async (services) => {
      const contactMatch = await findContactMatch(services, fields);
      if (!contactMatch) return openClientEditor(fields);
      setMatch(contactMatch);
      matchSheet.open();
    }, "Couldn't import that contact. Try again.");
  }

  function chooseMoreContacts(): void {
    runAction(
      ({ contacts }) => contacts.presentAccessPicker().then(() => addressBook.refetch()),
      "Couldn't open your contacts.",
    );
  }

  function renderContacts({ access, contacts }: AddressBook): ReactElement {
    if (access === 'denied') {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title="Contacts access is off"
          message="Allow access to import a client with one tap. Safelight saves only the contact you pick."
          action={{ label: 'Open Settings', onPress: openSystemSettings }}
          secondaryAction={manualEntryAction}
        />
      );
    }
    if (contacts.length === 0) {
      return (
        <EmptyState
          icon="book-outline"
          title="No contacts to import"
          message="Safelight found nobody in this device's address book."
          action={manualEntryAction}
        />
      );
    }
    return (
      <DirectoryList
        entries={contacts}
        entryName="contacts"
        search={search}
        onCreateClient={openClientEditor}
        renderRow={({ clientFields }) => (
          <ContactRow fields={clientFields} onPress={() => selectContact(clientFields)} />
        )}
      />
    );
  }

  return (
    <ModalFrame>
      <ModalHeader title="Your contacts" />
      <View className="gap-2 px-gutter pb-1">
        {addressBook.data?.contacts.length !== 0 && (
          <SearchField
            search={search}
            label="Search contacts"
            placeholder="Name, phone or e-mail"
          />
        )}
        {addressBook.data?.access === 'limited' && (
          <Notice
            tone="textMuted"
            title="You've shared only some contacts."
            action={{ label: 'Choose more', onPress: chooseMoreContacts }}
          />
        )}
      </View>
      <QueryContent query={addressBook}>{renderContacts}</QueryContent>
      {match && (
        <ExistingClientSheet
          controller={matchSheet}
          match={match}
          isBooking={isBooking}
          onChooseClient={chooseClient}
          onImport={openClientEditor}
        />
      )}
    </ModalFrame>
  );
}
