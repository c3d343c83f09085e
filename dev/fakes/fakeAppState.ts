import type { AppStateAdapter } from '../../src/adapters/appState';
import { createEmitter } from '../../src/domain/emitter';

export interface FakeAppStateAdapter extends AppStateAdapter {
  reloadCount: number;
  setActive: (isActive: boolean) => void;
}

export function createFakeAppStateAdapter(): FakeAppStateAdapter {
  const changes = createEmitter<boolean>();
  let isActive = true;
  const fake: FakeAppStateAdapter = {
    reloadCount: 0,
    isActive: () => isActive,
    subscribe: changes.subscribe,
    async reloadApp() {
      fake.reloadCount += 1;
    },
    setActive(value) {
      isActive = value;
      changes.emit(value);
    },
  };
  return fake;
}
