import type { ExerciseTextById } from '../../catalogueText';

export const yogaTaiChi: ExerciseTextById = {};
