import { CLOUD_KIT_ERROR_CODES as CODES } from '../../src/adapters/cloudKit/cloudKitModule';
import { createCloudKitSyncStore } from '../../src/adapters/cloudKit/cloudKitSyncStore';
import type { SyncStore } from '../../src/adapters/syncStore';
import { createFakeCloudKit, type FakeCloudKit } from './fakeCloudKit';
import { readOption, type FakeOptions } from './fakeOptions';

const SLOW_LATENCY_MS = 15_000;
const ERROR_NAMES = Object.keys(CODES) as (keyof typeof CODES)[];

export interface SyncFakes {
  cloudKit: FakeCloudKit;
  /** The production adapter over `cloudKit`. */
  syncStore: SyncStore | null;
}

export function createSyncFakes(options: FakeOptions): SyncFakes {
  const cloudKit = createFakeCloudKit();
  const state = readOption(options, 'icloud', [
    'available',
    'unsupported',
    'signedOut',
    'slow',
    'unreachable',
    'refused',
    ...ERROR_NAMES,
  ]);

  switch (state) {
    case 'available':
      break;
    case 'unsupported':
      return { cloudKit, syncStore: null };
    case 'signedOut':
      cloudKit.accountStatus = 'noAccount';
      break;
    case 'slow':
      cloudKit.latencyMs = SLOW_LATENCY_MS;
      break;
    case 'unreachable':
      cloudKit.injectFault = () => ({ code: CODES.networkUnavailable });
      break;
    case 'refused':
      cloudKit.injectFault = () => ({ code: CODES.permissionFailure });
      break;
    case 'userDeletedZone':
      cloudKit.zone.deleteZone('deletedByUser');
      break;
    default:
      cloudKit.injectFault = () => ({ code: CODES[state] });
  }
  return { cloudKit, syncStore: createCloudKitSyncStore(cloudKit) };
}
