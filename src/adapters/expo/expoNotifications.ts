import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRequest } from '../../domain/reminderPlan';
import type { NotificationsAdapter } from '../notifications';
import { createPermissionAdapter } from '../permission';

const CHANNEL_ID = 'session-reminders';

/** Android needs a channel before it prompts for permission or shows a notification. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Session reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The trigger time is read from `data`, because iOS reports a date trigger as an interval. */
function toRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationRequest {
  return {
    localNotificationId: identifier,
    sessionId: String(content.data?.sessionId),
    title: content.title ?? '',
    body: content.body ?? '',
    triggerTime: new Date(Number(content.data?.triggerTime)),
  };
}

export function createExpoNotificationsAdapter(): NotificationsAdapter {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createPermissionAdapter(Notifications.getPermissionsAsync, async () => {
      await createChannel();
      return Notifications.requestPermissionsAsync();
    }),
    listScheduledRequests: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toRequest),
    async scheduleRequest({ localNotificationId, sessionId, title, body, triggerTime }) {
      await createChannel();
      const data = { sessionId, triggerTime: String(triggerTime.getTime()) };
      await Notifications.scheduleNotificationAsync({
        identifier: localNotificationId,
        content: { title, body, sound: true, data },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerTime,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelRequest: Notifications.cancelScheduledNotificationAsync,
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        Notifications.clearLastNotificationResponse();
        listener(toRequest(response.notification.request).sessionId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
