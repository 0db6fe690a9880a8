import { useMemo } from 'react';

import type { Session } from '@/domain/session';
import { useHistoryStore } from '@/stores/hooks';

/** The sessions from `fromLocalDate` to `toLocalDate` inclusive, newest first. Queries again after each write. */
export function useSessions(fromLocalDate: string, toLocalDate: string): Session[] {
  const history = useHistoryStore((state) => state);
  return useMemo(() => history.listSessions(fromLocalDate, toLocalDate), [history, fromLocalDate, toLocalDate]);
}
