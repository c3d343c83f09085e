import type { ReactElement, ReactNode } from 'react';

import { Text } from './Text';

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="small" tone="textMuted">
      {children}
    </Text>
  );
}
