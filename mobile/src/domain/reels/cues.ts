import type { ReelEdits, TimeRange, Word } from './reelProject';
import { getSubtitleLayout, SUBTITLE_PRESETS } from './subtitleStyles';
import { getOutputTime, type Timeline } from './timeline';
import { isSentenceEnd } from './words';

const MAX_GAP_IN_LINE_MS = 500;
/** Averages in units of the font size. The renderer scales down a line that turns out wider. */
const LOWERCASE_GLYPH_WIDTH = 0.56;
const UPPERCASE_GLYPH_WIDTH = 0.66;

/** One line of subtitles for as long as one of its words is spoken, in output time. */
export interface Cue extends TimeRange {
  words: string[];
  activeWordIndex: number;
}

/** Omits the words that lie completely in removed time. */
export function remapWords(words: readonly Word[], timeline: Timeline): Word[] {
  return words
    .map(({ text, startMs, endMs }) => ({
      text,
      startMs: getOutputTime(timeline, startMs),
      endMs: getOutputTime(timeline, endMs),
    }))
    .filter(word => word.endMs > word.startMs);
}

function groupLines(words: readonly Word[], maxWordCount: number, maxLength: number): Word[][] {
  const lines: Word[][] = [];
  let line: Word[] = [];
  let lineLength = 0;
  for (const word of words) {
    const previousWord = line.at(-1);
    const startsLine =
      !previousWord ||
      line.length === maxWordCount ||
      lineLength + word.text.length > maxLength ||
      word.startMs - previousWord.endMs > MAX_GAP_IN_LINE_MS ||
      isSentenceEnd(previousWord.text);
    if (startsLine) {
      line = [];
      lineLength = 0;
      lines.push(line);
    }
    line.push(word);
    lineLength += word.text.length + 1;
  }
  return lines;
}

export function buildCues(
  { words, subtitleStyleId, aspect }: Pick<ReelEdits, 'words' | 'subtitleStyleId' | 'aspect'>,
  timeline: Timeline,
): Cue[] {
  const { isUppercase, maxWordCount } = SUBTITLE_PRESETS[subtitleStyleId];
  const { fontSize, maxWidth } = getSubtitleLayout(subtitleStyleId, aspect);
  const glyphWidth = fontSize * (isUppercase ? UPPERCASE_GLYPH_WIDTH : LOWERCASE_GLYPH_WIDTH);
  const lines = groupLines(remapWords(words, timeline), maxWordCount, maxWidth / glyphWidth);
  return lines.flatMap(line => {
    const texts = line.map(({ text }) => (isUppercase ? text.toUpperCase() : text));
    return line.map((word, activeWordIndex) => ({
      startMs: word.startMs,
      // The line stays visible between its words.
      endMs: line[activeWordIndex + 1]?.startMs ?? word.endMs,
      words: texts,
      activeWordIndex,
    }));
  });
}
