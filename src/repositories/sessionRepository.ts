import { and, between, desc, eq, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { sessions } from '@/db/schema';
import type { Session } from '@/domain/session';
import type { AppDatabase } from '@/services/database';

// The rowid orders sessions with the same start time. Every index ends with it.
const NEWEST_FIRST = [desc(sessions.startedAt), sql`${sessions}.rowid DESC`];

/** Lists the latest session of each of the last `sourceCount` distinct sources, newest first. */
export function listRecentSessions(database: AppDatabase, sourceCount: number): Session[] {
  const newer = alias(sessions, 'newer');
  const newerSessionsOfSource = database
    .select({ startedAt: newer.startedAt })
    .from(newer)
    .where(
      and(
        eq(newer.sourceType, sessions.sourceType),
        eq(newer.sourceId, sessions.sourceId),
        sql`(${newer.startedAt}, newer.rowid) > (${sessions.startedAt}, ${sessions}.rowid)`,
      ),
    );
  // Unlike GROUP BY, this stops reading the start-time index at the last match.
  return database
    .select()
    .from(sessions)
    .where(notExists(newerSessionsOfSource))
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
