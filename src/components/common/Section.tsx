import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="small" weight="semibold" tone="textSecondary" className="shrink">
      {children}
    </Text>
  );
}

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className={`flex-row items-center justify-between ${action ? '-mt-1' : 'py-2'}`}>
        <SectionTitle>{title}</SectionTitle>
        {action && <TextButton {...action} />}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
