import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../../domain/deviceLocale';

export function getExpoLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const { languageCode, languageScriptCode, regionCode } = locale;
  return {
    // `locale.languageTag` carries the language's region, which can differ from the device's.
    languageTag: [languageCode ?? 'en', languageScriptCode, regionCode].filter(Boolean).join('-'),
    regionCode,
    currencyCode: locale.currencyCode ?? 'USD',
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ',',
    // expo-localization numbers Sunday as 1.
    firstWeekday: ((calendar.firstWeekday ?? 1) - 1) as Day,
    uses24HourClock: calendar.uses24hourClock ?? false,
    timeZone: calendar.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
