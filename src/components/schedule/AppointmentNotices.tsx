import type { ReactNode } from 'react';

import type { TimeInterval } from '../../domain/timeInterval';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSetting } from '../../hooks/useSettings';
import { findOverlappingAppointments } from '../../services/scheduleCheckService';
import { useFormatters } from '../../store/environmentStore';
import { Notice } from '../common/Notice';

export function AppointmentNotices({ start, end }: TimeInterval): ReactNode {
  const { formatTimeRange } = useFormatters();
  const { data: appointments = [], isError } = useServiceQuery(
    ['appointments', start, end],
    (services) => findOverlappingAppointments(services, { start, end }),
    { dependencies: ['device'], isUncached: true, enabled: useSetting('checkDeviceCalendars') },
  );

  if (isError)
    return <Notice icon="calendar-outline" title="Couldn't check your other calendars" />;
  return appointments.map((event) => (
    <Notice
      key={`${event.id} ${event.start}`}
      icon="calendar-outline"
      title={`${event.title || 'Busy'}, ${event.isAllDay ? 'all day' : formatTimeRange(event)}`}
      message="This is in your device calendar."
    />
  ));
}
