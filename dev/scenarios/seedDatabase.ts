import type { DatabaseConnection } from '../../src/adapters/databaseConnection';
import { openDatabase } from '../../src/database/database';
import { upsertRecords } from '../../src/database/recordStorage';
import { listSessionTypes } from '../../src/database/sessionTypeRepository';
import { readSettings, writeSettings } from '../../src/database/settingsRepository';
import type { Timestamp } from '../../src/domain/records';
import type { Scenario } from './scenario';
import {
  buildAdditionalTypes,
  buildClients,
  buildPayments,
  buildSessions,
  buildSettings,
} from './scenarioRecords';

/** Writes `scenario` in one transaction. The records are not marked pending. */
export async function seedDatabase(
  connection: DatabaseConnection,
  scenario: Scenario,
  now: Timestamp,
): Promise<void> {
  const database = await openDatabase(connection);
  await database.transact(async (executor) => {
    const seededTypes = await listSessionTypes(executor);
    const additionalTypes = buildAdditionalTypes(scenario, seededTypes, now);
    const types = [...seededTypes, ...additionalTypes];
    await upsertRecords(executor, 'sessionType', additionalTypes);
    await upsertRecords(executor, 'client', buildClients(scenario, now));
    await upsertRecords(executor, 'session', buildSessions(scenario, types, now));
    await upsertRecords(executor, 'payment', buildPayments(scenario, now));
    await writeSettings(executor, buildSettings(scenario));
  });
}

/** `seedDatabase` always writes settings, so their presence marks a seeded database. */
export async function isDatabaseSeeded(connection: DatabaseConnection): Promise<boolean> {
  const database = await openDatabase(connection);
  return Object.keys(await database.read(readSettings)).length > 0;
}
