import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createBrowserDependencies } from './browser/createBrowserDependencies';

const dependencies = createBrowserDependencies();

registerRootComponent(() => <App dependencies={dependencies} />);
