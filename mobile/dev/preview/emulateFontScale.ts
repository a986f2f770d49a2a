import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** The browser build drops the font scaling props, so they are read from the React ancestors. */
function readMaxFontScale(element: Element): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales each text when it mounts, as a phone's text size setting does. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const measurements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const factor = Math.min(fontScale, readMaxFontScale(element));
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
