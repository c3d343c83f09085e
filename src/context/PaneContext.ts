import { createContext } from 'react';

import type { TabName } from '../navigation/routes';

/** The tab whose two panes surround the component, or `null` in a single-pane layout. */
export const PaneContext = createContext<TabName | null>(null);
