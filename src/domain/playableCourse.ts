import { selectPlayableSteps, type BlockRules } from './blocking';
import { calculateTotalSeconds, type Course, type CourseStep } from './course';
import type { Exercise, ExerciseLookup } from './exercise';

/** A course as it plays with its blocked steps skipped. */
export interface PlayableCourse {
  course: Course;
  steps: readonly CourseStep[];
  /** The exercise of each entry of `steps`. */
  exercises: readonly Exercise[];
  totalSeconds: number;
  skippedStepCount: number;
  /** The course's cover, or the first remaining exercise when the cover is blocked. */
  coverExerciseId: string;
}

/** Omits the courses whose steps are all blocked. */
export function listPlayableCourses(
  courses: readonly Course[],
  rules: BlockRules,
  findExercise: ExerciseLookup,
): PlayableCourse[] {
  return courses.flatMap((course) => {
    const steps = selectPlayableSteps(course.steps, rules, findExercise);
    const coverStep = steps.find((step) => step.exerciseId === course.coverExerciseId) ?? steps[0];
    if (!coverStep) return [];
    return {
      course,
      steps,
      exercises: steps.flatMap((step) => findExercise(step.exerciseId) ?? []),
      totalSeconds: calculateTotalSeconds(steps),
      skippedStepCount: course.steps.length - steps.length,
      coverExerciseId: coverStep.exerciseId,
    };
  });
}

export function getSkippedShare({ course, skippedStepCount }: PlayableCourse): number {
  return skippedStepCount / course.steps.length;
}
