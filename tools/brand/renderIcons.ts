import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../chromium';

const BRAND_DIRECTORY = 'assets/brand';
const MINT = '#3FE0B6';
const DEEP_MINT = '#0A7D62';
const NAVY_GLOW = 'radial-gradient(circle at 62% 30%, #12303A, #070C14 72%)';

/** Android masks adaptive and splash icons to a circle of 61% of their width. */
const MASKED_MARK_SCALE = 0.5;

const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.7, color: MINT, background: NAVY_GLOW },
  { name: 'favicon', size: 96, markScale: 0.8, color: MINT, background: NAVY_GLOW },
  { name: 'adaptive-foreground', size: 1024, markScale: MASKED_MARK_SCALE, color: MINT },
  { name: 'adaptive-monochrome', size: 1024, markScale: MASKED_MARK_SCALE, color: 'white' },
  { name: 'splash-dark', size: 1024, markScale: MASKED_MARK_SCALE, color: MINT },
  { name: 'splash-light', size: 1024, markScale: MASKED_MARK_SCALE, color: DEEP_MINT },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(`${BRAND_DIRECTORY}/mark.svg`, 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, markScale, color, background } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background ?? 'none'}; }
        svg { width: ${size * markScale}px; color: ${color}; }
      </style>
      ${mark}`);
    await page.screenshot({ path: `${BRAND_DIRECTORY}/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void renderIcons();
