import { type Movement } from '../authoring';

export const CARDIO_FLOOR: Record<string, Movement> = {};
