import { toDateKey } from '../../src/domain/dateKey';
import type {
  Client,
  Payment,
  RecordMetadata,
  Reminder,
  Session,
  SessionType,
  Timestamp,
} from '../../src/domain/records';
import type { Settings } from '../../src/domain/settings';
import { palette } from '../../src/theme/tokens';
import type { Scenario, ScenarioClient, ScenarioMetadata } from './scenario';

const DEFAULT_TYPE_ID = 'type-family';

function buildMetadata(
  source: ScenarioMetadata,
  defaultId: string,
  now: Timestamp,
): RecordMetadata {
  return {
    id: source.id ?? defaultId,
    createdAt: source.createdAt ? Date.parse(source.createdAt) : now,
    updatedAt: source.updatedAt ? Date.parse(source.updatedAt) : now,
    changeId: 'scenario',
    deleted: source.deleted ?? false,
    unknownFields: null,
  };
}

/** A scenario with sessions and without `clients` gets one client for them. */
export function buildClients(scenario: Scenario, now: Timestamp): Client[] {
  const clients: ScenarioClient[] = scenario.clients ?? (scenario.sessions?.length ? [{}] : []);
  return clients.map((client, index) => ({
    ...buildMetadata(client, `client-${index + 1}`, now),
    name: client.name ?? `Client ${index + 1}`,
    phone: client.phone ?? null,
    email: client.email ?? null,
    location: client.location ?? null,
    notes: client.notes ?? null,
    contactRef: client.contactRef ?? null,
    secondaryContact: client.secondaryContact
      ? { name: null, phone: null, email: null, ...client.secondaryContact }
      : null,
  }));
}

/** Returns a type for each `typeName` that `existingTypes` lacks. */
export function buildAdditionalTypes(
  { sessions = [] }: Scenario,
  existingTypes: SessionType[],
  now: Timestamp,
): SessionType[] {
  const typeNames = new Set(sessions.flatMap(({ typeName }) => typeName ?? []));
  existingTypes.forEach(({ name }) => typeNames.delete(name));
  return [...typeNames].map((name, index) => {
    const position = existingTypes.length + index;
    const { colorHex } = palette[position % palette.length] ?? palette[0];
    const metadata = buildMetadata({}, `type-${position + 1}`, now);
    return {
      ...metadata,
      name,
      colorHex,
      sortOrder: position * 1024,
      defaultDurationMin: 60,
      replacementTypeId: null,
    };
  });
}

function groupRemindersBySession({ reminders = [], sessions }: Scenario): Map<string, Reminder[]> {
  const remindersBySession = new Map<string, Reminder[]>();
  for (const reminder of reminders) {
    const { sessionId = sessions?.[0]?.id ?? 'session-1', hoursBefore = 0 } = reminder;
    const { daysBefore = hoursBefore === 0 ? 1 : 0 } = reminder;
    const previousReminders = remindersBySession.get(sessionId) ?? [];
    remindersBySession.set(sessionId, [...previousReminders, { daysBefore, hoursBefore }]);
  }
  return remindersBySession;
}

export function buildSessions(scenario: Scenario, types: SessionType[], now: Timestamp): Session[] {
  const remindersBySession = groupRemindersBySession(scenario);
  return (scenario.sessions ?? []).map((session, index) => {
    const metadata = buildMetadata(session, `session-${index + 1}`, now);
    const namedType = types.find(({ name }) => name === session.typeName);
    return {
      ...metadata,
      clientId: session.clientId ?? scenario.clients?.[0]?.id ?? 'client-1',
      typeId: namedType?.id ?? session.typeId ?? DEFAULT_TYPE_ID,
      title: session.title ?? '',
      start: session.start ? Date.parse(session.start) : now,
      durationMin: session.durationMin ?? 60,
      location: session.location ?? null,
      totalPrice: session.totalPrice ?? 0,
      depositAmount: session.depositAmount ?? 0,
      notes: session.notes ?? null,
      status: session.status ?? 'scheduled',
      reminders: remindersBySession.get(metadata.id) ?? [],
    };
  });
}

export function buildPayments({ payments = [], sessions }: Scenario, now: Timestamp): Payment[] {
  return payments.map((payment, index) => ({
    ...buildMetadata(payment, `payment-${index + 1}`, now),
    sessionId: payment.sessionId ?? sessions?.[0]?.id ?? 'session-1',
    amount: payment.amount ?? 10000,
    kind: payment.kind ?? 'other',
    paidOn: payment.paidOn?.slice(0, 10) ?? toDateKey(now),
    method: payment.method ?? null,
    note: payment.note ?? null,
  }));
}

export function buildSettings({ settings = {} }: Scenario): Partial<Settings> {
  const { defaultReminder, lastSyncAt } = settings;
  return {
    ...settings,
    defaultReminder: defaultReminder
      ? { daysBefore: defaultReminder.days, hoursBefore: defaultReminder.hours }
      : null,
    lastSyncAt: lastSyncAt ? Date.parse(lastSyncAt) : null,
  };
}
