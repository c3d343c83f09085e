import type { FieldsByRecordType, RecordType, StoredRecord, Timestamp } from '../domain/records';
import type { QueryExecutor } from './database';
import { readRecord, upsertRecords } from './recordStorage';
import { pendingChanges } from './schema/syncTables';

export type RecordChanges<Type extends RecordType> = Partial<FieldsByRecordType[Type]> & {
  deleted?: boolean;
};

/**
 * The write path for local edits. It versions each record and marks it pending, in the
 * transaction that `executor` belongs to.
 */
export class RecordWriter {
  readonly changedRecordTypes = new Set<RecordType>();

  constructor(
    readonly executor: QueryExecutor,
    readonly now: Timestamp,
    private readonly generateId: () => string,
  ) {}

  readRecord<Type extends RecordType>(recordType: Type, id: string): Promise<StoredRecord<Type>> {
    return readRecord(this.executor, recordType, id);
  }

  createRecord<Type extends RecordType>(
    recordType: Type,
    fields: FieldsByRecordType[Type],
  ): Promise<StoredRecord<Type>> {
    return this.writeRecord(recordType, {
      ...fields,
      id: this.generateId(),
      createdAt: this.now,
      updatedAt: this.now,
      changeId: this.generateId(),
      deleted: false,
      unknownFields: null,
    });
  }

  /** Writes nothing when `changes` equal the stored values, so they cannot win a sync conflict. */
  async updateRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    changes: RecordChanges<Type>,
  ): Promise<StoredRecord<Type>> {
    const previous = await this.readRecord(recordType, id);
    const record = { ...previous, ...changes };
    if (JSON.stringify(record) === JSON.stringify(previous)) return previous;
    return this.writeRecord(recordType, {
      ...record,
      // Supersedes the previous version even when this device's clock is behind its author's.
      updatedAt: Math.max(this.now, previous.updatedAt + 1),
      changeId: this.generateId(),
    });
  }

  private async writeRecord<Type extends RecordType>(
    recordType: Type,
    record: StoredRecord<Type>,
  ): Promise<StoredRecord<Type>> {
    await upsertRecords(this.executor, recordType, [record]);
    await this.executor
      .insert(pendingChanges)
      .values({ recordType, recordId: record.id, changeId: record.changeId })
      .onConflictDoUpdate({
        target: [pendingChanges.recordType, pendingChanges.recordId],
        set: { changeId: record.changeId },
      });
    this.changedRecordTypes.add(recordType);
    return record;
  }
}
