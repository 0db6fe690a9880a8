import { type Movement } from '../authoring';

export const BREATHING_RELAXATION_STANDING: Record<string, Movement> = {};
