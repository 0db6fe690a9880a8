import type { ExerciseTextById } from '../../catalogueText';

export const stretching: ExerciseTextById = {};
