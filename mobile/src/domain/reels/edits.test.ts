import { buildReelProject } from '../../../test/fixtures/reelProjects';
import { synthesizeTones } from '../../../test/fixtures/syntheticAudio';
import { createRange, createWord } from '../../../test/fixtures/timeRanges';
import { computeCuts, moveTrimEdge, toggleKeptRange } from './edits';
import { analyzeAudio } from './silence';

const WHISPERED_WORD = createWord('psst', 1600, 1900);

async function computeCutsWith(fields = {}) {
  const samples = synthesizeTones(3500, [createRange(0, 1000), createRange(2500, 3500)]);
  return computeCuts(await analyzeAudio(samples), buildReelProject(3500, fields));
}

test('no cut lies inside a recognised word', async () => {
  const cuts = await computeCutsWith({ words: [WHISPERED_WORD], wordSource: 'recognized' });
  expect(cuts).toMatchObject([{ endMs: 1600 }, { startMs: 1900 }]);
});

test('typed words do not restrict the cuts', async () => {
  expect(await computeCutsWith({ words: [WHISPERED_WORD], wordSource: 'manual' })).toHaveLength(1);
});

test('a kept pause stays kept when the threshold moves', async () => {
  const [cut] = await computeCutsWith();
  const keptRanges = toggleKeptRange([], cut);
  expect(await computeCutsWith({ keptRanges, thresholdOffset: 1 })).toEqual([]);
});

test('toggling a kept pause removes only that range', () => {
  const keptRanges = [createRange(1000, 2000), createRange(3000, 4000)];
  expect(toggleKeptRange(keptRanges, createRange(900, 1900))).toEqual([createRange(3000, 4000)]);
});

test('nothing is cut while trimming is off', async () => {
  expect(await computeCutsWith({ trimsSilences: false })).toEqual([]);
});

test.each([
  ['startMs', -100, createRange(0, 4000)],
  ['startMs', 4500, createRange(3500, 4000)],
  ['endMs', 0, createRange(1000, 1500)],
  ['endMs', 9000, createRange(1000, 5000)],
])('moving %s to %i stops at its limit', (edge, timeMs, expectedTrim) => {
  expect(moveTrimEdge(createRange(1000, 4000), edge, timeMs, 5000)).toEqual(expectedTrim);
});
