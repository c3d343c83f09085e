import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceDependencies } from './src/adapters/expo/createDeviceDependencies';
import { registerBackgroundTask } from './src/adapters/expo/expoBackgroundTask';
import { refreshInBackground } from './src/services/backgroundServices';

const dependencies = createDeviceDependencies();

void preventAutoHideAsync();
void registerBackgroundTask(() => refreshInBackground(dependencies));
registerRootComponent(() => createElement(App, { dependencies }));
