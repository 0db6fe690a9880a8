import { type Movement } from '../authoring';

export const CORE_STABILITY_SEATED: Record<string, Movement> = {};
