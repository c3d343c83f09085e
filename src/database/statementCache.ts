import type {
  DatabaseConnection,
  PreparedStatement,
  SqlValue,
} from '../adapters/databaseConnection';

const MAX_CACHED_STATEMENTS = 100;

type StatementRunner = (source: string, parameters: SqlValue[]) => Promise<unknown[][]>;

/** Returns a function that executes SQL and reuses the most recently used prepared statements. */
export function createCachingStatementRunner(connection: DatabaseConnection): StatementRunner {
  // Map iteration follows insertion order, so the first entry is the least recently used.
  const idleStatements = new Map<string, PreparedStatement>();

  async function releaseStatement(source: string, statement: PreparedStatement): Promise<void> {
    if (idleStatements.has(source)) return statement.finalize();
    idleStatements.set(source, statement);
    const [oldestEntry] = idleStatements;
    if (oldestEntry && idleStatements.size > MAX_CACHED_STATEMENTS) {
      idleStatements.delete(oldestEntry[0]);
      await oldestEntry[1].finalize();
    }
  }

  return async (source, parameters) => {
    const cachedStatement = idleStatements.get(source);
    idleStatements.delete(source);
    const statement = cachedStatement ?? (await connection.prepareStatement(source));
    let rows: unknown[][];
    try {
      rows = await statement.execute(parameters);
    } catch (error) {
      // SQLite repeats a statement's error when it is finalized; the first error is the useful one.
      await statement.finalize().catch(() => undefined);
      throw error;
    }
    await releaseStatement(source, statement);
    return rows;
  };
}
