import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '@/services/database';

/**
 * Inserts any number of rows. Call it inside a transaction.
 * One prepared statement has no limit on the row count, and is faster than drizzle's multi-row insert.
 */
export function insertRows<Table extends SQLiteTable>(
  transaction: AppDatabase,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const placeholders = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((columnName) => [columnName, sql.placeholder(columnName)]),
  );
  const statement = transaction
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .prepare();
  for (const row of rows) statement.run(row);
}
