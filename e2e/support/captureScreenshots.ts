import { parse } from 'valibot';
import { test } from './fixtures';
import { loadScenes, waitForStablePicture } from './scenes';
import { screenshotOptionsSchema, VIEWPORTS } from './screenshotOptions';
import { emulateTextScale } from './textScale';

const options = parse(screenshotOptionsSchema, JSON.parse(process.env.SCREENSHOT_OPTIONS ?? '{}'));
const textScale = options['text-scale'];

const variants = options.theme.flatMap((theme) =>
  options.language.flatMap((language) => options.viewport.map((viewport) => ({ theme, language, viewport }))),
);

for (const { theme, language, viewport } of variants) {
  const variantName = `${theme}-${language}-${viewport}${textScale === 1 ? '' : `-x${textScale}`}`;

  test.describe(variantName, () => {
    test.use({ colorScheme: theme, language, viewport: VIEWPORTS[viewport], deviceScaleFactor: 2 });

    for (const scene of loadScenes()) {
      test(scene.name, async ({ app, page }) => {
        if (textScale !== 1) await emulateTextScale(page, textScale);
        await scene.arrange(app);
        await waitForStablePicture(page);
        await page.screenshot({ path: `screenshots/${scene.name}.${variantName}.png` });
      });
    }
  });
}
