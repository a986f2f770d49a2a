import type { Page } from '@playwright/test';
import { sizes } from '../src/theme/metrics';

/** Longer text is an excerpt of a post, which may end in an ellipsis. */
const MAX_LABEL_LENGTH = 48;

/** Lists the top screen's clipped labels, words split across lines and small touch targets. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ maxLabelLength, minTargetSize }) => {
      const findVisibleElements = (selector: string) =>
        [...document.querySelectorAll<HTMLElement>(selector)].filter(
          element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
        );

      function isClipped(element: HTMLElement): boolean {
        const range = new Range();
        range.selectNodeContents(element);
        const textRect = range.getBoundingClientRect();
        if (textRect.height > element.getBoundingClientRect().height + 8) return true;
        for (let box: Element | null = element; box; box = box.parentElement) {
          if (getComputedStyle(box).overflowX === 'auto') return false;
          const { left, right, width } = box.getBoundingClientRect();
          if (width > 0 && (textRect.left < left - 10 || textRect.right > right + 10)) return true;
        }
        return (
          getComputedStyle(element).whiteSpace === 'nowrap' &&
          textRect.width > element.getBoundingClientRect().width + 0.02
        );
      }

      function findSplitWords(node: Node): string[] {
        if (!(node instanceof Text)) return [];
        return [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(rect => rect.top));
          return lineTops.size > 1 ? [word] : [];
        });
      }

      const texts = findVisibleElements('[dir="auto"]:not(input, textarea, :empty)');
      const targets = findVisibleElements('button, [role=radio], [role=checkbox], [role=tab]');
      return [
        ...texts
          .filter(text => text.innerText.length <= maxLabelLength && isClipped(text))
          .map(text => `Clipped label: ${text.innerText}`),
        ...texts
          .flatMap(text => [...text.childNodes].flatMap(findSplitWords))
          .map(word => `Split word: ${word}`),
        ...targets
          .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < minTargetSize)
          .map(target => `Small touch target: ${target.ariaLabel ?? target.innerText}`),
      ];
    },
    { maxLabelLength: MAX_LABEL_LENGTH, minTargetSize: sizes.touchTarget },
  );
}
