import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../adapters/appDependencies';
import { openDatabase, type Database } from '../database/database';
import { readSettings, writeSettings } from '../database/settingsRepository';
import { createEmitter, type Emitter } from '../domain/emitter';
import type { RecordType } from '../domain/records';
import { createDefaultSettings, type Settings } from '../domain/settings';

export interface RecordChangeEvent {
  /** `remote` when the records arrived by sync. */
  origin: 'local' | 'remote';
  recordTypes: RecordType[];
}

export type CalendarProblem =
  | 'permissionDenied'
  | 'noWritableCalendar'
  | 'writeFailed'
  /** The event was created, in the default calendar. */
  | 'chosenCalendarMissing';

/** The first parameter of every service: the dependencies and the open database. */
export interface ServiceContext extends AppDependencies {
  database: Database;
  settingsStore: StoreApi<Settings>;
  /** Emits after a transaction that changed records has committed. */
  recordChanges: Emitter<RecordChangeEvent>;
  calendarProblems: Emitter<CalendarProblem>;
}

async function loadSettings(database: Database, deviceCurrency: string): Promise<Settings> {
  const storedSettings = await database.read(readSettings);
  if (storedSettings.currency === undefined) {
    // Stored at first launch, so that a later change of device region does not relabel amounts.
    await database.transact((executor) => writeSettings(executor, { currency: deviceCurrency }));
  }
  return { ...createDefaultSettings(deviceCurrency), ...storedSettings };
}

async function createServiceContext(dependencies: AppDependencies): Promise<ServiceContext> {
  const database = await openDatabase(await dependencies.openDatabaseConnection());
  const settings = await loadSettings(database, dependencies.locale.getLocale().currencyCode);
  return {
    ...dependencies,
    database,
    settingsStore: createStore(() => settings),
    recordChanges: createEmitter(),
    calendarProblems: createEmitter(),
  };
}

const contextsByDependencies = new WeakMap<AppDependencies, Promise<ServiceContext>>();

/**
 * Returns the single context of `dependencies`, so that the UI and a background task share one
 * database queue. A failed attempt is not cached.
 */
export function getServiceContext(dependencies: AppDependencies): Promise<ServiceContext> {
  const existingContext = contextsByDependencies.get(dependencies);
  if (existingContext) return existingContext;
  const context = createServiceContext(dependencies);
  contextsByDependencies.set(dependencies, context);
  context.catch(() => contextsByDependencies.delete(dependencies));
  return context;
}
