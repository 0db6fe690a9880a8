import { isFloorPosture, type Exercise } from './exercise';

/** Where a course takes place. `upright` is seated and standing; `mixed` is partly on the floor. */
export type CoursePosition = 'standing' | 'seated' | 'upright' | 'floor' | 'mixed';

export function getCoursePosition(exercises: readonly Exercise[]): CoursePosition {
  const postures = exercises.map((exercise) => exercise.posture);
  if (postures.every(isFloorPosture)) return 'floor';
  if (postures.some(isFloorPosture)) return 'mixed';
  if (postures.every((posture) => posture === 'standing')) return 'standing';
  return postures.includes('standing') ? 'upright' : 'seated';
}
