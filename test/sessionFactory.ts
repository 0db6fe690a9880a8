import type { Session } from '@/domain/session';

/** A finished run of a course on the tests' default day, Wednesday 13 January 2027. */
export function createSession(overrides: Partial<Session> = {}): Session {
  const localDate = overrides.localDate ?? '2027-01-13';
  return {
    id: `session-${localDate}-${overrides.sourceId ?? 'default'}`,
    sourceType: 'course',
    sourceId: 'knee-ready-for-stairs',
    title: 'Stored title',
    startedAt: new Date(`${localDate}T07:30:00`).getTime(),
    localDate,
    completedSeconds: 150,
    finished: true,
    ...overrides,
  };
}
