import { randomUUID } from 'expo-crypto';

import appConfig from '../../app.json';
import type { AppDependencies } from '../../src/adapters/appDependencies';
import { openExpoDatabaseConnection } from '../../src/adapters/expo/expoDatabaseConnection';
import { createFakes, type Fakes } from '../fakes/createFakes';
import { isDatabaseSeeded, seedDatabase } from '../scenarios/seedDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { getBrowserLocale } from './browserLocale';
import { selectScenario } from './selectScenario';
import { showNotice } from './showNotice';

declare global {
  var devFakes: Fakes;
}

function forwardBrowserEvents({ network, appState }: Fakes): void {
  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () => appState.setActive(!document.hidden));
}

/** Real SQLite, the browser's clock and locale, and a fake for every device service. */
export function createBrowserDependencies(): AppDependencies {
  const options = Object.fromEntries(new URLSearchParams(window.location.search));
  const { databaseName, buildScenario } = selectScenario(options);
  const getNow = (): number => Date.now();
  const fakes = createFakes({
    options,
    getNow,
    getContacts: () => buildScenario().contacts ?? [],
    showNotice,
  });
  forwardBrowserEvents(fakes);
  globalThis.devFakes = fakes;

  return {
    ...fakes,
    async openDatabaseConnection() {
      const connection = await openExpoDatabaseConnection(databaseName);
      if (!(await isDatabaseSeeded(connection)))
        await seedDatabase(connection, buildScenario(), getNow());
      return fakes.storage.wrapConnection(connection);
    },
    locale: { getLocale: getBrowserLocale },
    clock: { getNow },
    generateId: randomUUID,
    appVersion: appConfig.expo.version,
    DateTimePicker: BrowserDateTimePicker,
  };
}
