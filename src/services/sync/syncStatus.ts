import type { SyncFailureReason } from '../../adapters/syncStore';

/** `unsupported` on a platform without iCloud; `ready` when the last cycle did not fail. */
export type SyncStatus = 'ready' | 'unsupported' | Exclude<SyncFailureReason, 'cursorExpired'>;

export interface SyncProgress {
  status: SyncStatus;
  isSyncing: boolean;
  /** This device is receiving its first download, and does not have every record yet. */
  isRestoring: boolean;
  pendingCount: number;
}
