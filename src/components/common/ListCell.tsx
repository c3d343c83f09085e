import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell container. FlashList throws when a layout event arrives for an index that a
 * search has just removed, so events go only to the handler of the cell's current index.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
