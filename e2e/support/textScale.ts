import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Approximates the phone's text size setting, which react-native-web lacks. */
export async function emulateTextScale(page: Page, textScale: number) {
  await page.addInitScript((requestedScale) => {
    window.previewFontScale = requestedScale;

    // The props that limit scaling do not reach the DOM, so they are read from the components that rendered `element`.
    function getScale(element: HTMLElement) {
      const fiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      for (let owner = fiber?.return; owner; owner = owner.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
      }
      return requestedScale;
    }

    const scaledElements = new WeakSet<Element>();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const scale = getScale(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, textScale);
}
