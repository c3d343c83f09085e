import type { Unsubscribe } from '../domain/emitter';
import type { NotificationRequest } from '../domain/reminderPlan';
import type { PermissionAdapter } from './permission';

export interface NotificationsAdapter extends PermissionAdapter {
  listScheduledRequests: () => Promise<NotificationRequest[]>;
  /** Rejects when `request.triggerTime` is not in the future. */
  scheduleRequest: (request: NotificationRequest) => Promise<void>;
  cancelRequest: (localNotificationId: string) => Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps: (listener: (sessionId: string) => void) => Unsubscribe;
}
