import type { DeviceLocale } from '../../src/domain/deviceLocale';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
  firstWeekday: 0,
  uses24HourClock: false,
  timeZone: 'America/New_York',
};

export const UK_LOCALE: DeviceLocale = {
  ...US_LOCALE,
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  firstWeekday: 1,
  uses24HourClock: true,
};

export const GERMAN_LOCALE: DeviceLocale = {
  ...UK_LOCALE,
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  groupingSeparator: '.',
};
