import { useWindowDimensions } from 'react-native';

import { layout } from '../theme/tokens';

/** Whether the live window fits two panes and centred dialogs. A phone in landscape does not. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= layout.twoPaneMinWidth && height >= layout.twoPaneMinHeight;
}
