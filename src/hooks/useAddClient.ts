import type { ClientFields } from '../domain/records';
import { useRootNavigation } from './useDetailNavigation';

interface AddClient {
  openClientEditor: (prefill?: Partial<ClientFields>) => void;
  openContactImport: () => void;
}

export function useAddClient(isBooking: boolean): AddClient {
  const navigation = useRootNavigation();
  return {
    openClientEditor: (prefill) => navigation.navigate('ClientEditor', { prefill, isBooking }),
    openContactImport: () => navigation.navigate('ContactImport', { isBooking }),
  };
}
