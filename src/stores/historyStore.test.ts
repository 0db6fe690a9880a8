import type { Session } from '@/domain/session';

import { createSessionRecord, launchStores } from '../../test/userData';

async function launchWithSessions(sessions: Session[]) {
  const { services, stores } = await launchStores();
  sessions.forEach(stores.history.getState().saveSession);
  return { services, getHistory: stores.history.getState };
}

function createSessionsForSources(sourceIds: string[]) {
  return sourceIds.map((sourceId, index) => createSessionRecord(index, { sourceId }));
}

test('recent sessions are the latest of each of the last five sources', async () => {
  const sessions = createSessionsForSources(['a', 'b', 'c', 'd', 'e', 'f', 'c', 'f']);
  const { getHistory } = await launchWithSessions(sessions);
  expect(getHistory().recentSessions).toEqual([7, 6, 4, 3, 1].map((index) => sessions[index]));
});

test('sources of different types with the same id are distinct', async () => {
  const { getHistory } = await launchWithSessions([
    createSessionRecord(0, { sourceType: 'course', sourceId: 'a' }),
    createSessionRecord(1, { sourceType: 'exercise', sourceId: 'a' }),
  ]);
  expect(getHistory().recentSessions).toHaveLength(2);
});

test('a source with two sessions at the same time is listed once', async () => {
  const sessions = createSessionsForSources(['a', 'a']).map((session) => ({ ...session, startedAt: 1000 }));
  const { getHistory } = await launchWithSessions(sessions);
  expect(getHistory().recentSessions).toEqual([sessions[1]]);
});

test('saving a session again replaces its record', async () => {
  const finishedSession = createSessionRecord(0, { completedSeconds: 300 });
  const { getHistory } = await launchWithSessions([createSessionRecord(0, { finished: false }), finishedSession]);
  expect(getHistory().listSessions('2027-01-01', '2027-01-01')).toEqual([finishedSession]);
});

test('deleting the latest session of a source shows the one before it', async () => {
  const sessions = createSessionsForSources(['a', 'a']);
  const { getHistory } = await launchWithSessions(sessions);
  getHistory().deleteSession('session-1');
  expect(getHistory().recentSessions).toEqual([sessions[0]]);
});

test('a date range includes both of its ends', async () => {
  const localDates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
  const sessions = localDates.map((localDate, index) => createSessionRecord(index, { localDate }));
  const { getHistory } = await launchWithSessions(sessions);
  expect(getHistory().listSessions('2027-01-01', '2027-01-31')).toEqual([sessions[2], sessions[1]]);
});

test('deleting a session that is not a recent one replaces the state', async () => {
  const olderSession = createSessionRecord(0);
  const { getHistory } = await launchWithSessions([olderSession, createSessionRecord(1, { sourceId: 'menu-0' })]);
  const state = getHistory();
  state.deleteSession(olderSession.id);
  expect(getHistory()).not.toBe(state);
});

test('a failed save throws and leaves the state unchanged', async () => {
  const { services, getHistory } = await launchWithSessions([]);
  const state = getHistory();
  services.setWritesFailing(true);
  expect(() => state.saveSession(createSessionRecord(0))).toThrow();
  expect(getHistory()).toBe(state);
});
