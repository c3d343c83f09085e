import { isSameYear } from 'date-fns/isSameYear';

import type { DeviceLocale } from './deviceLocale';
import type { Timestamp } from './records';
import type { TimeInterval } from './timeInterval';

type DateFormatter = (instant: Timestamp | Date) => string;

/** Examples are for `en-US`. The three date formats add the year when it is not the current one. */
export interface DateFormatters {
  /** `2:00 PM` */
  formatTime: DateFormatter;
  /** `2 PM` */
  formatHour: DateFormatter;
  /** `2:00 – 10:00 PM` */
  formatTimeRange: (interval: TimeInterval) => string;
  /** `Jun 12` */
  formatShortDate: DateFormatter;
  /** `Sat, Jun 12` */
  formatMediumDate: DateFormatter;
  /** `Saturday, June 12` */
  formatLongDate: DateFormatter;
  /** `June` */
  formatMonth: DateFormatter;
  /** `Jun` */
  formatShortMonth: DateFormatter;
  /** `J` */
  formatMonthInitial: DateFormatter;
  /** `June 2027` */
  formatMonthAndYear: DateFormatter;
  /** `Sat` */
  formatWeekday: DateFormatter;
}

const DAY_PERIOD_SUFFIX_PATTERN = /\s\D+$/;
const HALF_DAY_MILLISECONDS = 12 * 60 * 60 * 1000;

/** Constructs the `Intl` object on first use, because construction is slow on Hermes. */
function createLazyFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): DateFormatter {
  let formatter: Intl.DateTimeFormat | undefined;
  return (instant) => {
    formatter ??= new Intl.DateTimeFormat(languageTag, { calendar: 'gregory', ...options });
    return formatter.format(instant).replace(/\u202f/g, ' ');
  };
}

function formatRangeWith(formatTime: DateFormatter, { start, end }: TimeInterval): string {
  const startText = formatTime(start);
  const endText = formatTime(end);
  const dayPeriod = DAY_PERIOD_SUFFIX_PATTERN.exec(startText)?.[0];
  const sharesDayPeriod =
    dayPeriod !== undefined && endText.endsWith(dayPeriod) && end - start < HALF_DAY_MILLISECONDS;
  return `${sharesDayPeriod ? startText.slice(0, -dayPeriod.length) : startText} – ${endText}`;
}

export function createDateFormatters(locale: DeviceLocale, now: Timestamp): DateFormatters {
  const { languageTag, uses24HourClock } = locale;

  function createYearAwareFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    const formatWithoutYear = createLazyFormatter(languageTag, options);
    const formatWithYear = createLazyFormatter(languageTag, { ...options, year: 'numeric' });
    return (instant) =>
      isSameYear(instant, now) ? formatWithoutYear(instant) : formatWithYear(instant);
  }

  const formatTime = createLazyFormatter(
    languageTag,
    uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );

  return {
    formatTime,
    formatHour: uses24HourClock
      ? formatTime
      : createLazyFormatter(languageTag, { hour: 'numeric', hourCycle: 'h12' }),
    formatTimeRange: (interval) => formatRangeWith(formatTime, interval),
    formatShortDate: createYearAwareFormatter({ month: 'short', day: 'numeric' }),
    formatMediumDate: createYearAwareFormatter({
      weekday: 'short',
      month: 'short',
      day: 'numeric',
    }),
    formatLongDate: createYearAwareFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatMonth: createLazyFormatter(languageTag, { month: 'long' }),
    formatShortMonth: createLazyFormatter(languageTag, { month: 'short' }),
    formatMonthInitial: createLazyFormatter(languageTag, { month: 'narrow' }),
    formatMonthAndYear: createLazyFormatter(languageTag, { month: 'long', year: 'numeric' }),
    formatWeekday: createLazyFormatter(languageTag, { weekday: 'short' }),
  };
}
