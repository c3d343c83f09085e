import type { DatabaseConnection } from '../../src/adapters/databaseConnection';
import { readOption, type FakeOptions } from './fakeOptions';

const STORAGE_STATES = ['available', 'unopenable', 'newer', 'full', 'unreadable'] as const;

export interface FakeStorage {
  state: (typeof STORAGE_STATES)[number];
  /** Wraps a real connection so that it fails according to the current `state`. */
  wrapConnection: (connection: DatabaseConnection) => DatabaseConnection;
}

export function createFakeStorage(options: FakeOptions): FakeStorage {
  const fake: FakeStorage = {
    state: readOption(options, 'storage', STORAGE_STATES),
    wrapConnection: (connection) => ({
      ...connection,
      async prepareStatement(source) {
        if (fake.state === 'unopenable') throw new Error('SQLITE_CANTOPEN');
        const statement = await connection.prepareStatement(source);
        const isWrite = /^\s*(insert|update|delete)/i.test(source);
        return {
          ...statement,
          async execute(parameters) {
            if (fake.state === 'unreadable') throw new Error('SQLITE_IOERR');
            if (fake.state === 'full' && isWrite) throw new Error('SQLITE_FULL');
            if (fake.state === 'newer' && source === 'PRAGMA user_version') return [[999]];
            return statement.execute(parameters);
          },
        };
      },
    }),
  };
  return fake;
}
