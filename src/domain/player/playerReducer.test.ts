import {
  applyInputs,
  createExercise,
  createPlayerStep,
  describeState,
  listPhases,
  PAUSE,
  type PlayerInput,
  startSteps,
} from '../../../test/playerStates';
import { calculateRunRemainingSeconds, countDoneSteps, getCompletedSeconds, shouldRecordRun } from './progress';

const THREE_STEPS = ['a', 'b', 'c'].map((id) => createPlayerStep(id));
const UNILATERAL = { isUnilateral: true, sideSwitchSeconds: 4 };

function playThreeSteps(...inputs: PlayerInput[]) {
  return applyInputs(startSteps(THREE_STEPS), inputs);
}

describe('without input', () => {
  test('a run plays its steps and rests after a 5 s countdown, and omits the last rest', () => {
    expect(listPhases(playThreeSteps())).toEqual([
      'countdown a 5',
      'playing a 30',
      'resting b 10',
      'playing b 30',
      'resting c 10',
      'playing c 30',
      'complete',
    ]);
  });

  test('a late tick carries its time over several phases', () => {
    expect(describeState(playThreeSteps(47.5))).toBe('playing b 27.5');
  });

  test('a run that starts on the floor gives 15 s to get down', () => {
    expect(describeState(startSteps([createPlayerStep('a', { posture: 'prone' })]))).toBe('countdown a 15');
  });
});

describe('the time before a step', () => {
  test.each([
    { from: 'standing', to: 'standing', restSeconds: 0, hasCautions: false, expected: [] },
    { from: 'standing', to: 'standing', restSeconds: 0, hasCautions: true, expected: ['countdown b 5'] },
    { from: 'standing', to: 'standing', restSeconds: 5, hasCautions: true, expected: ['resting b 5'] },
    { from: 'standing', to: 'seated', restSeconds: 3, hasCautions: false, expected: ['resting b 3', 'countdown b 2'] },
    { from: 'supine', to: 'prone', restSeconds: 0, hasCautions: false, expected: ['countdown b 5'] },
    { from: 'seated', to: 'supine', restSeconds: 10, hasCautions: false, expected: ['resting b 10', 'countdown b 5'] },
    { from: 'prone', to: 'standing', restSeconds: 0, hasCautions: false, expected: ['countdown b 15'] },
    { from: 'prone', to: 'standing', restSeconds: 20, hasCautions: true, expected: ['resting b 20'] },
  ] as const)('from $from to $to with $restSeconds s of rest and cautions $hasCautions is $expected', (row) => {
    const steps = [
      createPlayerStep('a', { posture: row.from, restSeconds: row.restSeconds }),
      createPlayerStep('b', { posture: row.to }),
    ];
    const phases = listPhases(startSteps(steps, { cautionIds: row.hasCautions ? ['b'] : [] }));
    expect(phases.slice(2, -2)).toEqual(row.expected);
  });

  const STANDING_THEN_FLOOR = [createPlayerStep('a'), createPlayerStep('b', { posture: 'supine' })];

  test.each<[string, PlayerInput[], string]>([
    ['Skip', [10, 'skip'], 'countdown b 15'],
    ['Block', [10, { type: 'block', exerciseId: 'a' }], 'countdown b 15'],
    ['Back', [51, 'back'], 'countdown a 15'],
    [
      'Easier',
      [10, { type: 'replaceExercise', exercise: createExercise('x', { posture: 'prone' }) }],
      'countdown x 15',
    ],
  ])('is guarded when %s reaches the step', (_control, inputs, expected) => {
    expect(describeState(applyInputs(startSteps(STANDING_THEN_FLOOR), inputs))).toBe(expected);
  });

  test('depends on the posture last played, not on a step that was skipped while paused', () => {
    const steps = [...STANDING_THEN_FLOOR, createPlayerStep('c', { posture: 'supine' })];
    expect(describeState(applyInputs(startSteps(steps), [10, PAUSE, 'skip', 'skip', 'skip']))).toBe('countdown c 15');
  });

  test('needs no countdown once the rest has been extended enough', () => {
    const state = applyInputs(startSteps(STANDING_THEN_FLOOR), [35, 'extendRest']);
    expect(listPhases(state)).toEqual(['resting b 25', 'playing b 30', 'complete']);
  });

  test('grows by 10 s with longer rests, both the rest and the time to get down', () => {
    const phases = listPhases(startSteps(STANDING_THEN_FLOOR, { hasLongerRests: true }));
    expect(phases.slice(2, -2)).toEqual(['resting b 20', 'countdown b 5']);
  });

  test('stays 0 with longer rests when the step has no rest', () => {
    const steps = [createPlayerStep('a', { restSeconds: 0 }), createPlayerStep('b')];
    expect(listPhases(startSteps(steps, { hasLongerRests: true })).slice(2, -2)).toEqual([]);
  });
});

