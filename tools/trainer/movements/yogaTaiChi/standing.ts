import { type Movement } from '../authoring';

export const YOGA_TAI_CHI_STANDING: Record<string, Movement> = {};
