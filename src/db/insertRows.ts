import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '@/services/database';

/** Keeps a statement under SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, including none. Call it inside a transaction. */
export function insertRows<Table extends SQLiteTable>(
  transaction: AppDatabase,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): void {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    transaction
      .insert(table)
      .values(rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT))
      .run();
  }
}
