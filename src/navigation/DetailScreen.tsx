import type { ComponentType, ReactElement } from 'react';

import { SafeScreen } from '../components/layout/SafeScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { IncomeScreen } from '../screens/payments/IncomeScreen';
import { SessionDetailScreen } from '../screens/sessions/SessionDetailScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { DefaultReminderScreen } from '../screens/settings/DefaultReminderScreen';
import { DeviceCalendarScreen } from '../screens/settings/DeviceCalendarScreen';
import { SessionTypesScreen } from '../screens/settings/SessionTypesScreen';
import { TravelTimeScreen } from '../screens/settings/TravelTimeScreen';
import { YourDataScreen } from '../screens/settings/YourDataScreen';
import type { DetailRoute, RootScreenProps, SettingsPageName } from './routes';

const SETTINGS_PAGES: Record<SettingsPageName, ComponentType> = {
  sessionTypes: SessionTypesScreen,
  defaultReminder: DefaultReminderScreen,
  travelTime: TravelTimeScreen,
  currency: CurrencyScreen,
  deviceCalendar: DeviceCalendarScreen,
  yourData: YourDataScreen,
};

/** Shared by the root stack and the right-hand pane. */
export function DetailContent({ route }: { route: DetailRoute }): ReactElement {
  switch (route.kind) {
    case 'session':
      return <SessionDetailScreen key={route.id} sessionId={route.id} />;
    case 'client':
      return <ClientDetailScreen key={route.id} clientId={route.id} />;
    case 'income':
      return <IncomeScreen />;
    case 'settings': {
      const SettingsPage = SETTINGS_PAGES[route.id];
      return <SettingsPage />;
    }
  }
}

export function DetailScreen({ route }: RootScreenProps<'Detail'>): ReactElement {
  return (
    <SafeScreen>
      <DetailContent route={route.params} />
    </SafeScreen>
  );
}
