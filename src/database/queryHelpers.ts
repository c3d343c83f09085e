import { sql, type Column, type SQL } from 'drizzle-orm';

/** Uses a literal, because SQLite matches partial indexes against literals at prepare time. */
export function isNotDeleted(table: { deleted: Column }): SQL {
  return sql`${table.deleted} = 0`;
}

/** Binds `values` as one JSON parameter, so lists of any length share one prepared statement. */
export function isInList(column: Column, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Returns the `set` clause of an upsert that replaces `columns` with the inserted values. */
export function buildUpsertAssignments(columns: Record<string, Column>): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(columns)
      .filter(([, column]) => !column.primary)
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
}
