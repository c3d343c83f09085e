import { sql } from 'drizzle-orm';

import type { Settings } from '../domain/settings';
import type { QueryExecutor } from './database';
import { settings } from './schema/deviceTables';

export async function readSettings(executor: QueryExecutor): Promise<Partial<Settings>> {
  const rows = await executor.select().from(settings);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeSettings(
  executor: QueryExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await executor
      .insert(settings)
      .values({ key, value: JSON.stringify(value) })
      .onConflictDoUpdate({
        target: settings.key,
        set: { value: sql`excluded.value` },
      });
  }
}
