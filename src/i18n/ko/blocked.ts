import type { Messages } from '../messages';

export const blocked: Messages['blocked'] = {};
