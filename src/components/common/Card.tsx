import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 rounded-card bg-surface p-4">{children}</View>;
}

/** A card whose children are rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
