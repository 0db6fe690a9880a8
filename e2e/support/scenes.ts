import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { AppDriver } from './fixtures';

const SCENE_DIRECTORY = path.join(__dirname, '../screenshots');
const TRANSITION_MS = 400;

/** One state of one screen. */
export interface Scene {
  name: string;
  /** The fullest state of its screen or sheet. `npm test` runs axe-core on these scenes. */
  isPrimary?: boolean;
  /** Opens the app and reaches the state. It finds controls by translated text, so that it runs in any language. */
  arrange: (app: AppDriver) => Promise<unknown>;
}

/** Returns the `scenes` export of each file in e2e/screenshots/, with the file's name before each scene's name. */
export function loadScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
    const scenes: Scene[] = loadModule(path.join(SCENE_DIRECTORY, fileName)).scenes;
    return scenes.map((scene) => ({ ...scene, name: `${path.parse(fileName).name}-${scene.name}` }));
  });
}

export async function waitForStablePicture(page: Page) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_MS);
  await page.evaluate(() => {
    const images = [...document.images];
    // decode() of an off-screen lazy image stays pending.
    for (const image of images) image.loading = 'eager';
    return Promise.allSettled(images.map((image) => image.decode()));
  });
}
