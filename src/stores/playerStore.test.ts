import fc from 'fast-check';

import { advanceSeconds, launchPlayer, SHORT_COURSE } from '../../test/playerHarness';

const HOUR_SECONDS = 3600;
/** Into the fourth step of `SHORT_COURSE`, which has 100 s of movement before it. */
const FOURTH_STEP_SECONDS = 126;

afterEach(() => jest.clearAllTimers());

async function launchAfterKill(delaySeconds = 0) {
  const firstLaunch = await launchPlayer();
  firstLaunch.startCourse();
  await advanceSeconds(FOURTH_STEP_SECONDS);
  jest.setSystemTime(Date.now() + delaySeconds * 1000);
  return launchPlayer(firstLaunch.services);
}

async function completeRunWithFailedSave() {
  jest.spyOn(console, 'warn').mockImplementation();
  const harness = await launchPlayer();
  harness.services.setWritesFailing(true);
  harness.startCourse();
  await advanceSeconds(HOUR_SECONDS);
  return harness;
}

describe('time', () => {
  test('a change of the system clock has no effect', async () => {
    const { services, startCourse, describeRun } = await launchPlayer();
    startCourse();
    services.clock.setEpochMs(Date.now() + HOUR_SECONDS * 1000);
    await advanceSeconds(10);
    expect(describeRun()).toBe('playing shoulder-roll 25');
  });

  test('a run locked at 17 s is paused at 17 s five minutes later, with the reason', async () => {
    const { services, startCourse, describeRun, getRunState } = await launchPlayer();
    startCourse();
    await advanceSeconds(18);
    services.appLifecycle.setActive(false);
    await advanceSeconds(300);
    services.appLifecycle.setActive(true);
    await advanceSeconds(5);
    expect([describeRun(), getRunState().pauseReason]).toEqual(['playing shoulder-roll 17', 'interruption']);
  });

  test('a rest that a call interrupted continues after Resume', async () => {
    const { services, player, startCourse, describeRun } = await launchPlayer();
    startCourse();
    await advanceSeconds(36);
    services.appLifecycle.setActive(false);
    await advanceSeconds(60);
    services.appLifecycle.setActive(true);
    player.dispatch({ type: 'resume' });
    await advanceSeconds(1);
    expect(describeRun()).toBe('resting seated-cat-cow 3');
  });

  test('longer rests apply to the run that is playing', async () => {
    const { stores, startCourse, describeRun } = await launchPlayer();
    startCourse();
    await stores.settings.getState().updateSettings({ hasLongerRests: true });
    await advanceSeconds(35);
    expect(describeRun()).toBe('resting seated-cat-cow 15');
  });
});

describe('starting', () => {
  test('steps that the catalogue does not have start nothing', async () => {
    const { startCourse } = await launchPlayer();
    expect(startCourse([{ exerciseId: 'removed', seconds: 30, restSeconds: 0 }])).toBe(false);
  });

  test('the videos are requested in play order', async () => {
    const { stores, startCourse } = await launchPlayer();
    const requestVideos = jest.fn();
    stores.download.setState({ requestVideos });
    startCourse(SHORT_COURSE.steps.slice(0, 3));
    expect(requestVideos.mock.calls).toEqual([[['shoulder-roll', 'seated-cat-cow', 'seated-trunk-turn']]]);
  });
});

