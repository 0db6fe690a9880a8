import type { ExerciseTextById } from '../../catalogueText';

export const strength: ExerciseTextById = {};
