import { buildReelProject } from '../../../test/fixtures/reelProjects';
import { createRange, createWord } from '../../../test/fixtures/timeRanges';
import { subtitleColors } from '../../theme/subtitleColors';
import { buildExportPlan } from './exportPlan';
import { ASPECT_RATIOS } from './reelProject';

function buildPlan(fields) {
  return buildExportPlan(buildReelProject(5000, fields), subtitleColors.highlight);
}

test.each(ASPECT_RATIOS)('the %s output has even sides, the shorter of 1080 px', aspect => {
  const { width, height } = buildPlan({ aspect }).outputSize;
  expect([Math.min(width, height), width % 2, height % 2]).toEqual([1080, 0, 0]);
});

test('segments are in source time and cues in output time', () => {
  const plan = buildPlan({
    trim: createRange(500, 4500),
    cuts: [createRange(1000, 2500)],
    showsSubtitles: true,
    words: [createWord('rye', 2600, 3100)],
  });
  expect(plan.segments).toEqual([createRange(500, 1000), createRange(2500, 4500)]);
  expect(plan.cues).toMatchObject([createRange(600, 1100)]);
});

test('there are no cues while subtitles are off', () => {
  expect(buildPlan({ showsSubtitles: false, words: [createWord('rye', 0, 500)] }).cues).toEqual([]);
});
