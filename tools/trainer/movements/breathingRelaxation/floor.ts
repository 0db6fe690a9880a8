import { type Movement } from '../authoring';

export const BREATHING_RELAXATION_FLOOR: Record<string, Movement> = {};
