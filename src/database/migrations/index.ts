import { CREATE_DEVICE_TABLES } from './version1/deviceTables';
import { CREATE_RECORD_TABLES } from './version1/recordTables';
import { SEED_SESSION_TYPES } from './version1/seedSessionTypes';
import { CREATE_SYNC_TABLES } from './version1/syncTables';

/** The script at index n upgrades schema version n to n + 1. Released scripts never change. */
export const MIGRATIONS: readonly string[] = [
  [CREATE_RECORD_TABLES, CREATE_DEVICE_TABLES, CREATE_SYNC_TABLES, SEED_SESSION_TYPES].join('\n'),
];
