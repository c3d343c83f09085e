import initSqlJs from 'sql.js';

import type { DatabaseConnection } from '../../src/adapters/databaseConnection';

/** Opens an empty in-memory SQLite database. */
export async function openSqlJsConnection(): Promise<DatabaseConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    executeScript: async (script) => void database.run(script),
    async prepareStatement(source) {
      const statement = database.prepare(source);
      return {
        async execute(parameters) {
          statement.bind(parameters);
          const rows: unknown[][] = [];
          while (statement.step()) rows.push(statement.get());
          return rows;
        },
        finalize: async () => void statement.free(),
      };
    },
    close: async () => database.close(),
  };
}
