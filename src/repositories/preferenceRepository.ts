import { desc, eq, sql } from 'drizzle-orm';

import { exercisePrefs } from '@/db/schema';
import type { ExercisePref } from '@/domain/userData';
import type { AppDatabase } from '@/services/database';

import type { JsonStorage } from './jsonStorage';

const TIME_COLUMNS = { favourite: exercisePrefs.favouritedAt, blocked: exercisePrefs.blockedAt };

/** Lists the ids of the exercises that have `flag` set, newest first. */
export function listExerciseIds(database: AppDatabase, flag: 'favourite' | 'blocked'): string[] {
  return database
    .select({ exerciseId: exercisePrefs.exerciseId })
    .from(exercisePrefs)
    .where(eq(exercisePrefs[flag], true))
    .orderBy(desc(TIME_COLUMNS[flag]), sql`rowid DESC`)
    .all()
    .map((row) => row.exerciseId);
}

export function upsertExercisePref(
  database: AppDatabase,
  exerciseId: string,
  changes: Partial<Omit<ExercisePref, 'exerciseId'>>,
): void {
  database
    .insert(exercisePrefs)
    .values({ exerciseId, ...changes })
    .onConflictDoUpdate({ target: exercisePrefs.exerciseId, set: changes })
    .run();
}

export function readDismissedCautionIds(jsonStorage: JsonStorage): string[] {
  const value = jsonStorage.get('dismissedCautionIds');
  return Array.isArray(value) ? value.filter((exerciseId) => typeof exerciseId === 'string') : [];
}

export function addDismissedCautionId(jsonStorage: JsonStorage, exerciseId: string): Promise<void> {
  return jsonStorage.update('dismissedCautionIds', () => [
    ...new Set([...readDismissedCautionIds(jsonStorage), exerciseId]),
  ]);
}
