import { lightFormat } from 'date-fns/lightFormat';

import type { Timestamp } from './records';

/** Whether `Date` computes the same local time for `instant` as `timeZone` does. */
export function isRuntimeInTimeZone(timeZone: string, instant: Timestamp): boolean {
  const options = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  return (
    new Intl.DateTimeFormat('en-GB', options).format(instant) === lightFormat(instant, 'HH:mm')
  );
}
