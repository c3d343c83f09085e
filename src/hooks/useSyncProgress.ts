import { useStore } from 'zustand';

import { useServices } from '../context/ServicesProvider';
import { getSyncScheduler } from '../services/sync/syncScheduler';
import type { SyncProgress } from '../services/sync/syncStatus';

export function useSyncProgress<Key extends keyof SyncProgress>(key: Key): SyncProgress[Key] {
  return useStore(getSyncScheduler(useServices()).progressStore, (progress) => progress[key]);
}
