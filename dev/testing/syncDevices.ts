import { runSyncCycle } from '../../src/services/sync/syncCycle';
import type { FakeCloudKitZone } from '../fakes/fakeCloudKitZone';
import { createTestDevice, type TestDeviceConfiguration } from '../node/createTestDevice';

/** A device with its own database, signed in to the account that owns `zone`. */
export async function createSyncDevice(
  zone: FakeCloudKitZone,
  configuration?: TestDeviceConfiguration,
) {
  const device = await createTestDevice(configuration);
  device.fakes.cloudKit.zone = zone;
  return device;
}

/** Runs one cycle on each device, in order. */
export async function syncDevices(...devices) {
  for (const { context } of devices) await runSyncCycle(context, context.syncStore);
}
