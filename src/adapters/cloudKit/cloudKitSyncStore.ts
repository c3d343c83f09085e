import { isNewerVersion, readPayloadVersion, type SyncRecord } from '../../domain/syncPayload';
import { SyncError, type ChangePage, type SyncStore, type SyncStoreStatus } from '../syncStore';
import { CloudKitFailure, unwrapResults } from './cloudKitErrors';
import {
  CLOUD_KIT_ERROR_CODES,
  type CloudKitModule,
  type CloudKitRecord,
  type CloudKitResult,
} from './cloudKitModule';

/** CloudKit calls can stay pending indefinitely without a network. */
const REQUEST_TIMEOUT_MS = 60_000;
const MAX_CONFLICT_RETRIES = 3;

async function awaitResult<Value>(request: Promise<CloudKitResult<Value>>): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new SyncError('offline')), REQUEST_TIMEOUT_MS);
  });
  const result = await Promise.race([request, timeout]).finally(() => clearTimeout(timer));
  if ('error' in result) throw new CloudKitFailure([result.error]);
  return result.value;
}

async function getStatus(cloudKit: CloudKitModule): Promise<SyncStoreStatus> {
  const { status, userRecordName } = await awaitResult(cloudKit.getAccountStatus());
  if (status === 'available' && userRecordName) {
    return { state: 'available', accountId: userRecordName };
  }
  const isSignedOut = status === 'noAccount' || status === 'temporarilyUnavailable';
  return { state: isSignedOut ? 'signedOut' : 'unavailable' };
}

/** One failed entry fails the page, so that the cursor never moves past a record. */
async function pullChanges(cloudKit: CloudKitModule, since: string | null): Promise<ChangePage> {
  const { records, changeToken, moreComing } = await awaitResult(cloudKit.fetchChanges(since));
  return {
    records: unwrapResults(records).map(({ recordName, payload }) => ({ recordName, payload })),
    cursor: changeToken,
    hasMore: moreComing,
  };
}

async function fetchServerCopies(
  cloudKit: CloudKitModule,
  records: SyncRecord[],
): Promise<Map<string, CloudKitRecord>> {
  const recordNames = records.map(({ recordName }) => recordName);
  const results = await awaitResult(cloudKit.fetchRecords(recordNames));
  const existingResults = results.filter(
    (result) => !('error' in result && result.error.code === CLOUD_KIT_ERROR_CODES.unknownItem),
  );
  return new Map(unwrapResults(existingResults).map((record) => [record.recordName, record]));
}

function supersedesServerCopy(record: SyncRecord, serverCopy: CloudKitRecord): boolean {
  const version = readPayloadVersion(record.payload);
  const serverVersion = readPayloadVersion(serverCopy.payload);
  return version !== null && (serverVersion === null || isNewerVersion(version, serverVersion));
}

async function saveNewerRecords(cloudKit: CloudKitModule, records: SyncRecord[]): Promise<void> {
  const serverCopies = await fetchServerCopies(cloudKit, records);
  const recordsToSave = records.flatMap((record): CloudKitRecord[] => {
    const serverCopy = serverCopies.get(record.recordName);
    if (!serverCopy) return [record];
    const { systemFields } = serverCopy;
    return supersedesServerCopy(record, serverCopy) ? [{ ...record, systemFields }] : [];
  });
  if (recordsToSave.length > 0) {
    unwrapResults(await awaitResult(cloudKit.saveRecords(recordsToSave)));
  }
}

async function pushRecords(
  cloudKit: CloudKitModule,
  records: SyncRecord[],
  remainingRetries = MAX_CONFLICT_RETRIES,
): Promise<void> {
  try {
    await saveNewerRecords(cloudKit, records);
  } catch (error) {
    const kind = error instanceof CloudKitFailure ? error.kind : null;
    if (kind === 'conflict' && remainingRetries > 0) {
      await pushRecords(cloudKit, records, remainingRetries - 1);
    } else if (kind === 'batchTooLarge' && records.length > 1) {
      const middleIndex = Math.ceil(records.length / 2);
      await pushRecords(cloudKit, records.slice(0, middleIndex));
      await pushRecords(cloudKit, records.slice(middleIndex));
    } else {
      throw error;
    }
  }
}

function toSyncError(error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  if (!(error instanceof CloudKitFailure)) return new SyncError('unavailable');
  const { kind, retryAfterMs } = error;
  // A full account can still pull, so its retry-after must not delay the next cycle.
  if (kind === 'storageFull') return new SyncError(kind);
  const isUnrecovered = kind === 'zoneMissing' || kind === 'batchTooLarge' || kind === 'conflict';
  return new SyncError(isUnrecovered ? 'unavailable' : kind, retryAfterMs);
}

export function createCloudKitSyncStore(cloudKit: CloudKitModule): SyncStore {
  async function createZone(): Promise<void> {
    await awaitResult(cloudKit.createZone()).catch((error: unknown) => {
      throw toSyncError(error);
    });
  }

  async function handleFailure(error: unknown): Promise<never> {
    if (error instanceof CloudKitFailure && error.kind === 'zoneMissing') {
      await createZone();
      throw new SyncError('cursorExpired');
    }
    throw toSyncError(error);
  }

  return {
    getStatus: () => getStatus(cloudKit).catch(handleFailure),
    pullChanges: (since) => pullChanges(cloudKit, since).catch(handleFailure),
    pushRecords: (records) => pushRecords(cloudKit, records).catch(handleFailure),
    recreateStore: createZone,
  };
}
