/** The interface of the Swift module in `modules/cloud-kit`. Failures resolve as values. */

export const CLOUD_KIT_ERROR_CODES = {
  internalError: 1,
  partialFailure: 2,
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  permissionFailure: 10,
  unknownItem: 11,
  serverRecordChanged: 14,
  changeTokenExpired: 21,
  batchRequestFailed: 22,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
} as const;

export interface CloudKitError {
  /** The raw value of `CKError.Code`. */
  code: number;
  retryAfterSeconds?: number;
  partialErrors?: CloudKitError[];
}

export type CloudKitResult<Value> = { value: Value } | { error: CloudKitError };

export interface CloudKitRecord {
  recordName: string;
  payload: string;
  /** The archived change tag and identity. Absent on a record that is being inserted. */
  systemFields?: string;
}

export interface CloudKitAccount {
  status: 'available' | 'noAccount' | 'restricted' | 'couldNotDetermine' | 'temporarilyUnavailable';
  /** Present when `status` is `available`. */
  userRecordName?: string;
}

export interface CloudKitChanges {
  records: CloudKitResult<CloudKitRecord>[];
  changeToken: string;
  moreComing: boolean;
}

export interface CloudKitModule {
  getAccountStatus: () => Promise<CloudKitResult<CloudKitAccount>>;
  createZone: () => Promise<CloudKitResult<true>>;
  fetchChanges: (changeToken: string | null) => Promise<CloudKitResult<CloudKitChanges>>;
  fetchRecords: (
    recordNames: string[],
  ) => Promise<CloudKitResult<CloudKitResult<CloudKitRecord>[]>>;
  /** Each entry's value is the name of a saved record. */
  saveRecords: (records: CloudKitRecord[]) => Promise<CloudKitResult<CloudKitResult<string>[]>>;
}
