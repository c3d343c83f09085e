import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';

import { PaneContext } from '../context/PaneContext';
import { buildResetAction, splitRootState } from '../navigation/rootState';
import type { DetailRoute, RootNavigation } from '../navigation/routes';
import { paneStore } from '../store/paneStore';
import { useIsWideLayout } from './useIsWideLayout';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

interface DetailNavigation {
  /** From a list: replaces the pane's content. */
  openDetail: (route: DetailRoute) => void;
  /** From another detail, which stays underneath. */
  pushDetail: (route: DetailRoute) => void;
  closeDetail: () => void;
}

/** Navigates in the right-hand pane when there is one, and in the root stack otherwise. */
export function useDetailNavigation(): DetailNavigation {
  const navigation = useRootNavigation();
  const tabName = useContext(PaneContext);
  const { setState } = paneStore.useStoreApi();

  if (tabName === null) {
    return {
      openDetail: (route) => navigation.navigate('Detail', route),
      pushDetail: (route) => navigation.push('Detail', route),
      closeDetail() {
        if (navigation.isFocused()) navigation.goBack();
      },
    };
  }
  return {
    openDetail: (route) => setState({ [tabName]: [route] }),
    pushDetail: (route) => setState((panes) => ({ [tabName]: [...panes[tabName], route] })),
    closeDetail: () => setState((panes) => ({ [tabName]: panes[tabName].slice(0, -1) })),
  };
}

/** Whether the list row with this id is the one that the right-hand pane was opened from. */
export function useIsSelectedInPane(id: string): boolean {
  const tabName = useContext(PaneContext);
  return paneStore.useSelector((panes) => tabName !== null && panes[tabName][0]?.id === id);
}

/** Cuts the stack at the first detail of the same kind, so that the list highlights `route`. */
function addToPaneStack(stack: DetailRoute[], route: DetailRoute): DetailRoute[] {
  if (stack.at(-1)?.id === route.id) return stack;
  const replacedIndex = stack.findIndex(({ kind }) => kind === route.kind);
  return [...(replacedIndex === -1 ? stack : stack.slice(0, replacedIndex)), route];
}

/**
 * For a modal screen: returns a function that closes the topmost modals and shows `route`, in
 * place of the detail below them if that is of the same kind.
 */
export function useCloseToDetail(): (route: DetailRoute) => void {
  const navigation = useRootNavigation();
  const isWideLayout = useIsWideLayout();
  const panes = paneStore.useStoreApi();

  return (route) => {
    const state = navigation.getState();
    const baseIndex = state.routes.findLastIndex(
      ({ name }) => name === 'Tabs' || name === 'Detail',
    );
    const baseParams = state.routes[baseIndex]?.params ?? {};
    if (isWideLayout && baseIndex === 0) {
      const { activeTab } = splitRootState(state);
      const stack = panes.getState()[activeTab];
      panes.setState({ [activeTab]: addToPaneStack(stack, route) });
      navigation.popToTop();
    } else if ('kind' in baseParams && baseParams.kind === route.kind) {
      navigation.popTo('Detail', route);
    } else {
      const keptRoutes = state.routes.slice(0, baseIndex + 1);
      navigation.dispatch(buildResetAction([...keptRoutes, { name: 'Detail', params: route }]));
    }
  };
}
