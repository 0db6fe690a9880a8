import { type Movement } from '../authoring';

export const CORE_STABILITY_STANDING: Record<string, Movement> = {};
