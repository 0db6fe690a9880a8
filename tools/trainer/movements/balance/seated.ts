import { type Movement } from '../authoring';

export const BALANCE_SEATED: Record<string, Movement> = {};
