import { and, between, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { sessions } from '@/db/schema';
import type { Session } from '@/domain/session';
import type { AppDatabase } from '@/services/database';

// The rowid orders sessions with the same start time. Every index ends with it.
const NEWEST_FIRST = [desc(sessions.startedAt), sql`${sessions}.rowid DESC`];

/** Lists the latest session of each of the last `sourceCount` distinct sources, newest first. */
export function listRecentSessions(database: AppDatabase, sourceCount: number): Session[] {
  const candidates = alias(sessions, 'candidates');
  const latestIdOfSource = database
    .select({ id: candidates.id })
    .from(candidates)
    .where(and(eq(candidates.sourceType, sessions.sourceType), eq(candidates.sourceId, sessions.sourceId)))
    .orderBy(desc(candidates.startedAt), sql`candidates.rowid DESC`)
    .limit(1);
  // Unlike GROUP BY, this stops reading the start-time index at the last match.
  return database
    .select()
    .from(sessions)
    .where(eq(sessions.id, latestIdOfSource))
    .orderBy(...NEWEST_FIRST)
    .limit(sourceCount)
    .all();
}

/** Lists the sessions from `fromLocalDate` to `toLocalDate` inclusive, newest first. */
export function listSessionsBetween(database: AppDatabase, fromLocalDate: string, toLocalDate: string): Session[] {
  return database
    .select()
    .from(sessions)
    .where(between(sessions.localDate, fromLocalDate, toLocalDate))
    .orderBy(...NEWEST_FIRST)
    .all();
}

export function upsertSession(database: AppDatabase, session: Session): void {
  database.insert(sessions).values(session).onConflictDoUpdate({ target: sessions.id, set: session }).run();
}

export function deleteSessionRow(database: AppDatabase, sessionId: string): void {
  database.delete(sessions).where(eq(sessions.id, sessionId)).run();
}
