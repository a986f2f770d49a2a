import type { Page } from '@playwright/test';

/**
 * Scales the rendered text as a phone's text size setting does. The browser has no such setting
 * and drops `maxFontSizeMultiplier`, so that prop is read from the element's React ancestors.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    const measurements = [...document.querySelectorAll<HTMLElement>('#root [dir="auto"]')].map(
      element => {
        let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontSize,
          lineHeight,
          factor: Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? scale),
        };
      },
    );
    for (const { element, fontSize, lineHeight, factor } of measurements) {
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, fontScale);
}
