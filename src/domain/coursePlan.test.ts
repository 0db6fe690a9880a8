import fc from 'fast-check';
import { COURSES } from '@/catalogue/courses';
import { getExercise } from '@/catalogue/exercises';
import { isBlocked, type BlockRules } from './blocking';
import { calculateTotalSeconds } from './course';
import { listPlayedSteps, planCourse, type BlockedStepMode } from './coursePlan';
import { MOVEMENT_FLAGS } from './taxonomy';

const STEPS = [
  { exerciseId: 'march-in-place', seconds: 40, restSeconds: 5 },
  { exerciseId: 'arm-circle', seconds: 30, restSeconds: 10 },
  { exerciseId: 'overhead-reach', seconds: 20, restSeconds: 15 },
];

function planSteps(mode: BlockedStepMode, blockedIds: string[]) {
  const rules = { blockedExerciseIds: new Set(blockedIds), avoidedMovementFlags: [] };
  return planCourse(STEPS, { rules, mode, getExercise });
}

test.each<[BlockedStepMode, string[], string[]]>([
  ['play', ['arm-circle'], ['march-in-place', 'arm-circle', 'overhead-reach']],
  ['skip', ['arm-circle'], ['march-in-place', 'overhead-reach']],
  ['replace', ['march-in-place'], ['seated-march', 'arm-circle', 'overhead-reach']],
  ['replace', ['march-in-place', 'seated-march'], ['arm-circle', 'overhead-reach']],
])('mode %s with %j blocked plays %j', (mode, blockedIds, expectedIds) => {
  expect(listPlayedSteps(planSteps(mode, blockedIds)).map((step) => step.exerciseId)).toEqual(expectedIds);
});

test('a replacement keeps the seconds and the rest of its step', () => {
  expect(listPlayedSteps(planSteps('replace', ['march-in-place']))[0]).toMatchObject({ seconds: 40, restSeconds: 5 });
});

test('a skipped step takes its own rest out of the total', () => {
  expect(planSteps('skip', ['arm-circle'])[1]).toMatchObject({ seconds: 30, restSeconds: 10 });
});

test('a skipped last step takes the rest before it out of the total', () => {
  expect(planSteps('skip', ['overhead-reach']).map((step) => step.restSeconds)).toEqual([5, 0, 10]);
});

const blockedCourses = fc.constantFrom(...COURSES).chain((course) =>
  fc.record({
    course: fc.constant(course),
    mode: fc.constantFrom<BlockedStepMode>('skip', 'replace'),
    rules: fc.record<BlockRules>({
      blockedExerciseIds: fc.subarray(course.steps.map((step) => step.exerciseId)).map((ids) => new Set(ids)),
      avoidedMovementFlags: fc.subarray([...MOVEMENT_FLAGS]),
    }),
  }),
);
const PARAMETERS = { seed: 5, numRuns: 500 };

test('the skipped rows always add up to the drop in the total', () => {
  const property = fc.property(blockedCourses, ({ course, mode, rules }) => {
    const plan = planCourse(course.steps, { rules, mode, getExercise });
    const skippedSeconds = plan
      .filter((step) => !step.playedExercise)
      .reduce((sum, step) => sum + step.seconds + step.restSeconds, 0);
    expect(course.totalSeconds - calculateTotalSeconds(listPlayedSteps(plan))).toBe(skippedSeconds);
  });
  fc.assert(property, PARAMETERS);
});

test('no played step or replacement is blocked or avoided', () => {
  const property = fc.property(blockedCourses, ({ course, mode, rules }) => {
    const steps = listPlayedSteps(planCourse(course.steps, { rules, mode, getExercise }));
    expect(steps.filter((step) => isBlocked(getExercise(step.exerciseId), rules))).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});
