import { isSameYear } from 'date-fns/isSameYear';

import { createDateFormatters, type DateFormatters } from '../domain/dateFormatters';
import { toDateKey } from '../domain/dateKey';
import type { DeviceLocale } from '../domain/deviceLocale';
import type { DateKey, Timestamp } from '../domain/records';
import type { ServiceContext } from '../services/serviceContext';
import { createScopedStore } from './createScopedStore';

/** The device's clock and locale, as of the last minute or return to the foreground. */
interface Environment {
  now: Timestamp;
  today: DateKey;
  locale: DeviceLocale;
  formatters: DateFormatters;
}

/** Reuses the unchanged objects of `previous`, so that their subscribers do not re-render. */
export function readEnvironment(services: ServiceContext, previous?: Environment): Environment {
  const now = services.clock.getNow();
  const today = toDateKey(now);
  const locale = services.locale.getLocale();
  const canReuseFormatters =
    previous &&
    JSON.stringify(previous.locale) === JSON.stringify(locale) &&
    isSameYear(previous.now, now);
  return canReuseFormatters
    ? { ...previous, now, today }
    : { now, today, locale, formatters: createDateFormatters(locale, now) };
}

export const environmentStore = createScopedStore<Environment>((services) =>
  readEnvironment(services),
);

export const useNow = (): Timestamp => environmentStore.useSelector(({ now }) => now);
export const useToday = (): DateKey => environmentStore.useSelector(({ today }) => today);
export const useLocale = (): DeviceLocale => environmentStore.useSelector(({ locale }) => locale);
export const useFormatters = (): DateFormatters =>
  environmentStore.useSelector(({ formatters }) => formatters);
