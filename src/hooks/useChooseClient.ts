import { useCloseToDetail, useRootNavigation } from './useDetailNavigation';

/** Ends a client flow: returns the client to the open Session Editor, or shows the client. */
export function useChooseClient(isBooking: boolean): (clientId: string) => void {
  const navigation = useRootNavigation();
  const closeToDetail = useCloseToDetail();
  return (clientId) => {
    if (isBooking) navigation.popTo('SessionEditor', { pickedClientId: clientId }, { merge: true });
    else closeToDetail({ kind: 'client', id: clientId });
  };
}
