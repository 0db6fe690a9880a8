import { type Movement } from '../authoring';

export const CARDIO_SEATED: Record<string, Movement> = {};
