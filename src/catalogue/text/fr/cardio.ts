import type { ExerciseTextById } from '../../catalogueText';

export const cardio: ExerciseTextById = {};
