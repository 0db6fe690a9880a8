import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [{ name: 'fresh-install', arrange: (app) => app.open() }];
