import type { UseQueryResult } from '@tanstack/react-query';

import { findRecords } from '../database/recordStorage';
import { countSessionsOfType } from '../database/sessionRepository';
import { listSessionTypes } from '../database/sessionTypeRepository';
import type { SessionType } from '../domain/records';
import { useDatabaseQuery } from './useServiceQuery';

/** `includedTypeId` is listed even when it is deleted, because it still labels its sessions. */
export function useSessionTypes(includedTypeId?: string): UseQueryResult<SessionType[]> {
  return useDatabaseQuery(
    ['sessionTypes', includedTypeId],
    async (executor) => {
      const types = await listSessionTypes(executor);
      if (!includedTypeId || types.some(({ id }) => id === includedTypeId)) return types;
      return [...types, ...(await findRecords(executor, 'sessionType', [includedTypeId]))];
    },
    { dependencies: ['sessionType'] },
  );
}

export function useTypeSessionCount(typeId: string): number | undefined {
  return useDatabaseQuery(['typeSessionCount', typeId], (executor) =>
    countSessionsOfType(executor, typeId),
  ).data;
}
