import { sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { openDatabase } from './database';
import { migrateDatabase } from './migrate';
import * as deviceTables from './schema/deviceTables';
import * as recordTables from './schema/recordTables';
import * as syncTables from './schema/syncTables';
import { listSessionTypes } from './sessionTypeRepository';
import { readSettings, writeSettings } from './settingsRepository';

let connection;

beforeEach(async () => {
  connection = await openSqlJsConnection();
});

async function queryValues(source) {
  return (await (await connection.prepareStatement(source)).execute([])).flat();
}

describe('migrateDatabase', () => {
  test('applies only the missing migrations', async () => {
    await migrateDatabase(connection, ['CREATE TABLE a (x);']);
    await migrateDatabase(connection, ['CREATE TABLE a (x);', 'CREATE TABLE b (x);']);
    expect(await queryValues('SELECT name FROM sqlite_master')).toEqual(['a', 'b']);
  });

  test('rolls a failed migration back', async () => {
    await expect(migrateDatabase(connection, ['CREATE TABLE a (x); INVALID;'])).rejects.toThrow(
      'syntax error',
    );
    expect(await queryValues('SELECT name FROM sqlite_master')).toEqual([]);
  });

  test('refuses a newer database and leaves it unchanged', async () => {
    await connection.executeScript('PRAGMA user_version = 4');
    await expect(migrateDatabase(connection, ['', '', ''])).rejects.toThrow(
      'schemaVersion 4 exceeds the supported maximum 3',
    );
    expect(await queryValues('PRAGMA user_version')).toEqual([4]);
  });

  test.each(Object.values({ ...recordTables, ...deviceTables, ...syncTables }).map(getTableConfig))(
    'creates $name with the columns of its Drizzle table',
    async ({ name, columns }) => {
      await migrateDatabase(connection);
      expect(await queryValues(`SELECT name FROM pragma_table_info('${name}')`)).toEqual(
        columns.map((column) => column.name),
      );
    },
  );
});

describe('openDatabase', () => {
  test('seeds four session types at the oldest possible version', async () => {
    const types = await (await openDatabase(connection)).read(listSessionTypes);
    expect(
      types.map(({ name, defaultDurationMin, updatedAt }) => [name, defaultDurationMin, updatedAt]),
    ).toEqual([
      ['Wedding', 480, 0],
      ['Family', 60, 0],
      ['Engagement', 120, 0],
      ['Other', 60, 0],
    ]);
  });

  test('a concurrent read never sees a write that is rolled back', async () => {
    const database = await openDatabase(connection);
    const transaction = database.transact(async (executor) => {
      await writeSettings(executor, { currency: 'EUR' });
      throw new Error('aborted');
    });
    const read = database.read(readSettings);
    await expect(transaction).rejects.toThrow('aborted');
    expect(await read).toEqual({});
  });

  test('prepares a statement again after the cache has evicted it', async () => {
    const database = await openDatabase(connection);
    for (let index = 0; index < 300; index += 1) {
      const value = index % 150;
      expect(
        await database.read((executor) => executor.values(sql.raw(`SELECT ${value}`))),
      ).toEqual([[value]]);
    }
  });
});
