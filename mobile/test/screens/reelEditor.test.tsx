import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedUser } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { App } from '../../src/App';
import { colors } from '../../src/theme/colors';
import { fillField, tapControl } from '../support/launchApp';
import {
  exportToLibrary,
  importSelectedVideo,
  openReelEditor,
  reportPlayerProgress,
  setSwitch,
  turnOnSubtitles,
} from '../support/reelSteps';

const getPlayer = () => screen.getByTestId('video-player');

async function exportPlan(services) {
  await exportToLibrary();
  return services.reelProcessor.exportRequests[0].plan;
}

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('silences', () => {
  test('keeping a pause lengthens the reel, and undo cuts it again', async () => {
    await openReelEditor();
    await tapControl('Cut the 3.8 s pause at 0:15', 'checkbox');
    expect(screen.getByText(/\/ 0:25/)).toBeOnTheScreen();
    await tapControl('Undo');
    expect(screen.getByText(/\/ 0:22/)).toBeOnTheScreen();
  });

  test('the slider updates the cuts, and its steps are undone together', async () => {
    const services = createFakeServices();
    services.reelProcessor.tones.push({ startMs: 16_000, endMs: 18_000, amplitude: 0.015 });
    await openReelEditor(services);
    for (const step of [7, 9, 10])
      fireEvent(screen.getByLabelText('How much to cut'), 'valueChange', step);
    expect(screen.getByText(/^3 cuts/)).toBeOnTheScreen();
    await tapControl('Undo');
    expect(screen.getByText(/^4 cuts/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('turning trimming off exports the whole clip', async () => {
    const services = await openReelEditor();
    await setSwitch('Trim silences', false);
    expect((await exportPlan(services)).segments).toEqual([{ startMs: 0, endMs: 30_000 }]);
  });

  test.each([
    ['no audio track', false],
    ['a silent audio track', true],
  ])('a clip with %s shows a notice and exports uncut', async (_kind, hasAudio) => {
    const services = createFakeServices();
    Object.assign(services.reelProcessor.video, { durationMs: 5000, hasAudio });
    services.reelProcessor.tones = [];
    await openReelEditor(services);
    expect(screen.getByText(/This video has no sound/)).toBeOnTheScreen();
    expect(await exportPlan(services)).toMatchObject({
      hasAudio,
      segments: [{ startMs: 0, endMs: 5000 }],
    });
  });
});

describe('playback', () => {
  test('skips a cut', async () => {
    await openReelEditor();
    await tapControl('Play');
    [0, 5200].forEach(reportPlayerProgress);
    expect(getPlayer()).toHaveAccessibilityValue({ now: 7940 });
  });

  test('stops at the trimmed end and then restarts at the beginning', async () => {
    await openReelEditor();
    await tapControl('Trim', 'radio');
    await performGesture('waveform-scrub', [{ x: 40 }]);
    await tapControl('End here');
    await tapControl('Play');
    expect(getPlayer()).toHaveAccessibilityValue({ now: 0 });
    [0, 4010].forEach(reportPlayerProgress);
    expect(getPlayer()).not.toBeBusy();
  });

  test('renders nothing for frames within one word and one second', async () => {
    const services = createFakeServices();
    const onRender = jest.fn();
    await seedUser(services);
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await tapControl('Reels', 'tab');
    await tapControl('Pick a video');
    await importSelectedVideo();
    await turnOnSubtitles();
    await tapControl('Play');
    reportPlayerProgress(900);
    onRender.mockClear();
    for (let positionMs = 933; positionMs < 1500; positionMs += 33)
      reportPlayerProgress(positionMs);
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('subtitles', () => {
  test('the preview highlights the spoken word', async () => {
    await openReelEditor();
    await turnOnSubtitles();
    await tapControl('Box', 'radio');
    await performGesture('waveform-scrub', [{ x: 87 }]);
    const overlay = within(screen.getByTestId('subtitle-overlay'));
    expect(overlay.getByText('Then')).toHaveStyle({ color: colors.inverseText });
    expect(overlay.getByText('bake.')).toHaveStyle({ color: colors.primary });
  });

  test('a corrected word is exported at its recognised time', async () => {
    const services = await openReelEditor();
    await turnOnSubtitles();
    await tapControl('Edit words');
    await fillField('Spoken words', 'Let it rise. Then bake.');
    await tapControl('Done');
    const { cues } = await exportPlan(services);
    expect(cues[2]).toEqual({
      startMs: 900,
      endMs: 1600,
      words: ['Let', 'it', 'rise.'],
      activeWordIndex: 2,
    });
  });

  test('without recognition, typed words are spread over the speech', async () => {
    const services = await openReelEditor();
    services.transcriber.behavior = 'unavailable';
    await turnOnSubtitles();
    expect(screen.getByText(/can’t turn your language into subtitles/)).toBeOnTheScreen();
    await tapControl('Type the words');
    await fillField('Spoken words', 'fold wait bake cool');
    await tapControl('Done');
    const { cues, segments } = await exportPlan(services);
    expect(cues.map(cue => cue.words[cue.activeWordIndex])).toEqual([
      'fold',
      'wait',
      'bake',
      'cool',
    ]);
    expect(cues.map(cue => cue.endMs - cue.startMs)).toEqual(
      segments.map(segment => segment.endMs - segment.startMs),
    );
  });

  test('a failed recognition can be retried', async () => {
    const { transcriber } = await openReelEditor();
    transcriber.behavior = 'fail';
    await turnOnSubtitles();
    transcriber.behavior = 'recognized';
    await tapControl('Try again');
    expect(screen.getByRole('button', { name: 'Edit words' })).toBeOnTheScreen();
  });

  test('export waits for a running recognition, which can be cancelled', async () => {
    const { transcriber } = await openReelEditor();
    transcriber.behavior = 'hang';
    await turnOnSubtitles();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    await tapControl('Cancel');
    expect(transcriber.requests[0].signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  });
});

describe('crop', () => {
  test('follows a drag and stops at the edge of the frame', async () => {
    const services = await openReelEditor();
    await tapControl('Size', 'radio');
    await tapControl('1:1', 'radio');
    await performGesture('crop-drag', [
      { translationY: 0 },
      { translationY: 20 },
      { translationY: 500 },
    ]);
    expect((await exportPlan(services)).crop).toMatchObject({ x: 0, y: 840 });
  });

  test('moves with a button', async () => {
    const services = await openReelEditor();
    await tapControl('Size', 'radio');
    await tapControl('1:1', 'radio');
    await tapControl('Move the frame up');
    expect((await exportPlan(services)).crop).toMatchObject({ x: 0, y: 315 });
  });
});
