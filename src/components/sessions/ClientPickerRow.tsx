import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Client } from '../../domain/records';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { colors } from '../../theme/tokens';
import { Avatar } from '../clients/Avatar';
import { FieldError } from '../common/FieldError';
import { IconCircle } from '../common/IconCircle';
import { MenuRow } from '../common/MenuRow';

interface ClientPickerRowProps {
  client: Client | null | undefined;
  errorMessage: string | undefined;
}

export function ClientPickerRow({ client, errorMessage }: ClientPickerRowProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <MenuRow
        isEmphasized
        overline="Client"
        title={client?.name ?? 'Choose a client'}
        tone={client ? undefined : 'accent'}
        leading={
          client ? (
            <Avatar name={client.name} />
          ) : (
            <IconCircle name="person-add" color={colors.accent} />
          )
        }
        onPress={() => navigation.navigate('ClientPicker')}
      />
      {errorMessage ? (
        <View className="px-4 pb-2.5">
          <FieldError message={errorMessage} />
        </View>
      ) : null}
    </>
  );
}
