import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PaneContext } from '../../context/PaneContext';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { paneStore } from '../../store/paneStore';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface DetailHeaderProps {
  title?: string;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function DetailHeader({ title, children }: DetailHeaderProps): ReactElement {
  const { closeDetail } = useDetailNavigation();
  const tabName = useContext(PaneContext);
  // Beside its list a detail needs no way back, but the calendar's pane returns to the day.
  const hasBackButton = paneStore.useSelector(
    (panes) => tabName === null || tabName === 'Calendar' || panes[tabName].length > 1,
  );

  return (
    <View className="w-full max-w-content flex-row items-center gap-2 self-center px-gutter pb-2 pt-3">
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={closeDetail} />}
      <View className={`min-h-touch flex-1 justify-center ${hasBackButton ? 'pl-1' : ''}`}>
        {title ? (
          <Text role="heading" variant="title">
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
