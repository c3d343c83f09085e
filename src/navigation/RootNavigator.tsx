import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { RestoreConflictSheet } from '../components/schedule/RestoreConflictSheet';
import { YearOverviewScreen } from '../screens/calendar/YearOverviewScreen';
import { ClientEditorScreen } from '../screens/clients/ClientEditorScreen';
import { ClientPickerScreen } from '../screens/clients/ClientPickerScreen';
import { ContactImportScreen } from '../screens/clients/ContactImportScreen';
import { PaymentEditorScreen } from '../screens/payments/PaymentEditorScreen';
import { SessionEditorScreen } from '../screens/sessions/SessionEditorScreen';
import { SessionTypeEditorScreen } from '../screens/settings/SessionTypeEditorScreen';
import { colors } from '../theme/tokens';
import { AppOverlay } from './AppOverlay';
import { DetailScreen } from './DetailScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.danger,
  },
};

/** iOS presents a page sheet, which an iPad centres. Elsewhere `ModalFrame` draws the card. */
const MODAL_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? { presentation: 'modal' }
    : { presentation: 'transparentModal', animation: 'fade_from_bottom' };

/** The list below a detail must stay laid out: FlashList renders every row when they measure 0. */
const DETAIL_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios' ? {} : { presentation: 'transparentModal', animation: 'slide_from_right' };

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
        screenLayout={({ children }) => (
          <>
            {children}
            <RestoreConflictSheet />
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Detail" component={DetailScreen} options={DETAIL_OPTIONS} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="YearOverview" component={YearOverviewScreen} />
          <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
          <Stack.Screen name="ClientPicker" component={ClientPickerScreen} />
          <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
          <Stack.Screen name="ContactImport" component={ContactImportScreen} />
          <Stack.Screen name="PaymentEditor" component={PaymentEditorScreen} />
          <Stack.Screen name="SessionTypeEditor" component={SessionTypeEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <AppOverlay navigation={navigationRef} />}
    </NavigationContainer>
  );
}
