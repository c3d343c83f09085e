import type { ReactElement } from 'react';

import { ToastHost } from '../components/common/ToastHost';
import { useCalendarProblemToasts } from '../hooks/useCalendarProblemToasts';
import { useEnvironmentUpdates } from '../hooks/useEnvironmentUpdates';
import type { RootNavigationRef } from './routes';
import { usePaneMigration } from './usePaneMigration';
import { useSessionLinks } from './useSessionLinks';
import { useTimeZoneReload } from './useTimeZoneReload';

/** The effects and toasts that belong to no screen. Mount it once `navigation` is ready. */
export function AppOverlay({ navigation }: { navigation: RootNavigationRef }): ReactElement {
  useEnvironmentUpdates();
  useCalendarProblemToasts();
  usePaneMigration(navigation);
  useSessionLinks(navigation);
  useTimeZoneReload(navigation);
  return <ToastHost />;
}
