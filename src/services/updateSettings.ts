import { writeSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings';
import type { ServiceContext } from './serviceContext';

export async function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  await context.database.transact((executor) => writeSettings(executor, changes));
  context.settingsStore.setState(changes);
}
