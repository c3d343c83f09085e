import type { Unsubscribe } from '../domain/emitter';

export interface AppStateAdapter {
  /** Whether the app is in the foreground. */
  isActive: () => boolean;
  subscribe: (listener: (isActive: boolean) => void) => Unsubscribe;
  /** Restarts the JavaScript runtime. Unsaved state is lost. */
  reloadApp: () => Promise<void>;
}
