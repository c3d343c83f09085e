import type { ComponentType } from 'react';

import type { DeviceLocale } from '../domain/deviceLocale';
import type { Timestamp } from '../domain/records';
import type { AppStateAdapter } from './appState';
import type { CalendarAdapter } from './calendar';
import type { ContactsAdapter } from './contacts';
import type { DatabaseConnection } from './databaseConnection';
import type { DateTimePickerProps } from './dateTimePicker';
import type { HapticsAdapter } from './haptics';
import type { LinksAdapter } from './links';
import type { NetworkAdapter } from './network';
import type { NotificationsAdapter } from './notifications';
import type { SharingAdapter } from './sharing';
import type { SyncStore } from './syncStore';

/** Everything that differs between a device, the browser preview and a test. */
export interface AppDependencies {
  openDatabaseConnection: () => Promise<DatabaseConnection>;
  /** `null` on a platform without iCloud. */
  syncStore: SyncStore | null;
  network: NetworkAdapter;
  contacts: ContactsAdapter;
  calendar: CalendarAdapter;
  notifications: NotificationsAdapter;
  links: LinksAdapter;
  sharing: SharingAdapter;
  haptics: HapticsAdapter;
  appState: AppStateAdapter;
  clipboard: { copyText: (text: string) => Promise<void> };
  locale: { getLocale: () => DeviceLocale };
  clock: { getNow: () => Timestamp };
  generateId: () => string;
  appVersion: string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
