import type { NavigationContainerRef, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ClientFields } from '../domain/records';
import type { SessionDraftSource } from '../services/sessionDraftService';

export type TabName = 'Calendar' | 'Sessions' | 'Clients' | 'Payments' | 'Settings';
export type TabParamList = Record<TabName, undefined>;

export type SettingsPageName =
  'sessionTypes' | 'defaultReminder' | 'travelTime' | 'currency' | 'deviceCalendar' | 'yourData';

/** Opens above the tabs on a phone, and in the right-hand pane on a tablet. */
export type DetailRoute =
  | { kind: 'session' | 'client'; id: string }
  | { kind: 'settings'; id: SettingsPageName }
  | { kind: 'income'; id?: undefined };

/** `isBooking` means that the resulting client is returned to the open Session Editor. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Detail: DetailRoute;
  YearOverview: undefined;
  SessionEditor: { source?: SessionDraftSource; pickedClientId?: string };
  ClientPicker: undefined;
  ClientEditor: { clientId?: string; prefill?: Partial<ClientFields>; isBooking?: boolean };
  ContactImport: { isBooking?: boolean };
  PaymentEditor: { sessionId: string; paymentId?: string };
  SessionTypeEditor: { typeId?: string };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type RootNavigationRef = NavigationContainerRef<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
