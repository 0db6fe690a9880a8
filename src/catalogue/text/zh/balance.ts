import type { ExerciseTextById } from '../../catalogueText';

export const balance: ExerciseTextById = {};
