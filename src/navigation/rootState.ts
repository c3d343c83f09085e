import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { DetailRoute, TabName } from './routes';

type StackRoute = NavigationState['routes'][number];

interface RootStateParts {
  tabsRoute: StackRoute;
  activeTab: TabName;
  /** The details directly above the tabs. */
  detailRoutes: (StackRoute & { params: DetailRoute })[];
  /** The first editor or picker, and everything above it. */
  modalRoutes: StackRoute[];
}

export function splitRootState(state: Pick<NavigationState, 'routes'> | undefined): RootStateParts {
  const [tabsRoute, ...routes] = state?.routes ?? [];
  if (!tabsRoute) throw new Error('root navigation state has no routes');
  const modalIndex = routes.findIndex(({ name }) => name !== 'Detail');
  const detailCount = modalIndex === -1 ? routes.length : modalIndex;
  return {
    tabsRoute,
    activeTab: (getFocusedRouteNameFromRoute(tabsRoute) ?? 'Calendar') as TabName,
    detailRoutes: routes.slice(0, detailCount) as RootStateParts['detailRoutes'],
    modalRoutes: routes.slice(detailCount),
  };
}

/** A route that keeps its `key` stays mounted, with its state. */
export function buildResetAction(routes: { name: string; params?: object }[]): NavigationAction {
  return CommonActions.reset({ index: routes.length - 1, routes });
}
