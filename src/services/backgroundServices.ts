import type { AppDependencies } from '../adapters/appDependencies';
import { combineSubscriptions, type Unsubscribe } from '../domain/emitter';
import { reconcileDeviceEvents } from './deviceCalendarService';
import { reconcileReminders } from './reminderService';
import { getServiceContext, type ServiceContext } from './serviceContext';
import { getSyncScheduler } from './sync/syncScheduler';

async function reconcileDevice(context: ServiceContext): Promise<void> {
  await Promise.all([reconcileReminders(context), reconcileDeviceEvents(context)]);
}

/** Keeps iCloud, reminders and calendar events up to date while the UI is mounted. */
export function startBackgroundServices(context: ServiceContext): Unsubscribe {
  void reconcileDevice(context);
  return combineSubscriptions(
    getSyncScheduler(context).start(),
    context.recordChanges.subscribe(({ recordTypes }) => {
      if (recordTypes.some((recordType) => recordType !== 'payment')) void reconcileDevice(context);
    }),
    context.appState.subscribe((isActive) => {
      if (isActive) void reconcileDevice(context);
    }),
  );
}

/** The system's background task: lets a closed app's reminders follow other devices. */
export async function refreshInBackground(dependencies: AppDependencies): Promise<void> {
  const context = await getServiceContext(dependencies);
  await getSyncScheduler(context).syncNow();
  await reconcileDevice(context);
}