describe('the record', () => {
  test.each([
    { movedSeconds: 9, expected: [] },
    { movedSeconds: 10, expected: [{ completedSeconds: 10, finished: false }] },
  ])('after leaving at $movedSeconds s of movement is $expected', async ({ movedSeconds, expected }) => {
    const { player, startCourse, listSessions } = await launchPlayer();
    startCourse();
    await advanceSeconds(5 + movedSeconds);
    player.endRun();
    expect(listSessions()).toMatchObject(expected);
  });

  test('is finished when Skip reaches the end', async () => {
    const { player, startCourse, listSessions } = await launchPlayer();
    startCourse(SHORT_COURSE.steps.slice(0, 1));
    await advanceSeconds(8);
    player.dispatch({ type: 'skip' });
    expect(listSessions()).toMatchObject([{ completedSeconds: 3, finished: true, localDate: '2027-01-13' }]);
  });

  test('is not written after the run was cancelled', async () => {
    const { player, startCourse, listSessions } = await launchPlayer();
    startCourse();
    await advanceSeconds(20);
    player.cancelRun();
    await advanceSeconds(HOUR_SECONDS);
    expect(listSessions()).toEqual([]);
  });

  test('that could not be saved is reported', async () => {
    const { stores } = await completeRunWithFailedSave();
    expect(stores.player.getState().hasSaveFailed).toBe(true);
  });

  test('that could not be saved is stored by a retry', async () => {
    const { services, stores, player, listSessions } = await completeRunWithFailedSave();
    services.setWritesFailing(false);
    player.retrySave();
    expect(stores.player.getState().hasSaveFailed).toBe(false);
    expect(listSessions()).toMatchObject([{ completedSeconds: 160, finished: true }]);
  });

  test('is at most one row, whatever the user does', async () => {
    const action = fc.oneof(
      fc.integer({ min: 0, max: 40 }),
      fc.constantFrom('skip', 'back', 'resume', 'extendRest', 'background', 'block', 'unblock' as const),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(action, { maxLength: 40, size: 'max' }), async (actions) => {
        const { services, stores, player, startCourse, listSessions } = await launchPlayer();
        startCourse();
        for (const type of actions) {
          if (typeof type === 'number') await advanceSeconds(type);
          else if (type === 'background') services.appLifecycle.setActive(false);
          else if (type === 'block' || type === 'unblock') {
            stores.preference.getState().setBlocked('seated-cat-cow', type === 'block');
          } else player.dispatch({ type });
        }
        player.endRun();
        expect(listSessions().length).toBeLessThanOrEqual(1);
      }),
      { seed: 20270113, numRuns: 40 },
    );
  });
});

describe('after the process is killed', () => {
  test('the run has one unfinished record', async () => {
    const { listSessions } = await launchAfterKill();
    expect(listSessions()).toMatchObject([{ completedSeconds: 100, finished: false }]);
  });

  test('Continue counts down to the step that was playing', async () => {
    const { player, describeRun } = await launchAfterKill();
    player.continueRun();
    expect(describeRun()).toBe('countdown seated-heel-toe-rock 5');
  });

  test('the continued run finishes the same record', async () => {
    const { player, listSessions } = await launchAfterKill();
    player.continueRun();
    await advanceSeconds(HOUR_SECONDS);
    expect(listSessions()).toMatchObject([{ completedSeconds: 160, finished: true }]);
  });

  test('Continue leaves out an exercise that was blocked since', async () => {
    const { stores, player, describeRun } = await launchAfterKill();
    stores.preference.getState().setBlocked('seated-heel-toe-rock', true);
    player.continueRun();
    expect(describeRun()).toBe('countdown long-exhale-breathing 5');
  });

  test.each([
    [11.9, true],
    [12.1, false],
  ])('Continue is possible %d hours later: %s', async (hours, expected) => {
    const { player } = await launchAfterKill(hours * HOUR_SECONDS);
    expect(player.continueRun()).toBe(expected);
  });

  test('a new run that the user leaves discards the checkpoint', async () => {
    const { services, player, startCourse } = await launchAfterKill();
    startCourse();
    player.endRun();
    const { stores } = await launchPlayer(services);
    expect(stores.player.getState().checkpoint).toBeNull();
  });

  test.each(['{', 'null', '{"steps":[]}', '[]'])('the damaged checkpoint %s is ignored', async (text) => {
    const { services } = await launchPlayer();
    await services.keyValueStorage.setItem('playerCheckpoint', text);
    const { stores } = await launchPlayer(services);
    expect(stores.player.getState().checkpoint).toBeNull();
  });
});
