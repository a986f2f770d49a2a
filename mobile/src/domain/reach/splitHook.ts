import { isHookWithinLimits } from '../networks/limits';
import type { PostLimits } from '../networks/networkRule';
import { truncateToFit } from '../text/truncate';

// A full stop needs a longer word before it: "Dr.", "z.B." and "3." end no sentence.
const SENTENCE_END = /(?:\p{L}{4}\.|[!?…])(?=\s)|\n/gu;
const CLAUSE_END = /[,;:–—](?=\s)/g;

/** A boundary that leaves less than this share of the available text makes too weak a hook. */
const MIN_HOOK_SHARE = 0.3;

function findLastBoundary(text: string, boundary: RegExp): number | undefined {
  return [...`${text} `.matchAll(boundary)]
    .map(match => match.index + match[0].length)
    .filter(index => index >= text.length * MIN_HOOK_SHARE)
    .at(-1);
}

/** Splits `text` at the last sentence, clause or word boundary within `limits`. No word is lost. */
export function splitHook(text: string, limits: PostLimits): { hook: string; remainder: string } {
  const fullHook = text.trim();
  const visibleText = truncateToFit(fullHook, prefix => isHookWithinLimits(prefix, limits));
  if (visibleText === fullHook) return { hook: fullHook, remainder: '' };

  const splitIndex =
    findLastBoundary(visibleText, SENTENCE_END) ??
    findLastBoundary(visibleText, CLAUSE_END) ??
    visibleText.length;
  return {
    hook: fullHook.slice(0, splitIndex).trim(),
    remainder: fullHook.slice(splitIndex).trim(),
  };
}
