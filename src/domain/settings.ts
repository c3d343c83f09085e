import type { Reminder, Timestamp } from './records';

/** Per-device settings. They are never synced. */
export interface Settings {
  /** ISO 4217 code. It labels amounts and never converts them. */
  currency: string;
  defaultReminder: Reminder | null;
  /** 0 disables the travel notice. */
  travelBufferMinutes: number;
  checkDeviceCalendars: boolean;
  /** `null` selects the system's default calendar. */
  calendarId: string | null;
  crashReportsOn: boolean;
  lastSyncAt: Timestamp | null;
  /** The sync status whose banner the user dismissed; cleared by the next successful sync. */
  dismissedSyncStatus: string | null;
}

export function createDefaultSettings(currency: string): Settings {
  return {
    currency,
    defaultReminder: null,
    travelBufferMinutes: 30,
    checkDeviceCalendars: false,
    calendarId: null,
    crashReportsOn: false,
    lastSyncAt: null,
    dismissedSyncStatus: null,
  };
}
