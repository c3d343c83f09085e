import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import type { AppStateAdapter } from '../appState';

export function createExpoAppStateAdapter(): AppStateAdapter {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    reloadApp: () => reloadAppAsync(),
  };
}
