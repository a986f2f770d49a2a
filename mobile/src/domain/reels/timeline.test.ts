import fc from 'fast-check';
import { createRange, createRangesArbitrary } from '../../../test/fixtures/timeRanges';
import { moveTrimEdge } from './edits';
import { buildTimeline, findPlayableTime, getOutputTime, MIN_SEGMENT_MS } from './timeline';

const CLIP = createRange(0, 6000);

const trims = fc.tuple(fc.nat(7000), fc.nat(7000)).map(([startMs, endMs]) => {
  const trim = moveTrimEdge(CLIP, 'startMs', startMs, CLIP.endMs);
  return moveTrimEdge(trim, 'endMs', endMs, CLIP.endMs);
});
const edits = fc.record({ trim: trims, cuts: createRangesArbitrary(CLIP.endMs) });

test('segments and cuts partition the trimmed clip', () => {
  fc.assert(
    fc.property(edits, ({ trim, cuts }) => {
      const timeline = buildTimeline({ trim, cuts });
      const ranges = [...timeline.segments, ...timeline.cuts];
      ranges.sort((first, second) => first.startMs - second.startMs);
      expect([...ranges.map(range => range.startMs), trim.endMs]).toEqual([
        trim.startMs,
        ...ranges.map(range => range.endMs),
      ]);
    }),
  );
});

test('there is always a segment, and none is too short to encode', () => {
  fc.assert(
    fc.property(edits, ({ trim, cuts }) => {
      const { segments } = buildTimeline({ trim, cuts });
      expect(segments).not.toHaveLength(0);
      expect(segments.filter(({ startMs, endMs }) => endMs - startMs < MIN_SEGMENT_MS)).toEqual([]);
    }),
  );
});

describe('a clip with one cut and a trimmed end', () => {
  const timeline = buildTimeline({ trim: createRange(0, 5000), cuts: [createRange(1000, 2500)] });

  test.each([
    [999, 999],
    [1700, 1000],
    [2600, 1100],
    [5500, 3500],
  ])('maps source time %i to output time %i', (sourceMs, expectedMs) => {
    expect(getOutputTime(timeline, sourceMs)).toBe(expectedMs);
  });

  test.each([
    [999, 999],
    [1000, 2500],
    [5000, null],
  ])('continues playback from %i at %s', (sourceMs, expectedMs) => {
    expect(findPlayableTime(timeline, sourceMs)).toBe(expectedMs);
  });
});
