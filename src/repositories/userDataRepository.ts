import { sql } from 'drizzle-orm';

import { insertRows } from '@/db/insertRows';
import { exercisePrefs, sessions } from '@/db/schema';
import type { Settings } from '@/domain/settings';
import type { UserData } from '@/domain/userData';
import type { AppDatabase } from '@/services/database';

import type { JsonStorage } from './jsonStorage';
import { listMenus, replaceMenus } from './menuRepository';
import { readDismissedCautionIds } from './preferenceRepository';

/** Rows are in insertion order, which `replaceUserData` reproduces: it orders rows that have the same time. */
export function readUserData(database: AppDatabase, jsonStorage: JsonStorage, settings: Settings): UserData {
  const insertionOrder = sql`rowid`;
  return {
    settings,
    dismissedCautionIds: readDismissedCautionIds(jsonStorage),
    exercisePrefs: database.select().from(exercisePrefs).orderBy(insertionOrder).all(),
    menus: listMenus(database),
    sessions: database.select().from(sessions).orderBy(insertionOrder).all(),
  };
}

/** Replaces all user data, or rejects and changes nothing. */
export function replaceUserData(jsonStorage: JsonStorage, userData: UserData): Promise<void> {
  const { settings, dismissedCautionIds } = userData;
  return jsonStorage.replaceAll({ settings, dismissedCautionIds }, (transaction) => {
    transaction.delete(exercisePrefs).run();
    insertRows(transaction, exercisePrefs, userData.exercisePrefs);
    replaceMenus(transaction, userData.menus);
    transaction.delete(sessions).run();
    insertRows(transaction, sessions, userData.sessions);
  });
}
