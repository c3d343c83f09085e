/** Milliseconds since the Unix epoch, in UTC. */
export type Timestamp = number;

/** A calendar date without a time zone, formatted `YYYY-MM-DD`. */
export type DateKey = string;

/** An integer count of hundredths, in every currency. */
export type Amount = number;

export interface RecordMetadata {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Random per write; orders two versions that have the same `updatedAt`. */
  changeId: string;
  deleted: boolean;
  /** Fields written by a newer app version, stored so that they are uploaded again unchanged. */
  unknownFields: Record<string, unknown> | null;
}

export interface SecondaryContact {
  name: string | null;
  phone: string | null;
  email: string | null;
}

export interface ClientFields {
  name: string;
  phone: string | null;
  email: string | null;
  location: string | null;
  notes: string | null;
  contactRef: string | null;
  secondaryContact: SecondaryContact | null;
}

export interface SessionTypeFields {
  name: string;
  colorHex: string;
  sortOrder: number;
  defaultDurationMin: number;
  /** On a tombstone: the type under which this type's sessions are shown. */
  replacementTypeId: string | null;
}

export interface Reminder {
  daysBefore: number;
  hoursBefore: number;
}

export const SESSION_STATUSES = ['scheduled', 'completed', 'cancelled'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export interface SessionFields {
  clientId: string;
  typeId: string;
  /** Empty when the session is labelled by its type's name. */
  title: string;
  start: Timestamp;
  durationMin: number;
  location: string | null;
  totalPrice: Amount;
  depositAmount: Amount;
  notes: string | null;
  /** The status that the user set. `getEffectiveStatus` adds automatic completion. */
  status: SessionStatus;
  reminders: Reminder[];
}

export const PAYMENT_KINDS = ['deposit', 'balance', 'other'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export interface PaymentFields {
  sessionId: string;
  amount: Amount;
  kind: PaymentKind;
  paidOn: DateKey;
  method: string | null;
  note: string | null;
}

export interface FieldsByRecordType {
  sessionType: SessionTypeFields;
  client: ClientFields;
  session: SessionFields;
  payment: PaymentFields;
}

export const RECORD_TYPES = ['sessionType', 'client', 'session', 'payment'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export type StoredRecord<Type extends RecordType> = RecordMetadata & FieldsByRecordType[Type];

export type Client = StoredRecord<'client'>;
export type SessionType = StoredRecord<'sessionType'>;
export type Session = StoredRecord<'session'>;
export type Payment = StoredRecord<'payment'>;
