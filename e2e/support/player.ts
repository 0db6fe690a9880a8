import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './fixtures';

export function getPlayerState(page: Page) {
  return page.evaluate(() => {
    const { phase, steps, stepIndex, remainingMs, pauseReason } = window.appStores.player.getState().run!.state;
    return { phaseKind: phase.kind, exerciseId: steps[stepIndex]!.exercise.id, remainingMs, pauseReason };
  });
}

export function clickButton(app: AppDriver, name: string) {
  return app.page.getByRole('button', { name, exact: true }).click();
}

/** Stops the page's clock, so that the run advances only through `page.clock`. */
export async function freezeClock(page: Page) {
  const PAUSE_DELAY_MS = 1000;
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
}

/** Jumps over the rest of the current phase. */
export async function finishPhase(page: Page) {
  await page.clock.fastForward(Math.ceil((await getPlayerState(page)).remainingMs));
}

/** Resolves once the clip that the user sees has played on, not merely loaded. */
export async function expectVideoToAdvance(page: Page) {
  const getPosition = () =>
    page.evaluate(() => [...document.querySelectorAll('video')].find((video) => !video.paused)?.currentTime ?? 0);
  await expect.poll(getPosition, { intervals: [50] }).toBeGreaterThan(0);
  const firstPosition = await getPosition();
  await expect.poll(getPosition, { intervals: [50] }).not.toBe(firstPosition);
}

export async function waitForVideos(page: Page, videoIds: readonly (string | null)[]) {
  const listMissingIds = () =>
    page.evaluate(
      (ids) => ids.filter((id) => id && window.appStores.download.getState().statuses.get(id)?.state !== 'ready'),
      videoIds,
    );
  await expect.poll(listMissingIds).toEqual([]);
}
