import type { NotificationsAdapter } from '../../src/adapters/notifications';
import type { Timestamp } from '../../src/domain/records';
import type { NotificationRequest } from '../../src/domain/reminderPlan';
import { readOption, type FakeOptions } from './fakeOptions';
import { createFakePermission, PERMISSION_STATES, type FakePermission } from './fakePermission';

const IOS_PENDING_LIMIT = 64;

interface FakeNotificationCenter extends Omit<NotificationsAdapter, keyof FakePermission> {
  scheduledRequests: NotificationRequest[];
  /** Removes and returns the requests whose trigger time has been reached. */
  deliverDueRequests: () => NotificationRequest[];
  /** Before the app subscribes, this simulates the tap that launched it. */
  tapNotification: (sessionId: string) => void;
}

export type FakeNotificationsAdapter = FakeNotificationCenter & FakePermission;

export function createFakeNotificationsAdapter(
  options: FakeOptions,
  getNow: () => Timestamp,
): FakeNotificationsAdapter {
  let tapListener: ((sessionId: string) => void) | null = null;
  let launchSessionId: string | null = null;

  const center: FakeNotificationCenter = {
    scheduledRequests: [],
    listScheduledRequests: async () => [...fake.scheduledRequests],
    async scheduleRequest(request) {
      if (request.triggerTime.getTime() <= getNow()) {
        throw new Error(`triggerTime ${request.triggerTime.toISOString()} is not in the future`);
      }
      await fake.cancelRequest(request.localNotificationId);
      // Like iOS, drops requests over the limit without an error.
      fake.scheduledRequests = [...fake.scheduledRequests, request].slice(-IOS_PENDING_LIMIT);
    },
    async cancelRequest(localNotificationId) {
      fake.scheduledRequests = fake.scheduledRequests.filter(
        (request) => request.localNotificationId !== localNotificationId,
      );
    },
    deliverDueRequests() {
      const requests = fake.scheduledRequests;
      fake.scheduledRequests = requests.filter(
        ({ triggerTime }) => triggerTime.getTime() > getNow(),
      );
      return requests.filter((request) => !fake.scheduledRequests.includes(request));
    },
    tapNotification(sessionId) {
      if (tapListener) tapListener(sessionId);
      else launchSessionId = sessionId;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchSessionId !== null) listener(launchSessionId);
      launchSessionId = null;
      return () => void (tapListener = null);
    },
  };
  const permission = createFakePermission(readOption(options, 'notifications', PERMISSION_STATES));
  const fake = Object.assign(permission, center);
  return fake;
}
