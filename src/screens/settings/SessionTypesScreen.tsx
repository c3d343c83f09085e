import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/common/Card';
import { ColorDot } from '../../components/common/ColorDot';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { Row } from '../../components/common/Row';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { formatDuration } from '../../domain/textFormat';
import { useRootNavigation } from '../../hooks/useDetailNavigation';
import { useRunAction } from '../../hooks/useRunAction';
import { useSessionTypes } from '../../hooks/useSessionTypes';
import { moveSessionType } from '../../services/sessionTypeService';

export function SessionTypesScreen(): ReactElement {
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const query = useSessionTypes();

  function moveType(typeId: string, offset: -1 | 1): void {
    runAction((services) => moveSessionType(services, typeId, offset));
  }

  return (
    <SettingsPage
      title="Session types"
      description="Each type has its own colour on the calendar. Tap one to change it. New sessions start as the first."
    >
      <QueryContent query={query}>
        {(types) => (
          <RowGroup>
            {types.map(({ id, name, colorHex, defaultDurationMin }, index) => (
              <View key={id} className="flex-row items-center pr-1">
                <View className="-mr-3 flex-1">
                  <Row
                    isEmphasized
                    title={name}
                    subtitle={formatDuration(defaultDurationMin)}
                    leading={<ColorDot color={colorHex} size={16} />}
                    onPress={() => navigation.navigate('SessionTypeEditor', { typeId: id })}
                  />
                </View>
                <IconButton
                  variant="plain"
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onPress={() => moveType(id, -1)}
                />
                <IconButton
                  variant="plain"
                  icon="arrow-down"
                  label={`Move ${name} down`}
                  disabled={index === types.length - 1}
                  onPress={() => moveType(id, 1)}
                />
              </View>
            ))}
            <Row
              icon="add-circle-outline"
              tone="accent"
              title="Add session type"
              onPress={() => navigation.navigate('SessionTypeEditor', {})}
            />
          </RowGroup>
        )}
      </QueryContent>
    </SettingsPage>
  );
}
