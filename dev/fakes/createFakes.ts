import type { HapticFeedback, HapticsAdapter } from '../../src/adapters/haptics';
import type { Timestamp } from '../../src/domain/records';
import type { ScenarioContact } from '../scenarios/scenario';
import { createFakeAppStateAdapter, type FakeAppStateAdapter } from './fakeAppState';
import { createFakeCalendarAdapter, type FakeCalendarAdapter } from './fakeCalendar';
import { createFakeContactsAdapter, type FakeContactsAdapter } from './fakeContacts';
import { createFakeLinksAdapter, type FakeLinksAdapter } from './fakeLinks';
import { createFakeNetworkAdapter, type FakeNetworkAdapter } from './fakeNetwork';
import { createFakeNotificationsAdapter, type FakeNotificationsAdapter } from './fakeNotifications';
import type { FakeOptions } from './fakeOptions';
import { createFakeSharingAdapter, type FakeSharingAdapter } from './fakeSharing';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createSyncFakes, type SyncFakes } from './fakeSync';

export interface Fakes extends SyncFakes {
  appState: FakeAppStateAdapter;
  calendar: FakeCalendarAdapter;
  clipboard: { copiedTexts: string[]; copyText: (text: string) => Promise<void> };
  contacts: FakeContactsAdapter;
  haptics: HapticsAdapter & { playedFeedback: HapticFeedback[] };
  links: FakeLinksAdapter;
  network: FakeNetworkAdapter;
  notifications: FakeNotificationsAdapter;
  sharing: FakeSharingAdapter;
  storage: FakeStorage;
}

interface FakesConfiguration {
  options: FakeOptions;
  getNow: () => Timestamp;
  getContacts: () => ScenarioContact[];
  showNotice: (message: string) => void;
}

export function createFakes(configuration: FakesConfiguration): Fakes {
  const { options, getNow, getContacts, showNotice } = configuration;
  const copiedTexts: string[] = [];
  const playedFeedback: HapticFeedback[] = [];
  return {
    ...createSyncFakes(options),
    appState: createFakeAppStateAdapter(),
    calendar: createFakeCalendarAdapter(options),
    clipboard: { copiedTexts, copyText: async (text) => void copiedTexts.push(text) },
    contacts: createFakeContactsAdapter(options, getContacts),
    haptics: { playedFeedback, playFeedback: (feedback) => void playedFeedback.push(feedback) },
    links: createFakeLinksAdapter(options, showNotice),
    network: createFakeNetworkAdapter(),
    notifications: createFakeNotificationsAdapter(options, getNow),
    sharing: createFakeSharingAdapter(options, showNotice),
    storage: createFakeStorage(options),
  };
}
