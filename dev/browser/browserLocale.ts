import type { Day } from 'date-fns';

import type { DeviceLocale } from '../../src/domain/deviceLocale';

/** Browsers do not expose a region's currency. Unlisted regions use US dollars. */
const REGIONS_BY_CURRENCY: Record<string, string[]> = {
  EUR: ['AT', 'BE', 'DE', 'ES', 'FI', 'FR', 'GR', 'IE', 'IT', 'NL', 'PT'],
  AUD: ['AU'],
  BRL: ['BR'],
  CAD: ['CA'],
  CHF: ['CH'],
  GBP: ['GB'],
  INR: ['IN'],
  JPY: ['JP'],
  SEK: ['SE'],
};

export function getBrowserLocale(): DeviceLocale {
  const languageTag = navigator.language.replace(/@.*/, '');
  const locale = new Intl.Locale(languageTag).maximize();
  const regionCode = locale.region ?? 'US';
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1234567.5);
  const { hour12, timeZone } = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  const [currencyCode = 'USD'] =
    Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => regions.includes(regionCode)) ?? [];

  return {
    languageTag,
    regionCode,
    currencyCode,
    decimalSeparator: numberParts.find(({ type }) => type === 'decimal')?.value ?? '.',
    groupingSeparator: numberParts.find(({ type }) => type === 'group')?.value ?? ',',
    firstWeekday: (locale.getWeekInfo().firstDay % 7) as Day,
    uses24HourClock: !hour12,
    timeZone,
  };
}
