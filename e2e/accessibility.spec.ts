import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { loadScenes, waitForStablePicture } from './support/scenes';

for (const scene of loadScenes()) {
  const tag = scene.isPrimary ? [] : ['@other-states'];

  test(`${scene.name} has no serious accessibility violation`, { tag }, async ({ app, page }) => {
    await scene.arrange(app);
    await waitForStablePicture(page);
    // axe-core needs running timers, and a scene may have paused the clock.
    await page.clock.resume();

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
    expect(seriousViolations).toEqual([]);
  });
}
