import { type Movement } from '../authoring';

export const STRETCHING_STANDING: Record<string, Movement> = {};
