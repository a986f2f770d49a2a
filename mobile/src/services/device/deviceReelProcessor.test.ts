import { VideoExport } from '../../../modules/video-export';
import { buildReelProject } from '../../../test/fixtures/reelProjects';
import { buildExportPlan } from '../../domain/reels/exportPlan';
import { subtitleColors } from '../../theme/subtitleColors';
import { createDeviceReelProcessor } from './deviceReelProcessor';

jest.mock('../../../modules/video-export', () => ({ VideoExport: {} }));

/** Runs an export during which the native module reports a progress of 0.5. */
async function runExport(signal) {
  const onProgress = jest.fn();
  VideoExport.cancelExport = jest.fn();
  VideoExport.addListener = (_eventName, listener) => {
    VideoExport.exportVideo = jest.fn(async () => listener({ progress: 0.5 }));
    return { remove: jest.fn() };
  };
  const plan = buildExportPlan(buildReelProject(5000), subtitleColors.highlight);
  const processor = createDeviceReelProcessor({ getUri: path => `file:///data/${path}` });
  await processor.exportVideo({
    sourcePath: 'in.mp4',
    outputPath: 'out.mp4',
    plan,
    signal,
    onProgress,
  });
  return onProgress;
}

test('passes file URIs and ARGB colours to the encoder, and reports its progress', async () => {
  const onProgress = await runExport(new AbortController().signal);
  expect(VideoExport.exportVideo.mock.lastCall).toMatchObject([
    'file:///data/in.mp4',
    'file:///data/out.mp4',
    { subtitleColors: { text: 0xffffffff, activeBackground: 0xff4a5be8, lineBackground: 0 } },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('cancels an export that was aborted before the encoder started', async () => {
  const controller = new AbortController();
  controller.abort();
  await runExport(controller.signal);
  expect(VideoExport.cancelExport).toHaveBeenCalled();
});
