import type { DeviceContact } from '../domain/deviceContact';
import type { PermissionAdapter } from './permission';

export interface ContactsAdapter extends PermissionAdapter {
  /** Whether the user has shared only selected contacts, which iOS 18 allows. */
  isAccessLimited: () => Promise<boolean>;
  /** Shows the system's picker for extending limited access. */
  presentAccessPicker: () => Promise<void>;
  listContacts: () => Promise<DeviceContact[]>;
}
