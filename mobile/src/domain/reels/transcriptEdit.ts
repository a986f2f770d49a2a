import type { ReelEdits, TimeRange, Word } from './reelProject';
import { buildTimeline } from './timeline';
import { splitWords } from './words';

/** Replacement words take time from their neighbours until each has this much. */
const MIN_WORD_MS = 80;

/** Gives each word a share of the speech in `bounds` by its length. No word spans a silence. */
function distributeWords(
  wordTexts: readonly string[],
  bounds: TimeRange,
  silences: TimeRange[],
): Word[] {
  const { segments, outputDurationMs } = buildTimeline({ trim: bounds, cuts: silences });
  const msPerWeight = outputDurationMs / getTotalWeight(wordTexts);
  let wordIndex = 0;
  let elapsedMs = 0;
  return segments.flatMap(segment => {
    const firstIndex = wordIndex;
    const outputEndMs = segment.outputStartMs + segment.endMs - segment.startMs;
    for (; wordIndex < wordTexts.length; wordIndex++) {
      const wordMs = getWeight(wordTexts[wordIndex] ?? '') * msPerWeight;
      if (elapsedMs + wordMs / 2 > outputEndMs) break;
      elapsedMs += wordMs;
    }
    return fillRange(wordTexts.slice(firstIndex, wordIndex), segment);
  });
}

function getWeight(wordText: string): number {
  return wordText.length + 1;
}

function getTotalWeight(wordTexts: readonly string[]): number {
  return wordTexts.reduce((totalWeight, text) => totalWeight + getWeight(text), 0);
}

function fillRange(wordTexts: readonly string[], range: TimeRange): Word[] {
  const msPerWeight = (range.endMs - range.startMs) / getTotalWeight(wordTexts);
  let timeMs = range.startMs;
  return wordTexts.map(text => {
    const startMs = Math.round(timeMs);
    timeMs += getWeight(text) * msPerWeight;
    return { text, startMs, endMs: Math.round(timeMs) };
  });
}

/** Words before the first and after the last difference keep their times. */
function retimeChangedWords(
  words: readonly Word[],
  wordTexts: readonly string[],
  clipDurationMs: number,
  silences: TimeRange[],
): Word[] {
  const commonCount = Math.min(words.length, wordTexts.length);
  let prefixCount = 0;
  while (prefixCount < commonCount && words[prefixCount]?.text === wordTexts[prefixCount]) {
    prefixCount++;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < commonCount &&
    words.at(-1 - suffixCount)?.text === wordTexts.at(-1 - suffixCount)
  ) {
    suffixCount++;
  }

  for (let neighborCount = 0; ; neighborCount++) {
    const prefix = words.slice(0, Math.max(0, prefixCount - neighborCount));
    const suffix = words.slice(words.length - suffixCount + neighborCount);
    const replacedWords = words.slice(prefix.length, words.length - suffix.length);
    const newTexts = wordTexts.slice(prefix.length, wordTexts.length - suffix.length);
    const bounds = {
      startMs: replacedWords[0]?.startMs ?? prefix.at(-1)?.endMs ?? 0,
      endMs: replacedWords.at(-1)?.endMs ?? suffix[0]?.startMs ?? clipDurationMs,
    };
    const hasEnoughTime = bounds.endMs - bounds.startMs >= MIN_WORD_MS * newTexts.length;
    if (hasEnoughTime || replacedWords.length === words.length) {
      return [...prefix, ...distributeWords(newTexts, bounds, silences), ...suffix];
    }
  }
}

type Transcript = Pick<ReelEdits, 'words' | 'wordSource'>;

/** Returns the words of `text`, with recognised times where the edit leaves them valid. */
export function editTranscript(
  { words, wordSource, trim }: Transcript & Pick<ReelEdits, 'trim'>,
  text: string,
  clipDurationMs: number,
  silences: TimeRange[],
): Transcript {
  const wordTexts = splitWords(text);
  const isRetyped = wordTexts.length <= 1 && wordTexts.length < words.length;
  if (wordSource === 'manual' || isRetyped) {
    return { wordSource: 'manual', words: distributeWords(wordTexts, trim, silences) };
  }
  if (wordTexts.length === words.length) {
    const respelledWords = words.map((word, index) => ({ ...word, text: wordTexts[index] ?? '' }));
    return { wordSource, words: respelledWords };
  }
  return { wordSource, words: retimeChangedWords(words, wordTexts, clipDurationMs, silences) };
}
