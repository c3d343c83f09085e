import { useWindowDimensions } from 'react-native';

import { layout } from '../theme/tokens';

/** Whether the live window width selects two panes and centred dialogs. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= layout.twoPaneMinWidth;
}
