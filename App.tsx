import './global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from './src/adapters/appDependencies';
import { ServicesProvider } from './src/context/ServicesProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/startup/ErrorBoundary';
import { StartupLoader } from './src/screens/startup/StartupLoader';
import { colors } from './src/theme/tokens';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          <StartupLoader dependencies={dependencies}>
            {(services) => (
              <ServicesProvider services={services}>
                <RootNavigator />
              </ServicesProvider>
            )}
          </StartupLoader>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
