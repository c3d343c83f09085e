import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SafeScreen } from '../components/layout/SafeScreen';
import { PaneContext } from '../context/PaneContext';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { paneStore } from '../store/paneStore';
import { DetailContent } from './DetailScreen';
import type { TabName } from './routes';

const LIST_PANE_CLASS = 'w-[48%] max-w-[400px]';
const DAY_PANE_CLASS = 'w-[43%] min-w-[336px] max-w-[400px]';

interface SplitViewProps {
  tabName: TabName;
  /** The right-hand pane's content while nothing is selected. */
  defaultPane: ReactNode;
  children: ReactNode;
}

/** Adds the right-hand pane in a wide window. `children` stay mounted when the layout changes. */
export function SplitView({ tabName, defaultPane, children }: SplitViewProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const route = paneStore.useSelector((panes) => panes[tabName].at(-1));
  const isListNarrow = isWideLayout && tabName !== 'Calendar';

  return (
    <PaneContext value={isWideLayout ? tabName : null}>
      <SafeScreen>
        <View className="flex-1 flex-row">
          <View className={isListNarrow ? LIST_PANE_CLASS : 'flex-1'}>{children}</View>
          {isWideLayout && (
            <View className={`border-l border-divider ${isListNarrow ? 'flex-1' : DAY_PANE_CLASS}`}>
              {route ? <DetailContent route={route} /> : defaultPane}
            </View>
          )}
        </View>
      </SafeScreen>
    </PaneContext>
  );
}
