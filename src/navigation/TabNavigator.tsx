import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';

import { PanePlaceholder } from '../components/layout/PanePlaceholder';
import { CalendarDayPane } from '../screens/calendar/CalendarDayPane';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabName, TabParamList } from './routes';
import { SplitView } from './SplitView';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const DEFAULT_PANES: Record<TabName, ReactNode> = {
  Calendar: <CalendarDayPane />,
  Sessions: <PanePlaceholder icon="camera-outline" message="Select a session to see its details" />,
  Clients: <PanePlaceholder icon="people-outline" message="Select a client to see their details" />,
  Payments: (
    <PanePlaceholder icon="wallet-outline" message="Select a session to see its payments" />
  ),
  Settings: <PanePlaceholder icon="settings-outline" message="Select a setting to change it" />,
};

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <SplitView tabName={route.name} defaultPane={DEFAULT_PANES[route.name]}>
          {children}
        </SplitView>
      )}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Sessions" component={SessionsScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Payments" component={PaymentsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
