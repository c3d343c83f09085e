import type { SyncStatus } from '../../services/sync/syncStatus';
import type { ColorName } from '../../theme/tokens';
import type { IconName } from '../common/Icon';

interface SyncStatusContent {
  title: string;
  message: string;
  icon: IconName;
  tone: ColorName;
  /** Whether the other tabs show it too. */
  hasBanner: boolean;
}

const WARNING = { icon: 'cloud-offline-outline', tone: 'warning', hasBanner: true } as const;

const CONTENT_BY_STATUS: Record<SyncStatus, SyncStatusContent> = {
  ready: {
    title: 'iCloud sync',
    message: '',
    icon: 'cloud-done',
    tone: 'success',
    hasBanner: false,
  },
  offline: {
    ...WARNING,
    title: 'Will sync when online',
    message: 'Everything is saved on this device.',
    hasBanner: false,
  },
  signedOut: {
    ...WARNING,
    title: 'iCloud unavailable',
    message: 'Sign in to iCloud to sync. Everything is saved on this device.',
  },
  unavailable: {
    ...WARNING,
    title: 'iCloud unavailable',
    message: 'Everything is saved on this device. Safelight will keep trying.',
    hasBanner: false,
  },
  storageFull: {
    ...WARNING,
    title: 'iCloud storage is full',
    message: 'New changes stay on this device until there is room.',
  },
  accountChanged: {
    ...WARNING,
    title: 'Sync is paused',
    message: 'This device is signed in to a different iCloud account.',
  },
  remoteDataDeleted: {
    ...WARNING,
    title: 'Sync is paused',
    message: "Safelight's data was deleted from iCloud. It is still on this device.",
  },
  unsupported: {
    title: 'Saved on this device',
    message: 'Sync needs an iPhone or iPad.',
    icon: 'phone-portrait-outline',
    tone: 'textSecondary',
    hasBanner: false,
  },
};

const RESTORING_CONTENT: SyncStatusContent = {
  title: 'Restoring from iCloud…',
  message: 'Your clients and sessions are on their way.',
  icon: 'cloud-download-outline',
  tone: 'accent',
  hasBanner: true,
};

export function getSyncStatusContent(status: SyncStatus, isRestoring: boolean): SyncStatusContent {
  return status === 'ready' && isRestoring ? RESTORING_CONTENT : CONTENT_BY_STATUS[status];
}
