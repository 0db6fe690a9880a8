import type { ExerciseTextById } from '../../catalogueText';

export const coreStability: ExerciseTextById = {};
