import { screen } from '@testing-library/react-native';
import { subtractRanges } from '../src/domain/reels/timeline';
import { tapControl } from './support/launchApp';
import { exportToLibrary, openReelEditor } from './support/reelSteps';

test('acceptance check 8: a trimmed 1:1 reel reaches the library and counts once', async () => {
  const { mediaLibrary, reelProcessor } = await openReelEditor();
  expect(screen.getByText('3 cuts · 8.3 s shorter')).toBeOnTheScreen();
  await tapControl('Size', 'radio');
  await tapControl('1:1', 'radio');
  await exportToLibrary();

  const [{ plan, outputPath }] = reelProcessor.exportRequests;
  expect(mediaLibrary.savedVideoPaths).toEqual([outputPath]);
  expect(plan.segments).toHaveLength(4);
  expect(reelProcessor.tones.flatMap(tone => subtractRanges(tone, plan.segments))).toEqual([]);
  expect(plan.crop).toEqual({ x: 0, y: 420, width: 1080, height: 1080 });
  expect(plan.outputSize).toEqual({ width: 1080, height: 1080 });
  // Cues are all that an encoder draws over the video, so there is no watermark.
  expect(plan.cues).toEqual([]);

  await tapControl('Close');
  await tapControl('Close');
  expect(screen.getByText('2/3 free exports left today')).toBeOnTheScreen();
  expect(screen.getByText('Exported')).toBeOnTheScreen();
});
