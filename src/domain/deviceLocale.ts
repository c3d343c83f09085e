import type { Day } from 'date-fns';

export interface DeviceLocale {
  /** BCP 47 tag of the device's language and region, such as `en-NL`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  currencyCode: string;
  decimalSeparator: string;
  groupingSeparator: string;
  /** 0 is Sunday. */
  firstWeekday: Day;
  uses24HourClock: boolean;
  timeZone: string;
}
