import type { DatabaseConnection } from '../adapters/databaseConnection';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number, maximumVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds the supported maximum ${maximumVersion}`);
  }
}

async function readSchemaVersion(connection: DatabaseConnection): Promise<number> {
  const statement = await connection.prepareStatement('PRAGMA user_version');
  const rows = await statement.execute([]);
  await statement.finalize();
  return Number(rows[0]?.[0]);
}

/** Applies each missing migration in its own transaction. A newer database is left untouched. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > migrations.length) {
    throw new UnsupportedSchemaError(schemaVersion, migrations.length);
  }
  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
