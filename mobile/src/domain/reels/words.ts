import { MAX_IDEA_LENGTH } from '../posts/post';
import { countGraphemes } from '../text/graphemes';
import { truncateToFit } from '../text/truncate';
import type { Word } from './reelProject';

const SENTENCE_END = /[.!?…]["'”“’»)]*$/;
const CLOSING_PUNCTUATION = /^[.,;:!?…»)]+$/;

const BASE_WORD_MS = 150;
const WORD_MS_PER_CHARACTER = 70;

export function isSentenceEnd(wordText: string): boolean {
  return SENTENCE_END.test(wordText);
}

export function joinWords(words: readonly Word[]): string {
  return words.map(word => word.text).join(' ');
}

/** Splits at white space. Detached punctuation, as in the French "Vraiment ?", joins its word. */
export function splitWords(text: string): string[] {
  const wordTexts: string[] = [];
  for (const token of text.match(/\S+/g) ?? []) {
    const isDetached = wordTexts.length > 0 && CLOSING_PUNCTUATION.test(token);
    wordTexts.push(isDetached ? `${wordTexts.pop()} ${token}` : token);
  }
  return wordTexts;
}

/** For a recogniser that reports only start times: a word must not span the pause after it. */
export function estimateWordEnds(words: readonly Word[]): Word[] {
  return words.map(word => ({
    ...word,
    endMs: word.startMs + BASE_WORD_MS + WORD_MS_PER_CHARACTER * word.text.length,
  }));
}

/** Turns a recogniser's segments, which can repeat, overlap or hold a phrase, into valid words. */
export function normalizeWords(segments: readonly Word[], clipDurationMs: number): Word[] {
  return [...segments]
    .sort((first, second) => first.startMs - second.startMs)
    .flatMap(({ text, startMs, endMs }, segmentIndex, sortedSegments) => {
      const nextStartMs = sortedSegments[segmentIndex + 1]?.startMs ?? Infinity;
      const wordTexts = splitWords(text);
      const wordMs = (Math.min(endMs, nextStartMs, clipDurationMs) - startMs) / wordTexts.length;
      return wordTexts.map((wordText, wordIndex) => ({
        text: wordText,
        startMs: Math.round(startMs + wordIndex * wordMs),
        endMs: Math.round(startMs + (wordIndex + 1) * wordMs),
      }));
    })
    .filter(word => word.endMs > word.startMs);
}

/** The leading sentences that fit in an idea, or the leading words of a longer first sentence. */
export function getCaptionIdea(words: readonly Word[]): string {
  const transcript = joinWords(words.slice(0, MAX_IDEA_LENGTH));
  const prefix = truncateToFit(transcript, text => countGraphemes(text) <= MAX_IDEA_LENGTH);
  if (prefix === transcript) return transcript;
  const wordTexts = splitWords(prefix);
  const wordCount = wordTexts.findLastIndex(isSentenceEnd) + 1;
  return wordCount > 0 ? wordTexts.slice(0, wordCount).join(' ') : prefix;
}
