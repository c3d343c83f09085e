import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesProvider';
import { isRuntimeInTimeZone } from '../domain/timeZone';
import { useLocale, useNow } from '../store/environmentStore';
import { splitRootState } from './rootState';
import type { RootNavigationRef } from './routes';

/**
 * Hermes can keep its launch time zone after the device's has changed. This restarts the runtime
 * in that case, at the first clock update when no editor is open.
 */
export function useTimeZoneReload(navigation: RootNavigationRef): void {
  const { appState } = useServices();
  const now = useNow();
  const { timeZone } = useLocale();
  const [launchTimeZone] = useState(timeZone);

  useEffect(() => {
    if (timeZone === launchTimeZone || isRuntimeInTimeZone(timeZone, now)) return;
    if (splitRootState(navigation.getRootState()).modalRoutes.length === 0)
      void appState.reloadApp();
  }, [timeZone, launchTimeZone, now, navigation, appState]);
}
