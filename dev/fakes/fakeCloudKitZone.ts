import {
  CLOUD_KIT_ERROR_CODES as CODES,
  type CloudKitChanges,
  type CloudKitRecord,
  type CloudKitResult,
} from '../../src/adapters/cloudKit/cloudKitModule';

interface StoredEntry {
  payload: string;
  /** The position in the change history. It also serves as the change tag. */
  sequenceNumber: number;
}

/** One account's record zone on the server. Several fake devices can share it. */
export class FakeCloudKitZone {
  state: 'present' | 'missing' | 'deletedByUser' = 'present';
  pageSize = 200;
  maxBatchSize = 400;
  /** Entries with these names fail alone in `fetchChanges`. */
  readonly failingRecordNames = new Set<string>();
  readonly entries = new Map<string, StoredEntry>();
  /** The record name saved at each sequence number. */
  private history: string[] = [];
  private tokenGeneration = 0;

  constructor(readonly userRecordName = 'account-1') {}

  expireChangeTokens(): void {
    this.tokenGeneration += 1;
  }

  deleteZone(state: 'missing' | 'deletedByUser'): void {
    this.state = state;
    this.entries.clear();
    this.history = [];
    this.expireChangeTokens();
  }

  /** Stores a payload unconditionally, as another app version might have. */
  putRecord(recordName: string, payload: string): void {
    this.entries.set(recordName, { payload, sequenceNumber: this.history.length });
    this.history.push(recordName);
  }

  createZone(): CloudKitResult<true> {
    this.state = 'present';
    return { value: true };
  }

  fetchChanges(changeToken: string | null): CloudKitResult<CloudKitChanges> {
    const [generation = this.tokenGeneration, startIndex = 0] =
      changeToken?.split(':').map(Number) ?? [];
    const code = this.getRequestErrorCode(0);
    if (code !== null) return { error: { code } };
    if (generation !== this.tokenGeneration) return { error: { code: CODES.changeTokenExpired } };

    const records: CloudKitResult<CloudKitRecord>[] = [];
    const endIndex = Math.min(startIndex + this.pageSize, this.history.length);
    this.history.slice(startIndex, endIndex).forEach((recordName, offset) => {
      if (this.entries.get(recordName)?.sequenceNumber !== startIndex + offset) return;
      const fails = this.failingRecordNames.has(recordName);
      // Reversed, because CloudKit does not order the entries of a page.
      records.unshift(
        fails ? { error: { code: CODES.internalError } } : this.readRecord(recordName),
      );
    });
    const moreComing = endIndex < this.history.length;
    return { value: { records, changeToken: `${generation}:${endIndex}`, moreComing } };
  }

  fetchRecords(recordNames: string[]): CloudKitResult<CloudKitResult<CloudKitRecord>[]> {
    const code = this.getRequestErrorCode(recordNames.length);
    if (code !== null) return { error: { code } };
    return { value: recordNames.map((recordName) => this.readRecord(recordName)) };
  }

  saveRecords(records: CloudKitRecord[]): CloudKitResult<CloudKitResult<string>[]> {
    const code = this.getRequestErrorCode(records.length);
    if (code !== null) return { error: { code } };
    return { value: records.map((record) => this.saveRecord(record)) };
  }

  private saveRecord({
    recordName,
    payload,
    systemFields,
  }: CloudKitRecord): CloudKitResult<string> {
    const changeTag = this.entries.get(recordName)?.sequenceNumber.toString();
    if (changeTag !== systemFields) {
      return { error: { code: changeTag ? CODES.serverRecordChanged : CODES.unknownItem } };
    }
    this.putRecord(recordName, payload);
    return { value: recordName };
  }

  private readRecord(recordName: string): CloudKitResult<CloudKitRecord> {
    const entry = this.entries.get(recordName);
    if (!entry) return { error: { code: CODES.unknownItem } };
    const systemFields = String(entry.sequenceNumber);
    return { value: { recordName, payload: entry.payload, systemFields } };
  }

  private getRequestErrorCode(recordCount: number): number | null {
    if (this.state === 'missing') return CODES.zoneNotFound;
    if (this.state === 'deletedByUser') return CODES.userDeletedZone;
    return recordCount > this.maxBatchSize ? CODES.limitExceeded : null;
  }
}
