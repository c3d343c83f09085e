import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import type { TabName } from './routes';

const TAB_ICONS = {
  Calendar: 'calendar',
  Sessions: 'camera',
  Clients: 'people',
  Payments: 'wallet',
  Settings: 'settings',
} as const satisfies Record<TabName, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      className="items-center border-t border-divider bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row">
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[name as TabName];
          const tone = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              className="flex-1 items-center gap-0.5 py-2"
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={25} tone={tone} />
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
