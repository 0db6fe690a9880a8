import type { Messages } from '../messages';

export const history: Messages['history'] = {};
