import { millisecondsInDay } from 'date-fns/constants';

import type { QueryExecutor } from '../database/database';
import { listSessionsWithReminders } from '../database/sessionRepository';
import { createDateFormatters } from '../domain/dateFormatters';
import { memoizeByReference } from '../domain/memoize';
import type { Timestamp } from '../domain/records';
import { MAX_DAYS_BEFORE } from '../domain/reminder';
import {
  buildNotificationRequests,
  MAX_PENDING_NOTIFICATIONS,
  planReminderChanges,
} from '../domain/reminderPlan';
import type { SessionSummary } from '../domain/session';
import { createTaskQueue } from '../domain/taskQueue';
import type { ServiceContext } from './serviceContext';

/** Exceeds the longest offset (60 days and 23 hours) plus a daylight-saving transition. */
const MAX_OFFSET_MS = (MAX_DAYS_BEFORE + 2) * millisecondsInDay;

const getTaskQueue = memoizeByReference(createTaskQueue);

/**
 * Returns every session that can have one of the soonest reminders. Each session beyond
 * `MAX_OFFSET_MS` has at least one future reminder, so the first 64 of those bound the search.
 */
async function listCandidateSessions(
  executor: QueryExecutor,
  now: Timestamp,
): Promise<SessionSummary[]> {
  const distantSessions = await listSessionsWithReminders(executor, {
    after: now + MAX_OFFSET_MS,
    limit: MAX_PENDING_NOTIFICATIONS,
  });
  const boundarySession = distantSessions[MAX_PENDING_NOTIFICATIONS - 1];
  const until = boundarySession && boundarySession.start + MAX_OFFSET_MS;
  return listSessionsWithReminders(executor, { after: now, until });
}

async function applyReminderPlan(context: ServiceContext): Promise<void> {
  const { notifications, database, clock, locale } = context;
  const now = clock.getNow();
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const sessions = isPermitted
    ? await database.read((executor) => listCandidateSessions(executor, now))
    : [];
  const formatters = createDateFormatters(locale.getLocale(), now);
  const { requestsToCancel, requestsToSchedule } = planReminderChanges(
    sessions.flatMap((session) => buildNotificationRequests(session, formatters)),
    await notifications.listScheduledRequests(),
    now,
  );

  // One rejected request must not prevent the others.
  await Promise.allSettled(
    requestsToCancel.map((request) => notifications.cancelRequest(request.localNotificationId)),
  );
  await Promise.allSettled(
    requestsToSchedule.map((request) => notifications.scheduleRequest(request)),
  );
}

/**
 * Makes the system's scheduled notifications match the database. It is idempotent and never
 * rejects: the next run, after any change or return to the foreground, repeats what failed.
 */
export function reconcileReminders(context: ServiceContext): Promise<void> {
  return getTaskQueue(context)
    .enqueueTask(() => applyReminderPlan(context))
    .catch(() => undefined);
}
