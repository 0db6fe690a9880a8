import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'storage-failure',
    arrange: async (app) => {
      await app.open({ prepare: () => Promise.reject(new Error('database disk image is malformed')) });
      await app.page.getByRole('button', { name: /details/ }).click();
    },
  },
];
