import { randomUUID } from 'node:crypto';

import type { AppDependencies } from '../../src/adapters/appDependencies';
import type { DatabaseConnection } from '../../src/adapters/databaseConnection';
import type { DeviceLocale } from '../../src/domain/deviceLocale';
import { getServiceContext, type ServiceContext } from '../../src/services/serviceContext';
import { createFakes, type Fakes } from '../fakes/createFakes';
import type { FakeOptions } from '../fakes/fakeOptions';
import type { Scenario } from '../scenarios/scenario';
import { seedDatabase } from '../scenarios/seedDatabase';
import { openSqlJsConnection } from './sqlJsConnection';
import { US_LOCALE } from './testLocales';

/** A Wednesday, in the process's time zone. */
export const DEFAULT_NOW = '2027-06-09T09:41';

export interface TestDeviceConfiguration {
  scenario?: Scenario;
  options?: FakeOptions;
  /** ISO 8601; local time when it has no offset. */
  now?: string;
  locale?: DeviceLocale;
  overrides?: Partial<AppDependencies>;
}

export interface TestDependencies {
  dependencies: AppDependencies;
  fakes: Fakes;
  connection: DatabaseConnection;
  setNow: (now: string | number) => void;
  setLocale: (locale: DeviceLocale) => void;
}

export interface TestDevice extends TestDependencies {
  context: ServiceContext;
}

/** Builds fakes, a manual clock and a seeded in-memory SQLite database. */
export async function createTestDependencies(
  configuration: TestDeviceConfiguration = {},
): Promise<TestDependencies> {
  const { scenario = {}, options = {}, overrides } = configuration;
  let now = new Date(configuration.now ?? DEFAULT_NOW).getTime();
  let locale = configuration.locale ?? US_LOCALE;

  const connection = await openSqlJsConnection();
  await seedDatabase(connection, scenario, now);
  const fakes = createFakes({
    options,
    getNow: () => now,
    getContacts: () => scenario.contacts ?? [],
    showNotice: () => undefined,
  });

  return {
    fakes,
    connection,
    setNow: (value) => void (now = new Date(value).getTime()),
    setLocale: (value) => void (locale = value),
    dependencies: {
      ...fakes,
      // Closing would discard the in-memory database, whereas a file outlives its connection.
      openDatabaseConnection: async () =>
        fakes.storage.wrapConnection({ ...connection, close: async () => undefined }),
      locale: { getLocale: () => locale },
      clock: { getNow: () => now },
      generateId: randomUUID,
      appVersion: '1.0.0',
      DateTimePicker: () => null,
      ...overrides,
    },
  };
}

export async function createTestDevice(
  configuration?: TestDeviceConfiguration,
): Promise<TestDevice> {
  const device = await createTestDependencies(configuration);
  return { ...device, context: await getServiceContext(device.dependencies) };
}
