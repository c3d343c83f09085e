import type { UseQueryResult } from '@tanstack/react-query';

import type { DeviceCalendar } from '../adapters/calendar';
import { usePermission } from './usePermission';
import { useServiceQuery } from './useServiceQuery';

/** The data is `null` without calendar access. */
export function useWritableCalendars(): UseQueryResult<DeviceCalendar[] | null> {
  const { status } = usePermission('calendar');
  return useServiceQuery(
    ['writableCalendars', status],
    async ({ calendar }) => (status === 'granted' ? calendar.listWritableCalendars() : null),
    { dependencies: ['device'], enabled: status !== undefined },
  );
}
