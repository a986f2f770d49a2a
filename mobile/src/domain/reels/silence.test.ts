import fc from 'fast-check';
import { addNoise, synthesizeTones } from '../../../test/fixtures/syntheticAudio';
import {
  createRange,
  createRangesArbitrary,
  expectOrderedWithin,
} from '../../../test/fixtures/timeRanges';
import { decodeAudioAnalysis, encodeAudioAnalysis } from './audioAnalysis';
import { analyzeAudio, detectSilences, getAudioNotice } from './silence';
import { findOverlappingRanges, getTotalDuration } from './timeline';
import { getWaveformBars } from './waveform';

const TWO_PHRASES = [createRange(0, 1000), createRange(2500, 3500)];

async function findCuts(samples, thresholdOffset = 0) {
  return detectSilences(await analyzeAudio(samples), thresholdOffset);
}

test('keeps the quiet ending of a word', async () => {
  const ending = { startMs: 1000, endMs: 1120, amplitude: 0.005 };
  const cuts = await findCuts(synthesizeTones(3500, [...TWO_PHRASES, ending]));
  expect(cuts).toHaveLength(1);
  expectOrderedWithin(cuts, createRange(1120, 2500));
});

test('cuts leading and trailing silence up to the ends of the clip', async () => {
  const cuts = await findCuts(synthesizeTones(3000, [createRange(1000, 2000)]));
  expect(cuts).toMatchObject([{ startMs: 0 }, { endMs: 3000 }]);
});

test('keeps the short gap between two words', async () => {
  const tones = [createRange(0, 1000), createRange(1300, 2000)];
  expect(await findCuts(synthesizeTones(2000, tones))).toEqual([]);
});

test('finds a pause that is a twentieth of the clip', async () => {
  const tones = [createRange(0, 9000), createRange(10_000, 20_000)];
  expect(await findCuts(synthesizeTones(20_000, tones))).toHaveLength(1);
});

test('keeps a loud sound that has no pitch', async () => {
  const samples = addNoise(synthesizeTones(3500, []), 0.3).fill(0, 1000 * 16, 2500 * 16);
  const cuts = await findCuts(samples);
  expect(cuts).toHaveLength(1);
  expectOrderedWithin(cuts, createRange(1000, 2500));
});

test('proposes the same cuts in noise at a tenth of the gain', async () => {
  const samples = addNoise(synthesizeTones(3500, TWO_PHRASES), 0.02);
  const cuts = await findCuts(samples);
  expect(getTotalDuration(cuts)).toBeGreaterThan(1200);
  expect(await findCuts(samples.map(sample => sample / 10))).toEqual(cuts);
});

test('proposes no cut and reports missing audio for a silent clip', async () => {
  const analysis = await analyzeAudio(synthesizeTones(5000, []));
  expect(detectSilences(analysis)).toEqual([]);
  expect(getAudioNotice(analysis, 0)).toBe('noAudio');
});

test.each([0, 1, 159, 161])('accepts a clip of %i samples', async sampleCount => {
  expect(await findCuts(new Int16Array(sampleCount).fill(900))).toEqual([]);
});

test('proposes no cut and reports background sound that is as loud as the speech', async () => {
  const tones = TWO_PHRASES.map(phrase => ({ ...phrase, amplitude: 0.05 }));
  const analysis = await analyzeAudio(addNoise(synthesizeTones(3500, tones), 0.3));
  expect(detectSilences(analysis, 1)).toEqual([]);
  expect(getAudioNotice(analysis, 0)).toBe('backgroundSound');
});

test('never cuts a sound, at any slider position', async () => {
  const offsets = fc.integer({ min: -10, max: 10 }).map(step => step / 10);
  await fc.assert(
    fc.asyncProperty(createRangesArbitrary(4000), offsets, async (tones, thresholdOffset) => {
      const cuts = await findCuts(synthesizeTones(4000, tones), thresholdOffset);
      const syllables = tones.filter(tone => tone.endMs - tone.startMs >= 50);
      expectOrderedWithin(cuts, createRange(0, 4000));
      expect(cuts.flatMap(cut => findOverlappingRanges(syllables, cut))).toEqual([]);
    }),
    { numRuns: 15 },
  );
});

test('removes a faint sound only when the slider is moved to cut more', async () => {
  const faintSound = { startMs: 1700, endMs: 1900, amplitude: 0.015 };
  const analysis = await analyzeAudio(synthesizeTones(3500, [...TWO_PHRASES, faintSound]));
  expect(detectSilences(analysis, 0)).toHaveLength(2);
  expect(detectSilences(analysis, 1)).toHaveLength(1);
});

test('stops analysing when its signal aborts', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const samples = synthesizeTones(3500, TWO_PHRASES);
  await expect(analyzeAudio(samples, { signal: controller.signal, onProgress })).rejects.toThrow();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('decodes an encoded analysis unchanged', async () => {
  const analysis = await analyzeAudio(synthesizeTones(3500, TWO_PHRASES));
  expect(decodeAudioAnalysis(encodeAudioAnalysis(analysis))).toEqual(analysis);
});

test('draws tall bars for speech and flat bars for a pause', async () => {
  const analysis = await analyzeAudio(synthesizeTones(3500, TWO_PHRASES));
  const bars = getWaveformBars(analysis, createRange(0, 3500), 7);
  expect(bars.map(Math.round)).toEqual([1, 1, 0, 0, 0, 1, 1]);
});
