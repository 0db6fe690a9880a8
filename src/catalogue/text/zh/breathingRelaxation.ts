import type { ExerciseTextById } from '../../catalogueText';

export const breathingRelaxation: ExerciseTextById = {};
