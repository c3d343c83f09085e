import type { SyncFailureReason } from '../syncStore';
import {
  CLOUD_KIT_ERROR_CODES as CODES,
  type CloudKitError,
  type CloudKitResult,
} from './cloudKitModule';

/** The adapter recovers from the three additional kinds itself. */
export type FailureKind = SyncFailureReason | 'zoneMissing' | 'batchTooLarge' | 'conflict';

/** In order of precedence, for a response that carries several errors. */
const CODES_BY_FAILURE_KIND: [FailureKind, number[]][] = [
  ['remoteDataDeleted', [CODES.userDeletedZone]],
  ['signedOut', [CODES.notAuthenticated, CODES.accountTemporarilyUnavailable]],
  ['zoneMissing', [CODES.zoneNotFound]],
  ['cursorExpired', [CODES.changeTokenExpired]],
  ['storageFull', [CODES.quotaExceeded]],
  ['offline', [CODES.networkUnavailable, CODES.networkFailure, CODES.serverResponseLost]],
  ['unavailable', [CODES.serviceUnavailable, CODES.requestRateLimited, CODES.zoneBusy]],
  ['batchTooLarge', [CODES.limitExceeded]],
  ['conflict', [CODES.serverRecordChanged, CODES.batchRequestFailed, CODES.unknownItem]],
];

function flattenError(error: CloudKitError): CloudKitError[] {
  return [error, ...(error.partialErrors ?? []).flatMap(flattenError)];
}

export class CloudKitFailure extends Error {
  readonly kind: FailureKind;
  readonly retryAfterMs: number;

  constructor(errors: CloudKitError[]) {
    const allErrors = errors.flatMap(flattenError);
    const codes = new Set(allErrors.map(({ code }) => code));
    super(`CloudKit request failed with error codes ${[...codes].join(', ')}`);
    const match = CODES_BY_FAILURE_KIND.find(([, kindCodes]) =>
      kindCodes.some((code) => codes.has(code)),
    );
    this.kind = match?.[0] ?? 'unavailable';
    this.retryAfterMs = Math.max(...allErrors.map((error) => error.retryAfterSeconds ?? 0)) * 1000;
  }
}

/** Returns every value, or throws a `CloudKitFailure` when any entry failed. */
export function unwrapResults<Value>(results: CloudKitResult<Value>[]): Value[] {
  const errors = results.flatMap((result) => ('error' in result ? [result.error] : []));
  if (errors.length > 0) throw new CloudKitFailure(errors);
  return results.flatMap((result) => ('value' in result ? [result.value] : []));
}
