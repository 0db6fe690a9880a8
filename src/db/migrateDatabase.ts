import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { AppDatabase } from '@/services/database';

import migrationBundle from './migrations/bundle.json';

/** The database was written by a later release, whose data this release could damage. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database schema version ${storedVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

function countAppliedMigrations(database: AppDatabase): number {
  const hasJournal = database.all(sql`SELECT name FROM sqlite_master WHERE name = '__drizzle_migrations'`).length > 0;
  return hasJournal ? database.all(sql`SELECT created_at FROM __drizzle_migrations`).length : 0;
}

/**
 * Applies the missing migrations in one transaction. A current database is only read. Rejects with `NewerSchemaError`,
 * changing nothing.
 */
export async function migrateDatabase(database: AppDatabase): Promise<void> {
  const supportedVersion = migrationBundle.journal.entries.length;
  const storedVersion = countAppliedMigrations(database);
  if (storedVersion > supportedVersion) {
    throw new NewerSchemaError(storedVersion, supportedVersion);
  }
  if (storedVersion < supportedVersion) {
    // The migrator is typed for Expo's driver, but calls only what all synchronous drivers share.
    await migrate(database as ExpoSQLiteDatabase, migrationBundle);
  }

  // Only after migrating: with foreign keys on, a migration that rebuilds a table cascade-deletes its child rows.
  database.run(sql`PRAGMA foreign_keys = ON`);
}
