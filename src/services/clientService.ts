import { parseDigits } from 'libphonenumber-js';

import { listClientCandidates } from '../database/clientRepository';
import { listClientSessions } from '../database/sessionRepository';
import { pickChangedFields } from '../domain/changedFields';
import { matchClients, type ClientMatches, type MatchCriteria } from '../domain/clientMatch';
import { parseNationalNumber } from '../domain/phoneNumber';
import type { Client, ClientFields } from '../domain/records';
import { normalizeText } from '../domain/search';
import { commitChanges } from './commitChanges';
import type { ServiceContext } from './serviceContext';

/** `original` is the client as the editor loaded it, or `null` for a new client. */
export function saveClient(
  context: ServiceContext,
  original: Client | null,
  fields: ClientFields,
): Promise<Client> {
  return commitChanges(context, (writer) =>
    original
      ? writer.updateRecord('client', original.id, {
          ...pickChangedFields(original, fields),
          deleted: false,
        })
      : writer.createRecord('client', fields),
  );
}

/** Deletes nothing and returns `false` while the client has sessions. */
export function deleteClient(context: ServiceContext, clientId: string): Promise<boolean> {
  return commitChanges(context, async (writer) => {
    const sessions = await listClientSessions(writer.executor, [clientId]);
    if (sessions.length > 0) return false;
    await writer.updateRecord('client', clientId, { deleted: true });
    return true;
  });
}

export async function restoreClient(context: ServiceContext, clientId: string): Promise<void> {
  await commitChanges(context, (writer) =>
    writer.updateRecord('client', clientId, { deleted: false }),
  );
}

export async function findMatchingClients(
  context: ServiceContext,
  criteria: MatchCriteria,
  excludedClientId?: string,
): Promise<ClientMatches> {
  const { regionCode } = context.locale.getLocale();
  const phone = criteria.phone ?? '';
  const searchFragments = [
    normalizeText(criteria.name ?? ''),
    normalizeText(criteria.email ?? ''),
    parseNationalNumber(phone, regionCode) ?? parseDigits(phone),
  ].filter(Boolean);
  const candidates = await context.database.read((executor) =>
    listClientCandidates(executor, criteria.contactRef ?? null, searchFragments),
  );
  const otherClients = candidates.filter(({ id }) => id !== excludedClientId);
  return matchClients(otherClients, criteria, regionCode);
}
