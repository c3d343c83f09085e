import { loadAddressBook, type AddressBook } from '../services/contactImportService';
import { SNAPSHOT_OPTIONS, useServiceQuery, type QueryState } from './useServiceQuery';

/** Asks for permission once, then loads the contacts again on each return to the foreground. */
export function useAddressBook(): QueryState<AddressBook> {
  const permission = useServiceQuery(
    ['contactsPermissionRequest'],
    ({ contacts }) => contacts.requestPermission(),
    SNAPSHOT_OPTIONS,
  );
  return useServiceQuery(['addressBook', permission.status], loadAddressBook, {
    dependencies: ['device'],
    isUncached: true,
    enabled: !permission.isPending,
  });
}
