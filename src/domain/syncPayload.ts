import { z } from 'zod';

import {
  PAYMENT_KINDS,
  RECORD_TYPES,
  SESSION_STATUSES,
  type FieldsByRecordType,
  type RecordMetadata,
  type RecordType,
  type StoredRecord,
} from './records';
import { MAX_DAYS_BEFORE, MAX_HOURS_BEFORE } from './reminder';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from './session';

/** Raised only by a change that older app versions must not interpret. New fields keep it. */
const FORMAT_VERSION = 1;

export interface SyncRecord {
  recordName: string;
  /** JSON text. */
  payload: string;
}

export type RecordVersion = Pick<RecordMetadata, 'updatedAt' | 'changeId'>;

export interface DecodedRecord {
  recordType: RecordType;
  record: StoredRecord<RecordType>;
}

const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);
const timestampSchema = z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);
const optionalTextSchema = z.string().nullable().default(null);
const amountSchema = z.int().nonnegative();
const durationSchema = z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES);

const versionSchema = z.object({ updatedAt: timestampSchema, changeId: z.string() });

const envelopeSchema = z.looseObject({
  ...versionSchema.shape,
  formatVersion: z.literal(FORMAT_VERSION),
  recordType: z.enum(RECORD_TYPES),
  id: z.string().min(1),
  createdAt: timestampSchema,
  deleted: z.boolean(),
});

const FIELD_SCHEMAS: { [Type in RecordType]: z.ZodType<FieldsByRecordType[Type]> } = {
  sessionType: z.object({
    name: z.string(),
    colorHex: z.string().regex(/^#[0-9a-f]{6}$/i),
    sortOrder: z.int(),
    defaultDurationMin: durationSchema,
    replacementTypeId: optionalTextSchema,
  }),
  client: z.object({
    name: z.string(),
    phone: optionalTextSchema,
    email: optionalTextSchema,
    location: optionalTextSchema,
    notes: optionalTextSchema,
    contactRef: optionalTextSchema,
    secondaryContact: z
      .looseObject({
        name: optionalTextSchema,
        phone: optionalTextSchema,
        email: optionalTextSchema,
      })
      .nullable()
      .default(null),
  }),
  session: z.object({
    clientId: z.string(),
    typeId: z.string(),
    title: z.string(),
    start: timestampSchema,
    durationMin: durationSchema,
    location: optionalTextSchema,
    totalPrice: amountSchema,
    depositAmount: amountSchema,
    notes: optionalTextSchema,
    status: z.enum(SESSION_STATUSES),
    reminders: z.array(
      z.looseObject({
        daysBefore: z.int().min(0).max(MAX_DAYS_BEFORE),
        hoursBefore: z.int().min(0).max(MAX_HOURS_BEFORE),
      }),
    ),
  }),
  payment: z.object({
    sessionId: z.string(),
    amount: amountSchema,
    kind: z.enum(PAYMENT_KINDS),
    paidOn: z.iso.date(),
    method: optionalTextSchema,
    note: optionalTextSchema,
  }),
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The latest `updatedAt` wins; `changeId` breaks a tie identically on every device. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.changeId > current.changeId;
}

/** Reads the version of any payload, including one whose type or format is unsupported. */
export function readPayloadVersion(payload: string): RecordVersion | null {
  return versionSchema.safeParse(parseJson(payload)).data ?? null;
}

export function encodeRecord({ recordType, record }: DecodedRecord): SyncRecord {
  const { unknownFields, ...knownFields } = record;
  return {
    recordName: `${recordType}_${record.id}`,
    payload: JSON.stringify({
      ...unknownFields,
      formatVersion: FORMAT_VERSION,
      recordType,
      ...knownFields,
    }),
  };
}

/** Returns `null` for a payload that is invalid or that this app version does not support. */
export function decodeRecord(payload: string): DecodedRecord | null {
  const envelope = envelopeSchema.safeParse(parseJson(payload)).data;
  if (!envelope) return null;
  const { formatVersion, recordType, id, createdAt, updatedAt, changeId, deleted, ...values } =
    envelope;
  const fields = FIELD_SCHEMAS[recordType].safeParse(values).data;
  if (!fields) return null;

  const unknownEntries = Object.entries(values).filter(([key]) => !Object.hasOwn(fields, key));
  const unknownFields = unknownEntries.length > 0 ? Object.fromEntries(unknownEntries) : null;
  return {
    recordType,
    record: { id, createdAt, updatedAt, changeId, deleted, unknownFields, ...fields },
  };
}
