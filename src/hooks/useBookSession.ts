import type { DateKey } from '../domain/records';
import { useRootNavigation } from './useDetailNavigation';

/** Returns a function that opens the Session Editor for a new session. */
export function useBookSession(): (prefill?: { date?: DateKey; clientId?: string }) => void {
  const navigation = useRootNavigation();
  return (prefill) =>
    navigation.navigate('SessionEditor', { source: { mode: 'create', ...prefill } });
}
