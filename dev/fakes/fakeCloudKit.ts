import {
  CLOUD_KIT_ERROR_CODES as CODES,
  type CloudKitAccount,
  type CloudKitError,
  type CloudKitModule,
  type CloudKitResult,
} from '../../src/adapters/cloudKit/cloudKitModule';
import { FakeCloudKitZone } from './fakeCloudKitZone';

export type CloudKitFunctionName = keyof CloudKitModule;

/** `lostResponse` applies the request on the server and then reports a network failure. */
export type InjectedFault = CloudKitError | 'lostResponse' | undefined;

export interface FakeCloudKit extends CloudKitModule {
  /** Assign another device's zone to share its account, or a new one to switch accounts. */
  zone: FakeCloudKitZone;
  accountStatus: CloudKitAccount['status'];
  latencyMs: number;
  /** Called before each request. */
  injectFault: (functionName: CloudKitFunctionName) => InjectedFault | Promise<InjectedFault>;
}

/** One device's connection to CloudKit. */
export function createFakeCloudKit(): FakeCloudKit {
  async function sendRequest<Value>(
    functionName: CloudKitFunctionName,
    handleRequest: () => CloudKitResult<Value>,
  ): Promise<CloudKitResult<Value>> {
    if (fake.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.latencyMs));
    const fault = await fake.injectFault(functionName);
    if (typeof fault === 'object') return { error: fault };
    if (fake.accountStatus !== 'available' && functionName !== 'getAccountStatus') {
      return { error: { code: CODES.notAuthenticated } };
    }
    const result = handleRequest();
    return fault === 'lostResponse' ? { error: { code: CODES.networkFailure } } : result;
  }

  function getAccount(): CloudKitResult<CloudKitAccount> {
    const { accountStatus: status, zone } = fake;
    const userRecordName = status === 'available' ? zone.userRecordName : undefined;
    return { value: { status, userRecordName } };
  }

  const fake: FakeCloudKit = {
    zone: new FakeCloudKitZone(),
    accountStatus: 'available',
    latencyMs: 0,
    injectFault: () => undefined,
    getAccountStatus: () => sendRequest('getAccountStatus', getAccount),
    createZone: () => sendRequest('createZone', () => fake.zone.createZone()),
    fetchChanges: (token) => sendRequest('fetchChanges', () => fake.zone.fetchChanges(token)),
    fetchRecords: (names) => sendRequest('fetchRecords', () => fake.zone.fetchRecords(names)),
    saveRecords: (records) => sendRequest('saveRecords', () => fake.zone.saveRecords(records)),
  };
  return fake;
}
