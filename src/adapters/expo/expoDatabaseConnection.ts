import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection } from '../databaseConnection';

export async function openExpoDatabaseConnection(fileName: string): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (script) => database.execAsync(script),
    async prepareStatement(source) {
      const statement = await database.prepareAsync(source);
      return {
        async execute(parameters) {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return result.getAllAsync();
        },
        finalize: () => statement.finalizeAsync(),
      };
    },
    close: () => database.closeAsync(),
  };
}
