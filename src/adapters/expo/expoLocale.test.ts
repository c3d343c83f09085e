import { getExpoLocale } from './expoLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'en-US',
      languageCode: 'en',
      languageScriptCode: null,
      regionCode: 'NL',
      currencyCode: 'EUR',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
    },
  ],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true, timeZone: 'Europe/Amsterdam' }],
}));

test("combines the language with the device's region and settings", () => {
  expect(getExpoLocale()).toEqual({
    languageTag: 'en-NL',
    regionCode: 'NL',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
    firstWeekday: 1,
    uses24HourClock: true,
    timeZone: 'Europe/Amsterdam',
  });
});
