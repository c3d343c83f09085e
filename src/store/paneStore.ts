import type { DetailRoute, TabName } from '../navigation/routes';
import { createScopedStore } from './createScopedStore';

/** The stack of details in each tab's right-hand pane. The last entry is the visible one. */
export const paneStore = createScopedStore<Record<TabName, DetailRoute[]>>(() => ({
  Calendar: [],
  Sessions: [],
  Clients: [],
  Payments: [],
  Settings: [],
}));
