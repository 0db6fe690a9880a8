import { type Movement } from '../authoring';

export const BREATHING_RELAXATION_SEATED: Record<string, Movement> = {};
