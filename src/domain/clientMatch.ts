import { getPhoneComparisonKey } from './phoneNumber';
import type { Client } from './records';
import { normalizeText } from './search';

const MATCH_FIELDS = ['contactRef', 'phone', 'email', 'name'] as const;
export type MatchField = (typeof MATCH_FIELDS)[number];

export type MatchCriteria = Partial<Record<MatchField, string | null>>;

/** The first existing client that shares each field. */
export type ClientMatches = Partial<Record<MatchField, Client>>;

function getComparisonKey(field: MatchField, value: string, regionCode: string | null): string {
  if (field === 'phone') return getPhoneComparisonKey(value, regionCode);
  if (field === 'email') return value.trim().toLowerCase();
  return field === 'name' ? normalizeText(value) : value;
}

function listFieldValues(client: Client, field: MatchField): string[] {
  const secondaryValue = field === 'contactRef' ? null : client.secondaryContact?.[field];
  return [client[field], secondaryValue].flatMap((value) => value ?? []);
}

/** Compares `criteria` with each candidate and with the candidate's secondary contact. */
export function matchClients(
  candidates: Client[],
  criteria: MatchCriteria,
  regionCode: string | null,
): ClientMatches {
  const matches: ClientMatches = {};
  for (const field of MATCH_FIELDS) {
    const key = getComparisonKey(field, criteria[field] ?? '', regionCode);
    if (key === '') continue;
    const match = candidates.find((client) =>
      listFieldValues(client, field).some(
        (value) => getComparisonKey(field, value, regionCode) === key,
      ),
    );
    if (match) matches[field] = match;
  }
  return matches;
}
