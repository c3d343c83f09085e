import { useEffect } from 'react';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { paneStore } from '../store/paneStore';
import { buildResetAction, splitRootState } from './rootState';
import type { RootNavigationRef } from './routes';

/** Moves the open details between the root stack and the pane when the layout changes. */
export function usePaneMigration(navigation: RootNavigationRef): void {
  const isWideLayout = useIsWideLayout();
  const panes = paneStore.useStoreApi();

  useEffect(() => {
    const { tabsRoute, activeTab, detailRoutes, modalRoutes } = splitRootState(
      navigation.getRootState(),
    );
    const paneStack = panes.getState()[activeTab];
    if (isWideLayout && detailRoutes.length > 0) {
      panes.setState({ [activeTab]: detailRoutes.map(({ params }) => params) });
      navigation.dispatch(buildResetAction([tabsRoute, ...modalRoutes]));
    } else if (!isWideLayout && paneStack.length > 0) {
      panes.setState({ [activeTab]: [] });
      const movedRoutes = paneStack.map((params) => ({ name: 'Detail', params }));
      navigation.dispatch(buildResetAction([tabsRoute, ...movedRoutes, ...modalRoutes]));
    }
  }, [isWideLayout, navigation, panes]);
}
