import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection } from '../adapters/databaseConnection';
import { createTaskQueue } from '../domain/taskQueue';
import { migrateDatabase } from './migrate';
import { createCachingStatementRunner } from './statementCache';
import { runInTransaction } from './transaction';

export type QueryExecutor = SqliteRemoteDatabase;

type Operation<Result> = (executor: QueryExecutor) => Promise<Result>;

/**
 * One connection behind one queue: operations never interleave, so a read never sees an
 * uncommitted write. An operation must use the executor that it is given, because awaiting
 * `read` or `transact` from inside one deadlocks the queue.
 */
export interface Database {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  transact: <Result>(operation: Operation<Result>) => Promise<Result>;
}

/** Migrates the database to the current schema. The connection is closed if that fails. */
export async function openDatabase(connection: DatabaseConnection): Promise<Database> {
  try {
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA journal_mode = WAL');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const runStatement = createCachingStatementRunner(connection);
  const executor = drizzle(async (source, parameters, method) => {
    const rows = await runStatement(source, parameters);
    // For `get`, Drizzle expects the first row, or undefined, in place of the row list.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  const { enqueueTask } = createTaskQueue();
  return {
    read: (operation) => enqueueTask(() => operation(executor)),
    transact: (operation) =>
      enqueueTask(() => runInTransaction(connection, () => operation(executor))),
  };
}
