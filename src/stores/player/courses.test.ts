import { COURSES } from '@/catalogue/courses';
import { findExercise, getExercise } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';
import { findEasierExercise, selectPlayableSteps } from '@/domain/blocking';
import type { Course } from '@/domain/course';
import { isFloorPosture } from '@/domain/exercise';
import { getStep } from '@/domain/player/playerState';
import type { MovementFlag } from '@/domain/taxonomy';

import { advanceSeconds, launchPlayer } from '../../../test/playerHarness';
import { getBlockRules } from '../blockRules';

const LONGER_THAN_ANY_COURSE_SECONDS = 1200;

type Harness = Awaited<ReturnType<typeof launchPlayer>>;

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

/** Collects each phase of the next run with the time at which it appeared. */
function recordPhases({ stores }: Harness) {
  const phases: { kind: string; exerciseId: string; seconds: number }[] = [];
  const originMs = performance.now();
  stores.player.subscribe(({ run }, previous) => {
    if (!run || run.state.phase.id === previous.run?.state.phase.id) return;
    const seconds = (performance.now() - originMs) / 1000;
    phases.push({ kind: run.state.phase.kind, exerciseId: getStep(run.state).exercise.id, seconds });
  });
  return phases;
}

/** A catalogue course's own rests satisfy the preparation rule, so it has no countdown but the first. */
function listExpectedPhases({ steps }: Course) {
  const phases: ReturnType<typeof recordPhases> = [];
  let seconds = 0;
  steps.forEach(({ exerciseId, seconds: stepSeconds }, index) => {
    const addPhase = (kind: string, durationSeconds: number) => {
      phases.push({ kind, exerciseId, seconds });
      seconds += durationSeconds;
    };
    const { posture, isUnilateral, sideSwitchSeconds } = getExercise(exerciseId);
    if (index === 0) addPhase('countdown', isFloorPosture(posture) ? 15 : 5);
    else addPhase('resting', steps[index - 1]!.restSeconds);
    if (isUnilateral) {
      addPhase('playing', (stepSeconds - sideSwitchSeconds) / 2);
      addPhase('switching', sideSwitchSeconds);
      addPhase('playing', (stepSeconds - sideSwitchSeconds) / 2);
    } else addPhase('playing', stepSeconds);
    if (index === steps.length - 1) addPhase('complete', 0);
  });
  return phases;
}

const TONES_BY_PHASE: Record<string, string[]> = {
  countdown: [],
  playing: ['tick', 'tick', 'tick', 'start'],
  switching: ['switch'],
  resting: ['rest'],
  complete: ['finish'],
};

describe.each(COURSES)('$id, after one Play event', (course) => {
  const expectedPhases = listExpectedPhases(course);
  let harness: Harness;
  let phases: ReturnType<typeof recordPhases>;

  beforeAll(async () => {
    harness = await launchPlayer();
    phases = recordPhases(harness);
    harness.startCourse(course.steps, course.id);
    jest.advanceTimersByTime(LONGER_THAN_ANY_COURSE_SECONDS * 1000);
  });

  test('plays every phase in order and on time', () => {
    expect(phases).toEqual(expectedPhases);
  });

  test('sounds every count, start, side switch, rest and the finish', () => {
    expect(harness.services.tonePlayer.tones).toEqual(expectedPhases.flatMap(({ kind }) => TONES_BY_PHASE[kind]));
  });

  test('names every step before it starts', () => {
    const names = course.steps.map((step) => getCatalogueReader('en').getExerciseText(step.exerciseId).name);
    expect(harness.listSpokenTexts().filter((text) => /^(Get ready|Rest\. Next):/.test(text))).toEqual(
      names.map((name, index) => `${index === 0 ? 'Get ready' : 'Rest. Next'}: ${name}.`),
    );
  });

  test('stores one finished record with the time moved', () => {
    const completedSeconds = course.steps.reduce((sum, step) => sum + step.seconds, 0);
    expect(harness.listSessions()).toMatchObject([{ sourceId: course.id, completedSeconds, finished: true }]);
  });
});

test('a 15-minute course with ticks delayed by up to 800 ms starts every phase within 1 s of its schedule', async () => {
  const course = COURSES.find(({ totalSeconds }) => totalSeconds === 900)!;
  const harness = await launchPlayer();
  const phases = recordPhases(harness);
  const originalSetTimeout = setTimeout;
  let timerCount = 0;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs = 0) => {
    timerCount += 1;
    // 337 and 801 are coprime, so the delays cover 0-800 ms.
    return originalSetTimeout(callback, delayMs + ((timerCount * 337) % 801));
  });

  harness.startCourse(course.steps, course.id);
  await advanceSeconds(LONGER_THAN_ANY_COURSE_SECONDS);

  const delaysSeconds = listExpectedPhases(course).map(({ seconds }, index) => phases[index]!.seconds - seconds);
  expect(Math.min(...delaysSeconds)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...delaysSeconds)).toBeGreaterThan(0.5);
  expect(Math.max(...delaysSeconds)).toBeLessThan(1);
});

test('with kneeling, floor and jumping avoided, no played step has those flags, even after Easier', async () => {
  const avoidedMovementFlags: MovementFlag[] = ['kneeling', 'floor', 'jumping'];
  const harness = await launchPlayer();
  await harness.stores.settings.getState().updateSettings({ avoidedMovementFlags });
  const rules = getBlockRules(harness.stores);
  const phases = recordPhases(harness);

  for (const course of COURSES) {
    const steps = selectPlayableSteps(course.steps, rules, findExercise);
    const easierSteps = steps.map((step) => ({
      ...step,
      exerciseId: findEasierExercise(getExercise(step.exerciseId), rules, findExercise)?.id ?? step.exerciseId,
    }));
    harness.startCourse([...steps, ...easierSteps], course.id);
    jest.runAllTimers();
  }

  const playedFlags = phases.flatMap(({ exerciseId }) => getExercise(exerciseId).movementFlags);
  expect(playedFlags).not.toHaveLength(0);
  expect(playedFlags.filter((flag) => avoidedMovementFlags.includes(flag))).toEqual([]);
});
