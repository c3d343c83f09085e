import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { refreshQueries, type QueryDependency } from '../context/queryClient';
import { useServices } from '../context/ServicesProvider';
import { combineSubscriptions } from '../domain/emitter';
import { RECORD_TYPES } from '../domain/records';
import { reconcileReminders } from '../services/reminderService';
import { environmentStore, readEnvironment } from '../store/environmentStore';

/** Reads the clock and the locale again at each full minute and on return to the foreground. */
export function useEnvironmentUpdates(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const store = environmentStore.useStoreApi();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleUpdate(): void {
      const delayMs = millisecondsInMinute - (services.clock.getNow() % millisecondsInMinute);
      clearTimeout(timer);
      timer = setTimeout(() => updateEnvironment(['clock']), delayMs);
    }

    function updateEnvironment(changes: QueryDependency[]): void {
      const previous = store.getState();
      const environment = readEnvironment(services, previous);
      const hasLocaleChanged = environment.formatters !== previous.formatters;
      store.setState(environment);
      refreshQueries(queryClient, hasLocaleChanged ? [...changes, ...RECORD_TYPES] : changes);
      if (hasLocaleChanged) void reconcileReminders(services);
      scheduleUpdate();
    }

    scheduleUpdate();
    return combineSubscriptions(
      services.appState.subscribe((isActive) => {
        if (isActive) updateEnvironment(['clock', 'device']);
      }),
      () => clearTimeout(timer),
    );
  }, [services, queryClient, store]);
}
