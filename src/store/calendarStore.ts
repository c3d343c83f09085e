import { shiftByMonths, toMonthKey } from '../domain/calendarDays';
import { toDateKey } from '../domain/dateKey';
import type { DateKey } from '../domain/records';
import { createScopedStore } from './createScopedStore';

interface CalendarActions {
  selectDate: (dateKey: DateKey) => void;
  /** Selects today when it is in the month of `dateKey`, and `dateKey` otherwise. */
  showMonthOf: (dateKey: DateKey) => void;
  shiftMonth: (monthCount: number) => void;
}

interface CalendarState {
  /** The visible month is always this date's month. */
  selectedDate: DateKey;
  actions: CalendarActions;
}

export const calendarStore = createScopedStore<CalendarState>(({ clock }, setState) => {
  function preferToday(dateKey: DateKey): DateKey {
    const today = toDateKey(clock.getNow());
    return toMonthKey(dateKey) === toMonthKey(today) ? today : dateKey;
  }

  return {
    selectedDate: toDateKey(clock.getNow()),
    actions: {
      selectDate: (selectedDate) => setState({ selectedDate }),
      showMonthOf: (dateKey) => setState({ selectedDate: preferToday(dateKey) }),
      shiftMonth: (monthCount) =>
        setState(({ selectedDate }) => ({
          selectedDate: preferToday(shiftByMonths(selectedDate, monthCount)),
        })),
    },
  };
});

export function useCalendarActions(): CalendarActions {
  return calendarStore.useSelector(({ actions }) => actions);
}
