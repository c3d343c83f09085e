import { requireOptionalNativeModule } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { AppDependencies } from '../appDependencies';
import type { CloudKitModule } from '../cloudKit/cloudKitModule';
import { createCloudKitSyncStore } from '../cloudKit/cloudKitSyncStore';
import { createExpoAppStateAdapter } from './expoAppState';
import { createExpoCalendarAdapter } from './expoCalendar';
import { createExpoContactsAdapter } from './expoContacts';
import { openExpoDatabaseConnection } from './expoDatabaseConnection';
import { createExpoHapticsAdapter } from './expoHaptics';
import { createExpoLinksAdapter } from './expoLinks';
import { getExpoLocale } from './expoLocale';
import { createExpoNetworkAdapter } from './expoNetwork';
import { createExpoNotificationsAdapter } from './expoNotifications';
import { createExpoSharingAdapter } from './expoSharing';
import { NativeDateTimePicker } from './NativeDateTimePicker';

export function createDeviceDependencies(): AppDependencies {
  const cloudKit = requireOptionalNativeModule<CloudKitModule>('SafelightCloudKit');
  return {
    openDatabaseConnection: () => openExpoDatabaseConnection('safelight.db'),
    syncStore: cloudKit && createCloudKitSyncStore(cloudKit),
    network: createExpoNetworkAdapter(),
    contacts: createExpoContactsAdapter(),
    calendar: createExpoCalendarAdapter(),
    notifications: createExpoNotificationsAdapter(),
    links: createExpoLinksAdapter(),
    sharing: createExpoSharingAdapter(),
    haptics: createExpoHapticsAdapter(),
    appState: createExpoAppStateAdapter(),
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    locale: { getLocale: getExpoLocale },
    clock: { getNow: () => Date.now() },
    generateId: randomUUID,
    appVersion: Constants.expoConfig?.version ?? '',
    DateTimePicker: NativeDateTimePicker,
  };
}
