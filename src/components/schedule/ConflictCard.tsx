import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { toDateKey } from '../../domain/dateKey';
import { formatDuration, joinTexts } from '../../domain/textFormat';
import { calculateOverlapMinutes, type TimeInterval } from '../../domain/timeInterval';
import { describeSession } from '../../domain/session';
import type { ScheduleConflict } from '../../services/sessionService';
import { useFormatters } from '../../store/environmentStore';
import { Icon } from '../common/Icon';
import { getNoticeStyle } from '../common/Notice';
import { SlideIn } from '../common/SlideIn';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ConflictLineProps {
  conflict: ScheduleConflict;
  interval: TimeInterval;
  onOpen?: (sessionId: string) => void;
}

function ConflictLine({ conflict, interval, onOpen }: ConflictLineProps): ReactElement {
  const { formatMediumDate, formatTimeRange } = useFormatters();
  const title = `Clashes with ${describeSession(conflict)}`;
  const details = joinTexts([
    toDateKey(conflict.start) !== toDateKey(interval.start) && formatMediumDate(conflict.start),
    formatTimeRange(conflict),
    `overlaps by ${formatDuration(calculateOverlapMinutes(conflict, interval))}`,
  ]);

  const content = (
    <View className="flex-1 gap-0.5">
      <View className="flex-row gap-2">
        <View className="pt-px">
          <Icon name="warning" size={18} tone="danger" />
        </View>
        <Text weight="semibold" className="flex-1" numberOfLines={3}>
          {title}
        </Text>
      </View>
      <Text variant="small" tone="textSecondary">
        {details}
      </Text>
    </View>
  );

  if (!onOpen)
    return (
      <View accessible className="flex-row">
        {content}
      </View>
    );
  return (
    <Touchable
      label={`${title}, ${details}`}
      className="flex-row items-center gap-2"
      onPress={() => onOpen(conflict.id)}
    >
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

interface ConflictCardProps extends Omit<ConflictLineProps, 'conflict'> {
  conflicts: ScheduleConflict[];
  children?: ReactNode;
}

export function ConflictCard({
  conflicts,
  children,
  ...lineProps
}: ConflictCardProps): ReactElement {
  return (
    <SlideIn offsetY={-8}>
      <View className="gap-2.5 rounded-card border p-4" style={getNoticeStyle('danger')}>
        {conflicts.map((conflict) => (
          <ConflictLine key={conflict.id} conflict={conflict} {...lineProps} />
        ))}
        {children}
      </View>
    </SlideIn>
  );
}