describe('a unilateral step', () => {
  test.each([
    [60, ['playing a 28', 'switching a 4', 'playing a second side 28']],
    [35, ['playing a 15.5', 'switching a 4', 'playing a second side 15.5']],
    [10, ['playing a 5', 'switching a 4', 'playing a second side 5']],
  ])('of %i s gives both sides equal time', (seconds, expected) => {
    expect(listPhases(startSteps([createPlayerStep('a', { ...UNILATERAL, seconds })])).slice(1, -1)).toEqual(expected);
  });

  test.each([60, 10])('of %i s counts exactly that time as completed', (seconds) => {
    const state = applyInputs(startSteps([createPlayerStep('a', { ...UNILATERAL, seconds })]), [100]);
    expect(getCompletedSeconds(state)).toBe(seconds);
  });

  test('keeps its side through a pause', () => {
    const state = startSteps([createPlayerStep('a', { ...UNILATERAL, seconds: 60 })]);
    expect(describeState(applyInputs(state, [40, PAUSE, 100, 'resume']))).toBe('playing a second side 25');
  });

  test('restarts from the first side on Back at the start of the second', () => {
    const state = startSteps([createPlayerStep('a'), createPlayerStep('b', { ...UNILATERAL, seconds: 60 })]);
    expect(describeState(applyInputs(state, [78, 'back']))).toBe('playing b 28');
  });
});

describe('controls', () => {
  test.each<[string, PlayerInput[], string]>([
    ['Pause keeps the remaining time', [18, PAUSE, 300, 'resume'], 'playing a 17'],
    ['Skip in a step starts the next without the rest', [10, 'skip'], 'playing b 30'],
    ['Skip ends a countdown', [1, 'skip'], 'playing a 30'],
    ['Skip ends a rest', [36, 'skip'], 'playing b 30'],
    ['Skip in the last step completes the run', [90, 'skip'], 'complete'],
    ['Back after 3 s restarts the step', [48, 'back'], 'playing b 30'],
    ['Back within 3 s goes to the previous step', [47.9, 'back'], 'playing a 30'],
    ['Back at the start of the first step restarts it', [6, 'back'], 'playing a 30'],
    ['Back in a rest replays the step just ended', [40, 'back'], 'playing a 30'],
    ['Restart begins the step again', [6, 'restart'], 'playing a 30'],
    ['Done completes the run', [6, 'done'], 'complete'],
    ['More rest adds 15 s', [37, 'extendRest'], 'resting b 23'],
    ['More rest does not lengthen a step', [10, 'extendRest'], 'playing a 25'],
    ['a complete run ignores Back', [200, 'back'], 'complete'],
  ])('%s', (_name, inputs, expected) => {
    expect(describeState(playThreeSteps(...inputs))).toBe(expected);
  });

  test.each(['skip', 'back', 'restart'] as const)('a paused run stays paused after %s', (eventType) => {
    expect(playThreeSteps(50, PAUSE, eventType).pauseReason).toBe('user');
  });

  test('a second pause keeps the first reason', () => {
    expect(playThreeSteps(PAUSE, { type: 'pause', reason: 'overlay' }).pauseReason).toBe('user');
  });

  test('Easier restarts the step with the other exercise and the same time', () => {
    const state = playThreeSteps(20, { type: 'replaceExercise', exercise: createExercise('x') });
    expect(listPhases(state).slice(0, 3)).toEqual(['countdown x 5', 'playing x 30', 'resting b 10']);
  });
});

describe('Block', () => {
  const STEPS_WITH_REPEAT = ['a', 'b', 'c', 'b'].map((id) => createPlayerStep(id));
  const blockedState = applyInputs(startSteps(STEPS_WITH_REPEAT), [50, { type: 'block', exerciseId: 'b' }]);

  test('removes the step and its later repeats from the run', () => {
    expect(listPhases(blockedState)).toEqual(['playing c 30', 'complete']);
  });

  test('makes Back skip the blocked step', () => {
    expect(describeState(applyInputs(blockedState, ['back']))).toBe('playing a 30');
  });

  test('is undone by returning to the step, with its repeats', () => {
    const state = applyInputs(blockedState, [2, { type: 'unblock', exerciseId: 'b' }]);
    expect(listPhases(state).filter((phase) => phase.startsWith('playing'))).toEqual([
      'playing b 30',
      'playing c 30',
      'playing b 30',
    ]);
  });

  test('completes the run when no step is left', () => {
    expect(describeState(playThreeSteps(90, { type: 'block', exerciseId: 'c' }))).toBe('complete');
  });
});

describe('progress', () => {
  test.each<[string, PlayerInput[], number]>([
    ['countdowns and rests', [200], 90],
    ['paused time', [15, PAUSE, 100], 10],
    ['skipped time', [15, 'skip', 5], 15],
  ])('completedSeconds leaves out %s', (_name, inputs, expected) => {
    expect(getCompletedSeconds(playThreeSteps(...inputs))).toBe(expected);
  });

  test.each<[string, PlayerInput[], number]>([
    ['in the countdown is the course total', [2], 110],
    ['in a step', [15], 100],
    ['in a rest', [38], 77],
  ])('the time left %s', (_name, inputs, expected) => {
    expect(calculateRunRemainingSeconds(playThreeSteps(...inputs))).toBe(expected);
  });

  test('a step counts as done from its midpoint', () => {
    expect(countDoneSteps(playThreeSteps(20, 'skip', 14, 'skip', 30))).toBe(2);
  });

  test.each<[PlayerInput[], boolean]>([
    [[14.9], false],
    [[15], true],
    [['done'], true],
  ])('after %j a run is recorded: %s', (inputs, expected) => {
    expect(shouldRecordRun(playThreeSteps(...inputs))).toBe(expected);
  });
});
