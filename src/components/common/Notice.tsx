import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { applyOpacity, colors, type ColorName } from '../../theme/tokens';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function getNoticeStyle(tone: ColorName): ViewStyle {
  return {
    borderColor: applyOpacity(colors[tone], 0.4),
    backgroundColor: applyOpacity(colors[tone], 0.08),
  };
}

interface NoticeProps {
  title: string;
  message?: string;
  tone?: ColorName;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon,
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(title);
  return (
    <View
      className="flex-row items-center gap-3 rounded-control border px-3.5"
      style={getNoticeStyle(tone)}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <View className="flex-1 py-3">
        <Text variant="small" weight={message ? 'semibold' : 'medium'}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}
