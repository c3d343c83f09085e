import { createStore, useStore, type StoreApi } from 'zustand';

import { useServices } from '../context/ServicesProvider';
import { memoizeByReference } from '../domain/memoize';
import type { ServiceContext } from '../services/serviceContext';

interface ScopedStore<State> {
  useSelector: <Slice>(selector: (state: State) => Slice) => Slice;
  useStoreApi: () => StoreApi<State>;
  getStore: (services: ServiceContext) => StoreApi<State>;
}

/** Defines a zustand store that has one instance for each app instance, not one for the module. */
export function createScopedStore<State>(
  createState: (
    services: ServiceContext,
    setState: StoreApi<State>['setState'],
    getState: () => State,
  ) => State,
): ScopedStore<State> {
  const getStore = memoizeByReference((services: ServiceContext) =>
    createStore<State>((setState, getState) => createState(services, setState, getState)),
  );
  const useStoreApi = (): StoreApi<State> => getStore(useServices());
  return { getStore, useStoreApi, useSelector: (selector) => useStore(useStoreApi(), selector) };
}
