import { expect, test } from '@playwright/test';
import { tapControl } from '../dev/scenarios/scenario';
import { openScenario } from './openScenario';

test('playback of the sample clip jumps from its first phrase to its second', async ({ page }) => {
  await openScenario(page, 'reels-subtitles');
  await tapControl(page, 'Play');
  const hasPlayed = (seconds: number) =>
    page
      .locator('video')
      .evaluate(
        ({ played }: HTMLVideoElement, time) =>
          Array.from({ length: played.length }).some(
            (_, index) => played.start(index) <= time && time < played.end(index),
          ),
        seconds,
      );

  await expect.poll(() => hasPlayed(4.45), { timeout: 20_000 }).toBe(true);
  expect(await hasPlayed(2.2)).toBe(true);
  expect(await hasPlayed(4)).toBe(false);
});
