import type { CourseStep } from '@/domain/course';

/** `seconds` includes both sides and the side switch of a unilateral exercise. */
export function createStep(exerciseId: string, seconds: number, restSeconds: number): CourseStep {
  return { exerciseId, seconds, restSeconds };
}
