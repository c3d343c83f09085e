import { createContext } from 'react';

import type { CalendarMonth } from '../../domain/calendarMonth';

export interface MonthGridState {
  month: CalendarMonth;
  highlightedTypeId: string | null;
  /** Set in a wide window, where cells are tall and name their clients. */
  tallCellHeight: number | null;
}

/** Excludes the selected date, so that selecting a day re-renders only the two cells involved. */
export const MonthGridContext = createContext<MonthGridState | null>(null);
