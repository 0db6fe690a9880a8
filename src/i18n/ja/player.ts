import type { Messages } from '../messages';

export const player: Messages['player'] = {};
