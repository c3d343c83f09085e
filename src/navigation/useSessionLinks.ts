import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesProvider';
import { combineSubscriptions } from '../domain/emitter';
import { parseSessionLink } from '../domain/sessionLink';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { paneStore } from '../store/paneStore';
import { splitRootState } from './rootState';
import type { DetailRoute, RootNavigationRef } from './routes';

/** Opens the session of a tapped notification or deep link. An open editor keeps its draft. */
export function useSessionLinks(navigation: RootNavigationRef): void {
  const { notifications, links } = useServices();
  const isWideLayout = useIsWideLayout();
  const panes = paneStore.useStoreApi();

  const openSession = useEffectEvent((sessionId: string | null) => {
    if (sessionId === null) return;
    const route: DetailRoute = { kind: 'session', id: sessionId };
    const { modalRoutes } = splitRootState(navigation.getRootState());
    if (isWideLayout && modalRoutes.length === 0) {
      panes.setState({ Sessions: [route] });
      navigation.navigate('Tabs', { screen: 'Sessions' });
    } else {
      navigation.navigate('Detail', route);
    }
  });

  useEffect(
    () =>
      combineSubscriptions(
        notifications.subscribeToTaps((sessionId) => openSession(sessionId)),
        links.subscribeToIncomingUrls((url) => openSession(parseSessionLink(url))),
      ),
    [notifications, links],
  );
}
