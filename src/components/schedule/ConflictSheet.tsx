import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toDateKey } from '../../domain/dateKey';
import { formatCount, formatDuration, joinTexts } from '../../domain/textFormat';
import { calculateOverlapMinutes } from '../../domain/timeInterval';
import { useScheduleCheck } from '../../hooks/useScheduleCheck';
import type { SheetController } from '../../hooks/useSheet';
import type { ScheduleConflict } from '../../services/sessionService';
import { useFormatters } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { Sheet } from '../common/Sheet';
import { SessionRow } from '../sessions/SessionRow';
import { AvailableSlots } from './AvailableSlots';
import { DayTimeline } from './DayTimeline';
import type { ScheduleCheckProps } from './ScheduleCheckResult';

/** Every callback runs after the sheet has closed. */
interface ConflictSheetProps extends ScheduleCheckProps {
  controller: SheetController;
  conflicts: ScheduleConflict[];
  onSaveAnyway: (acceptedConflictIds: string[]) => void;
  onChangeTime: () => void;
  onCancel?: () => void;
}

export function ConflictSheet(props: ConflictSheetProps): ReactElement {
  const {
    controller,
    booking,
    sessionId,
    conflicts,
    onSaveAnyway,
    onChangeTime,
    onSelectStart,
    onCancel,
  } = props;
  const { formatTime, formatTimeRange } = useFormatters();
  const { data: check } = useScheduleCheck(booking, sessionId);
  const onlyConflict = conflicts.length === 1 && conflicts[0];
  const overlapText =
    onlyConflict && `by ${formatDuration(calculateOverlapMinutes(booking, onlyConflict))}`;

  return (
    <Sheet
      controller={controller}
      leading={<IconCircle name="warning" color={colors.danger} />}
      title="You're already booked"
      message={joinTexts(
        [
          formatTimeRange(booking),
          'overlaps',
          formatCount(conflicts.length, 'session'),
          overlapText,
        ],
        ' ',
      )}
      onCancel={onCancel}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="secondary"
            label="Save anyway"
            className="grow"
            onPress={() => controller.close(() => onSaveAnyway(conflicts.map(({ id }) => id)))}
          />
          <Button
            label="Change time"
            className="grow"
            onPress={() => controller.close(onChangeTime)}
          />
        </View>
      }
    >
      {conflicts.map((conflict) => (
        <View key={conflict.id} className="rounded-card bg-surfaceRaised">
          <SessionRow
            session={{ ...conflict, hasConflict: false }}
            timeLines={[formatTime(conflict.start), formatTime(conflict.end)]}
            subtitle={joinTexts([conflict.clientName, conflict.location])}
          />
        </View>
      ))}
      <DayTimeline
        dateKey={toDateKey(booking.start)}
        sessions={check?.nearbySessions ?? conflicts}
        draft={booking}
      />
      <AvailableSlots
        slots={check?.availableSlots ?? []}
        onSelect={(start) => controller.close(() => onSelectStart(start))}
      />
    </Sheet>
  );
}
