import { type Movement } from '../authoring';

export const STRETCHING_FLOOR: Record<string, Movement> = {};
