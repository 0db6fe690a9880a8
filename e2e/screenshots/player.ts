import { getExercise } from '@/catalogue/exercises';
import type { SourceType } from '@/domain/session';
import { setDownloadFaults } from '../downloadFaults';
import type { AppDriver } from '../support/fixtures';
import { clickButton, finishPhase, waitForVideos } from '../support/player';
import type { Scene } from '../support/scenes';

const EXERCISE_IDS = ['sit-to-stand', 'side-neck-stretch', 'wall-push-up', 'squat', 'long-exhale-breathing'];
const STEP_SECONDS = 40;

interface RunOptions {
  allExerciseIds?: string[];
  stepIndex?: number;
  sourceType?: SourceType;
  hasCautions?: boolean;
  isOffline?: boolean;
}

/** Opens the player in the countdown before `stepIndex`, through a stored checkpoint and Home's Continue button. */
async function openRun(app: AppDriver, options: RunOptions = {}) {
  const { stepIndex = 1, sourceType = 'course', hasCautions = false, isOffline = false } = options;
  const { allExerciseIds = EXERCISE_IDS } = options;
  const isExercise = sourceType === 'exercise';
  const exerciseIds = isExercise ? allExerciseIds.slice(stepIndex, stepIndex + 1) : allExerciseIds;
  const source = isExercise
    ? { sourceId: exerciseIds[0]!, title: app.catalogue.getExerciseText(exerciseIds[0]!).name }
    : { sourceId: 'desk-quick-reset', title: app.catalogue.getCourseText('desk-quick-reset').title };
  const firstIndex = isExercise ? 0 : stepIndex;
  const checkpoint = {
    identity: { ...source, sourceType, id: 'run', localDate: '2027-01-13', startedAt: Date.UTC(2027, 0, 13, 7) },
    steps: exerciseIds.map((exerciseId, index) => ({
      exerciseId,
      seconds: STEP_SECONDS,
      restSeconds: 15,
      isDone: index < firstIndex,
    })),
    stepIndex: firstIndex,
    completedMs: firstIndex * STEP_SECONDS * 1000,
    savedAt: Date.UTC(2027, 0, 13, 7),
  };

  if (isOffline) await setDownloadFaults(app.page, ['offline']);
  await app.open({
    argument: { checkpoint, dismissedIds: hasCautions ? [] : exerciseIds },
    prepare: async ({ stores, argument }) => {
      await stores.services.keyValueStorage.setItem('playerCheckpoint', JSON.stringify(argument.checkpoint));
      for (const exerciseId of argument.dismissedIds) await stores.preference.getState().dismissCautions(exerciseId);
    },
  });
  if (!isOffline) {
    const videoIds = exerciseIds.slice(firstIndex, firstIndex + 2).map((id) => getExercise(id).videoId);
    await app.page.evaluate((ids) => window.appStores.download.getState().requestVideos(ids), videoIds);
    await waitForVideos(app.page, videoIds);
  }
  await clickButton(app, app.t('home.continue.action'));
  await app.page.getByRole('timer', { includeHidden: true }).waitFor();
}

/** Opens the player a few seconds into the movement. */
async function openMovement(app: AppDriver, options?: RunOptions) {
  await openRun(app, options);
  await app.page.evaluate(() => {
    const { run, dispatch } = window.appStores.player.getState();
    if (run?.state.phase.kind === 'countdown') dispatch({ type: 'skip' });
  });
  await app.page.clock.fastForward(4000);
}

async function finishPhases(app: AppDriver, phaseCount: number, options?: RunOptions) {
  await openMovement(app, options);
  for (let index = 0; index < phaseCount; index += 1) await finishPhase(app.page);
}

async function openRest(app: AppDriver, options?: RunOptions) {
  await finishPhases(app, 3, options);
  await app.page.clock.fastForward(4000);
}

async function clickDuringMovement(app: AppDriver, name: string, options?: RunOptions) {
  await openMovement(app, options);
  await clickButton(app, name);
}

export const scenes: Scene[] = [
  { name: 'countdown', arrange: (app) => openRun(app, { stepIndex: 0, hasCautions: true }) },
  { name: 'playing', isPrimary: true, arrange: (app) => openMovement(app) },
  { name: 'playing-cautions', arrange: (app) => openMovement(app, { stepIndex: 3, hasCautions: true }) },
  { name: 'side-switch', arrange: (app) => finishPhases(app, 1) },
  { name: 'rest', arrange: (app) => openRest(app) },
  { name: 'rest-cautions', isPrimary: true, arrange: (app) => openRest(app, { hasCautions: true }) },
  { name: 'paused', arrange: (app) => clickDuringMovement(app, app.t('player.pause')) },
  {
    name: 'interrupted',
    arrange: async (app) => {
      await openMovement(app);
      await app.page.evaluate(() =>
        window.appStores.player.getState().dispatch({ type: 'pause', reason: 'interruption' }),
      );
    },
  },
  { name: 'offline', isPrimary: true, arrange: (app) => openMovement(app, { isOffline: true, hasCautions: true }) },
  { name: 'offline-rest', arrange: (app) => openRest(app, { isOffline: true, hasCautions: true }) },
  { name: 'text-only', arrange: (app) => openMovement(app, { stepIndex: 4 }) },
  { name: 'how-to', isPrimary: true, arrange: (app) => clickDuringMovement(app, app.t('player.howTo')) },
  {
    name: 'smaller-version',
    arrange: (app) => clickDuringMovement(app, app.t('player.easier'), { sourceType: 'exercise' }),
  },
  { name: 'blocked', arrange: (app) => clickDuringMovement(app, app.t('common.block')) },
  { name: 'sound', isPrimary: true, arrange: (app) => clickDuringMovement(app, app.t('player.sound.title')) },
  { name: 'leave', isPrimary: true, arrange: (app) => clickDuringMovement(app, app.t('player.leave.open')) },
  { name: 'complete', isPrimary: true, arrange: (app) => finishPhases(app, 1, { stepIndex: 4 }) },
  {
    name: 'complete-unsaved',
    arrange: async (app) => {
      await openMovement(app, { stepIndex: 4 });
      await app.page.evaluate(() => window.previewControls.setWritesFailing(true));
      await finishPhase(app.page);
    },
  },
  {
    name: 'exercise-cautions',
    isPrimary: true,
    arrange: (app) => openRun(app, { sourceType: 'exercise', stepIndex: 3, hasCautions: true }),
  },
  { name: 'exercise-playing', arrange: (app) => openMovement(app, { sourceType: 'exercise', stepIndex: 3 }) },
  {
    name: 'leg-close-up',
    arrange: (app) => openMovement(app, { sourceType: 'exercise', stepIndex: 0, allExerciseIds: ['ankle-circle'] }),
  },
  { name: 'exercise-complete', arrange: (app) => finishPhases(app, 1, { sourceType: 'exercise', stepIndex: 3 }) },
];
