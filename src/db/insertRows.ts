import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '@/services/database';

/**
 * Inserts `rows` in order, in one statement. They are bound as one JSON array, which has no limit on the row count
 * and needs no JavaScript work per value. SQLite reads JSON booleans as 1 and 0, as drizzle stores them.
 */
export function insertRows<Table extends SQLiteTable>(
  database: AppDatabase,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const columnValues = Object.keys(getTableColumns(table)).map((propertyName) => sql`value ->> ${propertyName}`);
  database
    .insert(table)
    .select(
      sql`SELECT ${sql.join(columnValues, sql`, `)} FROM json_each(${JSON.stringify(rows)}) ORDER BY json_each.key`,
    )
    .run();
}
