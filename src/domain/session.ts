export const SOURCE_TYPES = ['exercise', 'course', 'menu'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

/** What a run plays. */
export interface RunSource {
  sourceType: SourceType;
  sourceId: string;
  /** The title when the run started. Shown when the source no longer exists. */
  title: string;
}

/** The stored record of one run. */
export interface Session extends RunSource {
  id: string;
  /** Milliseconds since the epoch. */
  startedAt: number;
  /** `YYYY-MM-DD` in the time zone where the run started. */
  localDate: string;
  completedSeconds: number;
  finished: boolean;
}

interface SessionSummary {
  activeDates: ReadonlySet<string>;
  completedSeconds: number;
}

export function summarizeSessions(sessions: readonly Session[]): SessionSummary {
  return {
    activeDates: new Set(sessions.map((session) => session.localDate)),
    completedSeconds: sessions.reduce((sum, session) => sum + session.completedSeconds, 0),
  };
}
