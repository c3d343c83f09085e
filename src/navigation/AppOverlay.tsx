import type { ReactElement } from 'react';

import { ToastHost } from '../components/common/ToastHost';
import { RestoreConflictSheet } from '../components/schedule/RestoreConflictSheet';
import { useCalendarProblemToasts } from '../hooks/useCalendarProblemToasts';
import { useEnvironmentUpdates } from '../hooks/useEnvironmentUpdates';
import { restoreConflictStore } from '../store/restoreConflictStore';
import type { RootNavigationRef } from './routes';
import { usePaneMigration } from './usePaneMigration';
import { useSessionLinks } from './useSessionLinks';
import { useTimeZoneReload } from './useTimeZoneReload';

/** The effects and overlays that belong to no screen. Mount it once `navigation` is ready. */
export function AppOverlay({ navigation }: { navigation: RootNavigationRef }): ReactElement {
  useEnvironmentUpdates();
  useCalendarProblemToasts();
  usePaneMigration(navigation);
  useSessionLinks(navigation);
  useTimeZoneReload(navigation);
  const blockedRestore = restoreConflictStore.useSelector((state) => state.blockedRestore);

  return (
    <>
      <ToastHost />
      {blockedRestore && (
        <RestoreConflictSheet
          blockedRestore={blockedRestore}
          onOpenEditor={(source) => navigation.navigate('SessionEditor', { source })}
        />
      )}
    </>
  );
}
