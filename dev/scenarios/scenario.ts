import type {
  ClientFields,
  PaymentFields,
  Reminder,
  SecondaryContact,
  SessionFields,
} from '../../src/domain/records';
import type { Settings } from '../../src/domain/settings';

/** Instants are ISO 8601 strings; one without an offset is local time. */
export interface ScenarioMetadata {
  id?: string;
  createdAt?: string;
  updatedAt?: string;
  deleted?: boolean;
}

export interface ScenarioClient
  extends ScenarioMetadata, Partial<Omit<ClientFields, 'secondaryContact'>> {
  secondaryContact?: Partial<SecondaryContact> | null;
}

export interface ScenarioSession
  extends ScenarioMetadata, Partial<Omit<SessionFields, 'start' | 'reminders'>> {
  start?: string;
  /** A name that is not one of the seeded types creates a type. */
  typeName?: string;
}

export interface ScenarioPayment extends ScenarioMetadata, Partial<PaymentFields> {}

export interface ScenarioReminder extends Partial<Reminder> {
  sessionId?: string;
}

export interface ScenarioContact {
  id: string;
  name?: string;
  company?: string;
  phones?: string[];
  emails?: string[];
  addresses?: string[];
}

export interface ScenarioSettings extends Partial<
  Omit<Settings, 'defaultReminder' | 'lastSyncAt'>
> {
  defaultReminder?: { days: number; hours: number } | null;
  lastSyncAt?: string | null;
}

/** Omitted fields get defaults. A record without an `id` gets `client-1`, `session-1` and so on. */
export interface Scenario {
  clients?: ScenarioClient[];
  sessions?: ScenarioSession[];
  payments?: ScenarioPayment[];
  reminders?: ScenarioReminder[];
  contacts?: ScenarioContact[];
  settings?: ScenarioSettings;
}
