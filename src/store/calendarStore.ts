import { shiftByMonths, toMonthKey } from '../domain/calendarDays';
import type { DateKey } from '../domain/records';
import { createScopedStore } from './createScopedStore';
import { environmentStore } from './environmentStore';
import { paneStore } from './paneStore';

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

export const calendarStore = createScopedStore<CalendarState>((services, setState, getState) => {
  const environment = environmentStore.getStore(services);

  function selectDate(selectedDate: DateKey): void {
    setState({ selectedDate });
    paneStore.getStore(services).setState({ Calendar: [] });
  }

  function showMonthOf(dateKey: DateKey): void {
    const { today } = environment.getState();
    selectDate(toMonthKey(dateKey) === toMonthKey(today) ? today : dateKey);
  }

  // A selection of today stays on today when the date changes.
  environment.subscribe(({ today }, previous) => {
    if (getState().selectedDate === previous.today) setState({ selectedDate: today });
  });

  return {
    selectedDate: environment.getState().today,
    actions: {
      selectDate,
      showMonthOf,
      shiftMonth: (monthCount) => showMonthOf(shiftByMonths(getState().selectedDate, monthCount)),
    },
  };
});

export function useCalendarActions(): CalendarActions {
  return calendarStore.useSelector(({ actions }) => actions);
}
