import type { Unsubscribe } from '../domain/emitter';

export interface LinksAdapter {
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system's Settings. */
  openSystemSettings: () => Promise<void>;
  /** Reports each URL that opens the app, including the one that launched it. */
  subscribeToIncomingUrls: (listener: (url: string) => void) => Unsubscribe;
}
