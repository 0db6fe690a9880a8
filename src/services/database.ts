import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;
