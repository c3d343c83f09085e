import { Placeholder, sql, type Column, type SQL } from 'drizzle-orm';

/** Uses a literal, because SQLite matches partial indexes against literals at prepare time. */
export function isNotDeleted(table: { deleted: Column }): SQL {
  return sql`${table.deleted} = 0`;
}

/** Binds `values` as one JSON parameter, so lists of any length share one prepared statement. */
export function isInList(column: Column, values: readonly string[] | Placeholder): SQL {
  const json = values instanceof Placeholder ? values : JSON.stringify(values);
  return sql`${column} IN (SELECT value FROM json_each(${json}))`;
}
