import type { Style } from './style';

export const MAX_TEASER_COUNT = 2;
const MIN_FRAME_COUNT = 2;

/**
 * Consecutive attempts cycle through the teasers, the plain first statement and as many framed
 * ones. The most specific hooks come first, and any 20 attempts give at least 12 different hooks.
 * `frameSeed` advances by 1 with each framed attempt, so that the rotation reaches every frame.
 */
export function selectHookKind(teaserCount: number, { attemptIndex, seed }: Style) {
  const unframedCount = teaserCount + 1;
  const cycleLength = unframedCount + Math.max(unframedCount, MIN_FRAME_COUNT);
  const cyclePosition = attemptIndex % cycleLength;
  const frameSeed = seed - unframedCount * Math.floor(attemptIndex / cycleLength);

  let kind: 'teaser' | 'plain' | 'frame' = 'frame';
  if (cyclePosition < teaserCount) kind = 'teaser';
  if (cyclePosition === teaserCount) kind = 'plain';
  return { kind, cyclePosition, frameSeed };
}
