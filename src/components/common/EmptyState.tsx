import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { applyOpacity, colors, type ColorName } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: ColorName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Fills the space of the missing content, and scrolls when that space is too small. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerClassName="grow items-center justify-center px-7 py-6"
    >
      <View
        className="rounded-full p-5"
        style={{ backgroundColor: applyOpacity(colors[tone], 0.07) }}
      >
        <View
          className="h-[92px] w-[92px] items-center justify-center rounded-full"
          style={{ backgroundColor: applyOpacity(colors[tone]) }}
        >
          <Icon name={icon} size={44} tone={tone} />
        </View>
      </View>
      <Text role="heading" variant="title" className="mt-6 max-w-full text-center">
        {title}
      </Text>
      <Text tone="textSecondary" className="mt-2 w-full max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-6 min-w-56 max-w-full gap-2">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}
