import { getExercise } from '@/catalogue/exercises';
import { calculateTotalSeconds, type Course, type CourseDefinition } from '@/domain/course';
import type { Difficulty } from '@/domain/taxonomy';

import { BACK_CARE_COURSES } from './backCare';
import { BALANCE_FALL_PREVENTION_COURSES } from './balanceFallPrevention';
import { DESK_REFRESH_COURSES } from './deskRefresh';
import { KNEE_CARE_COURSES } from './kneeCare';
import { LOOSENING_UP_COURSES } from './looseningUp';
import { MORNING_WAKE_UP_COURSES } from './morningWakeUp';
import { RELAXING_STRETCHES_COURSES } from './relaxingStretches';
import { STRENGTH_STAMINA_COURSES } from './strengthStamina';

function createCourse(definition: CourseDefinition): Course {
  const difficulty = definition.steps
    .map((step) => getExercise(step.exerciseId).difficulty)
    .reduce<Difficulty>((highest, current) => (current > highest ? current : highest), 1);
  return { ...definition, totalSeconds: calculateTotalSeconds(definition.steps), difficulty };
}

/** In display order: by theme, as in `THEME_IDS`. */
export const COURSES: readonly Course[] = [
  ...MORNING_WAKE_UP_COURSES,
  ...LOOSENING_UP_COURSES,
  ...RELAXING_STRETCHES_COURSES,
  ...BALANCE_FALL_PREVENTION_COURSES,
  ...DESK_REFRESH_COURSES,
  ...BACK_CARE_COURSES,
  ...KNEE_CARE_COURSES,
  ...STRENGTH_STAMINA_COURSES,
].map(createCourse);

const COURSES_BY_ID = new Map(COURSES.map((course) => [course.id, course]));

/** For a stored id, which the catalogue may no longer have. */
export function findCourse(courseId: string): Course | undefined {
  return COURSES_BY_ID.get(courseId);
}

/** For an id that comes from the catalogue. Throws when `courseId` is unknown. */
export function getCourse(courseId: string): Course {
  const course = findCourse(courseId);
  if (!course) {
    throw new Error(`Unknown courseId "${courseId}"`);
  }
  return course;
}
