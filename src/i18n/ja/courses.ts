import type { Messages } from '../messages';

export const courses: Messages['courses'] = {};
