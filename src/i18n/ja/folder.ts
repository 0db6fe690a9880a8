import type { Messages } from '../messages';

export const folder: Messages['folder'] = {};
