import type { Page } from '@playwright/test';

/**
 * Approximates the phone's text size setting, which react-native-web lacks, by scaling the font size and the line
 * height of each text element. Icons keep their size. `maxFontSizeMultiplier` does not reach the DOM and is ignored.
 */
export async function emulateTextScale(page: Page, textScale: number) {
  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet<Element>();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (fontFamily.includes('material-community')) continue;
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, textScale);
}
