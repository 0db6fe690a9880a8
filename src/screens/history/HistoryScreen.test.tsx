import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { createSession } from '../../../test/sessionFactory';

async function openHistory(sessions = [createSession()]) {
  const app = await renderApp({ prepare: ({ history }) => sessions.forEach(history.getState().saveSession) });
  await app.user.press(screen.getByRole('button', { name: 'History' }));
  return app;
}

test('an empty History invites the user to start', async () => {
  const { t } = await openHistory([]);
  expect(screen.getByText(t('history.emptyTodayMessage'))).toBeOnTheScreen();
});

test('this week counts only the days since its first weekday', async () => {
  await openHistory(['2027-01-10', '2027-01-11', '2027-01-13'].map((localDate) => createSession({ localDate })));
  expect(screen.getByText('2 days · 5 min')).toBeOnTheScreen();
});

test('a calendar day lists its runs', async () => {
  const { user } = await openHistory([createSession({ localDate: '2027-01-05', completedSeconds: 200 })]);
  await user.press(screen.getByRole('radio', { name: /5 January, exercised/ }));
  expect(screen.getByText('7:30 · 3 min 20 s')).toBeOnTheScreen();
});

test('the previous month opens on its latest active day', async () => {
  const { user } = await openHistory([createSession({ localDate: '2026-12-20' })]);
  await user.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(screen.getByRole('heading', { name: /Sunday,? 20 December/ })).toBeOnTheScreen();
});

test('a run of a deleted menu keeps its title', async () => {
  await openHistory([createSession({ sourceType: 'menu', sourceId: 'deleted-menu', title: 'Lunch' })]);
  expect(screen.getByText('Lunch')).toBeOnTheScreen();
});

test('Play again starts the same course', async () => {
  const { user, stores } = await openHistory();
  await user.press(screen.getByRole('button', { name: /again$/ }));
  expect(stores.player.getState().run.identity.sourceId).toBe(createSession().sourceId);
});

test('Delete removes the run', async () => {
  const { user, stores } = await openHistory();
  await user.press(screen.getByRole('button', { name: /^Delete/ }));
  expect(stores.history.getState().recentSessions).toEqual([]);
});

test('Undo restores a deleted run', async () => {
  const { user, stores } = await openHistory();
  await user.press(screen.getByRole('button', { name: /^Delete/ }));
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  expect(stores.history.getState().recentSessions).toEqual([createSession()]);
});

test('a failed delete is reported', async () => {
  const { user, services, t } = await openHistory();
  services.setWritesFailing(true);
  await user.press(screen.getByRole('button', { name: /^Delete/ }));
  expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
});
