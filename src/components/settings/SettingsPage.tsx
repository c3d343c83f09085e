import type { ReactElement, ReactNode } from 'react';

import { Text } from '../common/Text';
import { DetailHeader } from '../layout/DetailHeader';
import { ScrollContent } from '../layout/ScrollContent';

interface SettingsPageProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SettingsPage({ title, description, children }: SettingsPageProps): ReactElement {
  return (
    <>
      <DetailHeader title={title} />
      <ScrollContent>
        <Text variant="small" tone="textSecondary" className="pb-1">
          {description}
        </Text>
        {children}
      </ScrollContent>
    </>
  );
}
