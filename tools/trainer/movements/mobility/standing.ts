import { type Movement } from '../authoring';

export const MOBILITY_STANDING: Record<string, Movement> = {};
