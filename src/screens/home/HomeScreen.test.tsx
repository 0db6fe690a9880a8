import { act, screen } from '@testing-library/react-native';

import { EXERCISES } from '@/catalogue/exercises';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { createSession } from '../../../test/sessionFactory';

function blockAllExercises(stores) {
  EXERCISES.forEach(({ id }) => stores.preference.getState().setBlocked(id, true));
}

test('a fresh install offers three courses to play', async () => {
  await renderApp();
  expect(screen.getAllByRole('button', { name: /^Play ./ })).toHaveLength(3);
});

test('a fresh install says that nothing has been done yet', async () => {
  const { t } = await renderApp();
  expect(screen.getByText(t('home.noSessionsTitle'))).toBeOnTheScreen();
});

test('one tap on Play starts a course', async () => {
  const { user, stores } = await renderApp();
  await user.press(screen.getByText('Play'));
  expect(stores.player.getState().run.identity.sourceType).toBe('course');
});

test('the greeting follows the clock on return from the background', async () => {
  const { services } = await renderApp();
  services.clock.setEpochMs(new Date(2027, 0, 13, 18).getTime());
  act(() => services.appLifecycle.setActive(true));
  expect(screen.getByRole('heading', { name: 'Good evening' })).toBeOnTheScreen();
});

test('the recommended videos are prefetched on Wi-Fi', async () => {
  const { services } = await renderApp();
  await advanceTime(1000);
  expect(services.videoSource.requests.length).toBeGreaterThan(3);
});

test('a situation chip opens Search with that filter alone', async () => {
  const { user, stores } = await renderApp();
  act(() => stores.search.getState().replaceFilters({ difficulties: [3] }));
  await user.press(screen.getByRole('button', { name: 'Before bed' }));
  expect(stores.search.getState().filters).toMatchObject({ situationIds: ['before-bed'], difficulties: [] });
});

test('with everything blocked, Home says why it recommends nothing', async () => {
  const { t } = await renderApp({ prepare: blockAllExercises });
  expect(screen.getByText(t('home.noRecommendations'))).toBeOnTheScreen();
});

test('an unfinished run is marked under Recently done', async () => {
  await renderApp({ prepare: ({ history }) => history.getState().saveSession(createSession({ finished: false })) });
  expect(screen.getByText('Today · 2 min 30 s · Not finished')).toBeOnTheScreen();
});

describe('How do you feel today?', () => {
  test('one tap shows three courses, each with its reason', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('button', { name: 'Stiff' }));
    expect(screen.getAllByText(/^Loosens or stretches in \d+ of \d+ steps$/)).toHaveLength(3);
  });

  test('Achy gives the advice to stop and seek care', async () => {
    const { user, t } = await renderApp();
    await user.press(screen.getByRole('button', { name: 'Achy' }));
    expect(screen.getByText(t('home.feeling.seekCare'))).toBeOnTheScreen();
  });

  test('sore knees give courses without a knee load', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('button', { name: 'Achy' }));
    await user.press(screen.getByRole('radio', { name: 'Knees' }));
    expect(screen.getAllByText('Knees: no step puts extra load here')).toHaveLength(3);
  });

  test('the link opens the matching exercises in Search', async () => {
    const { user, stores, t } = await renderApp();
    await user.press(screen.getByRole('button', { name: 'Stressed' }));
    await user.press(screen.getByRole('button', { name: t('home.feeling.showExercises') }));
    expect(stores.search.getState().filters.situationIds).toEqual(['feeling-stressed']);
  });

  test('with everything blocked, the sheet says why it is empty', async () => {
    const { user, t } = await renderApp({ prepare: blockAllExercises });
    await user.press(screen.getByRole('button', { name: 'Tired' }));
    expect(screen.getByText(t('home.feeling.allBlocked'))).toBeOnTheScreen();
  });

  test('with everything blocked, the sheet opens the Blocked list', async () => {
    const { user, t } = await renderApp({ prepare: blockAllExercises });
    await user.press(screen.getByRole('button', { name: 'Tired' }));
    // The first button of this name is on Home, behind the sheet.
    await user.press(screen.getAllByRole('button', { name: t('common.blockedList') }).at(-1)!);
    expect(screen.getByRole('heading', { name: t('common.blockedList') })).toBeOnTheScreen();
    expect(screen.queryByText(t('home.feeling.allBlocked'))).not.toBeOnTheScreen();
  });
});
