import type { ExerciseTextById } from '../../catalogueText';

export const mobility: ExerciseTextById = {};
