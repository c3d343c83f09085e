import type { SyncRecord } from '../domain/syncPayload';

export type SyncStoreStatus =
  { state: 'available'; accountId: string } | { state: 'signedOut' | 'unavailable' };

export interface ChangePage {
  records: SyncRecord[];
  /** Opaque; pass it as `since` to get the next page. */
  cursor: string;
  hasMore: boolean;
}

export type SyncFailureReason =
  | 'offline'
  | 'signedOut'
  | 'unavailable'
  | 'storageFull'
  /** The cursor is no longer valid, and the remote store may have lost records. */
  | 'cursorExpired'
  /** The user deleted the app's data in the system's iCloud settings. */
  | 'remoteDataDeleted'
  /** The signed-in account is not the one that this device last synced with. */
  | 'accountChanged';

export class SyncError extends Error {
  constructor(
    readonly reason: SyncFailureReason,
    readonly retryAfterMs = 0,
  ) {
    super(`sync failed with reason ${reason}`);
  }
}

/** Every method rejects with a `SyncError`. */
export interface SyncStore {
  getStatus: () => Promise<SyncStoreStatus>;
  pullChanges: (since: string | null) => Promise<ChangePage>;
  /** Resolves when the store holds each of `records` or a newer version of it. */
  pushRecords: (records: SyncRecord[]) => Promise<void>;
  /** Makes the store usable again after `remoteDataDeleted`. */
  recreateStore: () => Promise<void>;
}
