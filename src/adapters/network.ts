import type { Unsubscribe } from '../domain/emitter';

export interface NetworkAdapter {
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
