import type { Messages } from '../messages';

export const downloads: Messages['downloads'] = {};
