import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SOURCE_TYPES } from '@/domain/session';

// Run `npm run db:generate` after changing this file. Times are milliseconds since the epoch.
// An `exerciseId` has no foreign key: it stays stored when the catalogue no longer has that exercise.

export const exercisePrefs = sqliteTable('exercise_prefs', {
  exerciseId: text('exercise_id').primaryKey(),
  favourite: integer('favourite', { mode: 'boolean' }).notNull().default(false),
  blocked: integer('blocked', { mode: 'boolean' }).notNull().default(false),
  favouritedAt: integer('favourited_at'),
  blockedAt: integer('blocked_at'),
});

export const menus = sqliteTable(
  'menus',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    /** `getMenuNameKey(name)`. SQLite's NOCASE collation folds ASCII only. */
    nameKey: text('name_key').notNull().unique(),
    /** Zero-based, without gaps. */
    position: integer('position').notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [index('menus_position_index').on(table.position)],
);

export const menuItems = sqliteTable(
  'menu_items',
  {
    id: text('id').primaryKey(),
    menuId: text('menu_id')
      .notNull()
      .references(() => menus.id, { onDelete: 'cascade' }),
    exerciseId: text('exercise_id').notNull(),
    seconds: integer('seconds').notNull(),
    restSeconds: integer('rest_seconds').notNull(),
    position: integer('position').notNull(),
  },
  (table) => [index('menu_items_menu_position_index').on(table.menuId, table.position)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    sourceType: text('source_type', { enum: SOURCE_TYPES }).notNull(),
    sourceId: text('source_id').notNull(),
    title: text('title').notNull(),
    startedAt: integer('started_at').notNull(),
    localDate: text('local_date').notNull(),
    completedSeconds: integer('completed_seconds').notNull(),
    finished: integer('finished', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('sessions_started_at_index').on(table.startedAt),
    index('sessions_local_date_index').on(table.localDate),
    index('sessions_source_index').on(table.sourceType, table.sourceId, table.startedAt),
  ],
);

export const videoCacheEntries = sqliteTable('video_cache_entries', {
  videoId: text('video_id').primaryKey(),
  state: text('state', { enum: ['none', 'downloading', 'ready', 'failed'] }).notNull(),
  /** Relative to the video directory, whose absolute path changes with an iOS update. */
  localUri: text('local_uri'),
  updatedAt: integer('updated_at').notNull(),
});

/** Key-value entries that a transaction has committed and key-value storage does not hold yet. */
export const pendingEntries = sqliteTable('pending_entries', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
