import fc from 'fast-check';
import {
  createRange,
  createRangesArbitrary,
  createWord,
  expectOrderedWithin,
} from '../../../test/fixtures/timeRanges';
import { buildCues, remapWords } from './cues';
import { ASPECT_RATIOS, SUBTITLE_STYLE_IDS } from './reelProject';
import { getSubtitleLayout } from './subtitleStyles';
import { buildTimeline } from './timeline';

const CLIP = createRange(0, 6000);

function buildUncutCues(words, subtitleStyleId = 'highlight') {
  return buildCues(
    { words, subtitleStyleId, aspect: '9:16' },
    buildTimeline({ trim: CLIP, cuts: [] }),
  );
}

test('words follow the cuts without drift', () => {
  const cuts = [createRange(1000, 2500), createRange(4000, 4600)];
  const words = [
    createWord('one', 200, 800),
    createWord('two', 1400, 1700),
    createWord('three', 2600, 3100),
    createWord('four', 3800, 4200),
    createWord('five', 4700, 5300),
  ];
  expect(remapWords(words, buildTimeline({ trim: CLIP, cuts }))).toEqual([
    createWord('one', 200, 800),
    createWord('three', 1100, 1600),
    createWord('four', 2300, 2500),
    createWord('five', 2600, 3200),
  ]);
});

test('a line stays visible while the highlight moves through its words', () => {
  expect(buildUncutCues([createWord('let', 0, 200), createWord('it', 300, 500)])).toEqual([
    { startMs: 0, endMs: 300, words: ['let', 'it'], activeWordIndex: 0 },
    { startMs: 300, endMs: 500, words: ['let', 'it'], activeWordIndex: 1 },
  ]);
});

test.each([
  ['a sentence end', createWord('Rest.', 0, 900), createWord('Bake', 1000, 1200)],
  ['a pause', createWord('rest', 0, 200), createWord('bake', 1000, 1200)],
  ['a full line', createWord('Roggenvollkornbrot', 0, 900), createWord('backen', 1000, 1200)],
])('a new line starts after %s', (_reason, firstWord, secondWord) => {
  const lines = buildUncutCues([firstWord, secondWord]).map(cue => cue.words);
  expect(lines).toEqual([[firstWord.text], [secondWord.text]]);
});

test('the bold style is in upper case', () => {
  expect(buildUncutCues([createWord('süß', 0, 200)], 'bold')[0].words).toEqual(['SÜSS']);
});

test('cues are ordered, inside the output, and highlight each remaining word once', () => {
  const settings = fc.record({
    words: createRangesArbitrary(CLIP.endMs).map(ranges =>
      ranges.map(range => ({ ...range, text: String(range.startMs) })),
    ),
    subtitleStyleId: fc.constantFrom(...SUBTITLE_STYLE_IDS),
    aspect: fc.constantFrom(...ASPECT_RATIOS),
  });
  fc.assert(
    fc.property(settings, createRangesArbitrary(CLIP.endMs), (edits, cuts) => {
      const timeline = buildTimeline({ trim: createRange(300, 5500), cuts });
      const cues = buildCues(edits, timeline);
      expectOrderedWithin(cues, createRange(0, timeline.outputDurationMs));
      expect(cues.map(cue => cue.words[cue.activeWordIndex])).toEqual(
        remapWords(edits.words, timeline).map(word => word.text),
      );
    }),
  );
});

test.each(SUBTITLE_STYLE_IDS)('the %s style stays above the bottom 35%% at 9:16', styleId => {
  const { centerY, lineHeight } = getSubtitleLayout(styleId, '9:16');
  expect(centerY + lineHeight / 2).toBeLessThanOrEqual(0.65 * 1920);
});
