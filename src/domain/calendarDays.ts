import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

import { parseDateKey, toDateKey } from './dateKey';
import type { DateKey } from './records';
import { calculateOverlapMinutes, type TimeInterval } from './timeInterval';

/** The `DateKey` of the first day of a month. */
export type MonthKey = DateKey;

export function toMonthKey(dateKey: DateKey): MonthKey {
  return `${dateKey.slice(0, 7)}-01`;
}

/** Keeps the day of the month, or uses the last day of a shorter month. */
export function shiftByMonths(dateKey: DateKey, monthCount: number): DateKey {
  return toDateKey(addMonths(parseDateKey(dateKey), monthCount));
}

export function getMonthInterval(monthKey: MonthKey): TimeInterval {
  const start = parseDateKey(monthKey);
  return { start: start.getTime(), end: endOfMonth(start).getTime() + 1 };
}

/** Covers the whole weeks that the month's grid shows. */
export function getGridInterval(monthKey: MonthKey, weekStartsOn: Day): TimeInterval {
  const monthStart = parseDateKey(monthKey);
  return {
    start: startOfWeek(monthStart, { weekStartsOn }).getTime(),
    end: endOfWeek(endOfMonth(monthStart), { weekStartsOn }).getTime() + 1,
  };
}

export function filterByInterval<Item extends TimeInterval>(
  items: Item[],
  interval: TimeInterval,
): Item[] {
  return items.filter((item) => calculateOverlapMinutes(item, interval) > 0);
}

/** An item belongs to every local day that its interval touches. The order of `items` is kept. */
export function groupByDay<Item extends TimeInterval>(items: Item[]): Map<DateKey, Item[]> {
  const itemsByDay = new Map<DateKey, Item[]>();
  for (const item of items) {
    let day = startOfDay(item.start);
    while (day.getTime() < item.end) {
      const dateKey = toDateKey(day);
      itemsByDay.set(dateKey, [...(itemsByDay.get(dateKey) ?? []), item]);
      day = startOfDay(addDays(day, 1));
    }
  }
  return itemsByDay;
}
