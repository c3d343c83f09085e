import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import type { CalendarProblem } from '../services/serviceContext';
import { useShowToast } from '../store/toastStore';

const PROBLEM_MESSAGES: Record<CalendarProblem, string> = {
  permissionDenied: "Saved, but your device calendar wasn't updated: calendar access is off.",
  noWritableCalendar: 'Saved, but no calendar on this device can take new events.',
  writeFailed: "Saved, but your device calendar wasn't updated. Safelight will try again.",
  chosenCalendarMissing: 'Your chosen calendar is gone, so the event went to your default one.',
};

export function useCalendarProblemToasts(): void {
  const { calendarProblems } = useServices();
  const showToast = useShowToast();
  useEffect(
    () =>
      calendarProblems.subscribe((problem) =>
        showToast({ message: PROBLEM_MESSAGES[problem], tone: 'warning' }),
      ),
    [calendarProblems, showToast],
  );
}
