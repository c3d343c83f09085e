import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesProvider';
import type { ColoredInterval } from '../../domain/calendarYear';
import { toDateKey } from '../../domain/dateKey';
import type { Timestamp } from '../../domain/records';
import { describeSession } from '../../domain/session';
import { formatCount, formatDuration } from '../../domain/textFormat';
import type { Booking, TravelWarning } from '../../domain/travel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScheduleCheck } from '../../hooks/useScheduleCheck';
import { useSyncProgress } from '../../hooks/useSyncProgress';
import { Notice } from '../common/Notice';
import { AppointmentNotices } from './AppointmentNotices';
import { AvailableSlots } from './AvailableSlots';
import { ConflictCard } from './ConflictCard';
import { DayTimeline } from './DayTimeline';

function TravelNotice({ session, position, gapMinutes }: TravelWarning): ReactElement {
  const gapText = gapMinutes === 0 ? 'No time' : `Only ${formatDuration(gapMinutes)}`;
  const isBefore = position === 'before';
  return (
    <Notice
      icon="car-outline"
      title={`${gapText} to travel ${isBefore ? 'from' : 'to'} ${session.location}`}
      message={`${describeSession(session)} ${isBefore ? 'ends just before' : 'starts just after'} this session.`}
    />
  );
}

export interface ScheduleCheckProps {
  booking: Booking & ColoredInterval;
  /** The session that `booking` belongs to, or `null` for a new one. */
  sessionId: string | null;
  onSelectStart: (start: Timestamp) => void;
}

/** The live check below the editor's start and duration. */
export function ScheduleCheckResult({
  booking,
  sessionId,
  onSelectStart,
}: ScheduleCheckProps): ReactElement {
  const { haptics } = useServices();
  const isRestoring = useSyncProgress('isRestoring');
  const { data: check, isError, refetch } = useScheduleCheck(booking, sessionId);
  const conflictCount = check?.conflicts.length ?? 0;
  const hasConflict = conflictCount > 0;

  useAnnouncement(
    hasConflict ? `Clashes with ${formatCount(conflictCount, 'session')}` : undefined,
  );
  useEffect(() => {
    if (hasConflict) haptics.playFeedback('warning');
  }, [hasConflict, haptics]);

  function renderStatus(): ReactElement {
    if (isError) {
      return (
        <Notice
          icon="alert-circle"
          title="Couldn't check for clashes"
          action={{ label: 'Try again', onPress: refetch }}
        />
      );
    }
    if (check && hasConflict) {
      return (
        <ConflictCard conflicts={check.conflicts} interval={booking}>
          <DayTimeline
            dateKey={toDateKey(booking.start)}
            sessions={check.nearbySessions}
            draft={booking}
          />
          <AvailableSlots slots={check.availableSlots} onSelect={onSelectStart} />
        </ConflictCard>
      );
    }
    if (isRestoring) {
      return (
        <Notice
          icon="cloud-download-outline"
          title="Sessions are still arriving from iCloud, so this time may be taken."
        />
      );
    }
    if (!check)
      return <Notice tone="textMuted" icon="time-outline" title="Checking for clashes…" />;
    return <Notice tone="success" icon="checkmark-circle" title="You're free" />;
  }

  return (
    <>
      {renderStatus()}
      {check?.travelWarnings.map((warning) => (
        <TravelNotice key={warning.position} {...warning} />
      ))}
      <AppointmentNotices start={booking.start} end={booking.end} />
    </>
  );
}
