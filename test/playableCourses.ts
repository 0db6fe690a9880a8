import { COURSES } from '@/catalogue/courses';
import { findExercise } from '@/catalogue/exercises';
import { listPlayableCourses } from '@/domain/playableCourse';

export function listCatalogueCourses({ blockedIds = [], avoidedMovementFlags = [] } = {}) {
  return listPlayableCourses(COURSES, { blockedExerciseIds: new Set(blockedIds), avoidedMovementFlags }, findExercise);
}
