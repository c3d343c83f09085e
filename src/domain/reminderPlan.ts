import type { DateFormatters } from './dateFormatters';
import type { Timestamp } from './records';
import { calculateTriggerTime } from './reminder';
import type { SessionSummary } from './session';
import { formatRelativeDay } from './textFormat';

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export interface NotificationRequest {
  /** Derived from the session and the offset, so it needs no storage and is never duplicated. */
  localNotificationId: string;
  sessionId: string;
  title: string;
  body: string;
  triggerTime: Date;
}

export interface ReminderPlan {
  requestsToCancel: NotificationRequest[];
  requestsToSchedule: NotificationRequest[];
}

export function buildNotificationRequests(
  session: SessionSummary,
  formatters: DateFormatters,
): NotificationRequest[] {
  return session.reminders.map((reminder) => {
    const triggerTime = new Date(calculateTriggerTime(session.start, reminder));
    return {
      localNotificationId: `${session.id}/${reminder.daysBefore}d${reminder.hoursBefore}h`,
      sessionId: session.id,
      title: `${formatRelativeDay(session.start, triggerTime)} · ${formatters.formatMediumDate(session.start)}`,
      body: `${session.displayTitle} with ${session.clientName} at ${formatters.formatTime(session.start)}`,
      triggerTime,
    };
  });
}

function serializeRequest(request: NotificationRequest): string {
  const { localNotificationId, title, body, triggerTime } = request;
  return [localNotificationId, title, body, triggerTime.getTime()].join('\n');
}

/**
 * Returns the changes that turn `scheduled` into the soonest of `expected`. A due request that
 * the system still holds is kept, because Android delivers inexact alarms late.
 */
export function planReminderChanges(
  expected: NotificationRequest[],
  scheduled: NotificationRequest[],
  now: Timestamp,
): ReminderPlan {
  const scheduledKeys = new Set(scheduled.map(serializeRequest));
  const isScheduled = (request: NotificationRequest): boolean =>
    scheduledKeys.has(serializeRequest(request));

  const soonest = expected
    .filter((request) => request.triggerTime.getTime() > now || isScheduled(request))
    .sort((first, second) => first.triggerTime.getTime() - second.triggerTime.getTime())
    .slice(0, MAX_PENDING_NOTIFICATIONS);
  const soonestKeys = new Set(soonest.map(serializeRequest));

  return {
    requestsToCancel: scheduled.filter((request) => !soonestKeys.has(serializeRequest(request))),
    requestsToSchedule: soonest.filter((request) => !isScheduled(request)),
  };
}
