import type { NetworkAdapter } from '../../src/adapters/network';
import { createEmitter } from '../../src/domain/emitter';

export interface FakeNetworkAdapter extends NetworkAdapter {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkAdapter(): FakeNetworkAdapter {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}
