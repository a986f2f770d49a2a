import type { AudioAnalysis } from './audioAnalysis';
import {
  BAND_COUNT,
  EDGE_FRAME_COUNT,
  FRAME_MS,
  measureFrameFeatures,
  SAMPLES_PER_FRAME,
} from './frameFeatures';
import type { TimeRange } from './reelProject';
import {
  addBandLevels,
  AUTOMATIC_THRESHOLD,
  calibrateBands,
  createBand,
  scoreActivity,
  scoreOnset,
  scoreSpeech,
  type Calibration,
} from './speechScores';

/** Each block takes a few milliseconds without a JIT; the event loop runs between blocks. */
const MEASURING_BLOCK_FRAME_COUNT = 70;
const SCORING_BLOCK_FRAME_COUNT = 2000;

const MIN_PAUSE_FRAME_COUNT = 35;
const PADDING_BEFORE_SPEECH_MS = 40;
const PADDING_AFTER_SPEECH_MS = 140;
/** Below this ratio a word's ending decays under the noise, so the padding grows. */
const CLEAR_SNR_DB = 30;
const PADDING_MS_PER_MISSING_DB = 5;
/** Below this ratio, pauses cannot be told from quiet speech and nothing is cut. */
const MIN_SNR_DB = 10;
/** The slider's ends divide and multiply the automatic threshold by this factor. */
const THRESHOLD_RANGE_FACTOR = 1.6;

/** About 80 dB below full scale. */
const MIN_AUDIBLE_DB = 20;
const MASKING_SNR_DB = 18;

const SPEECH_AMPLITUDE = 220;

interface AnalysisOptions {
  signal?: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress?: (progress: number) => void;
}

async function processBlocks(
  frameCount: number,
  blockFrameCount: number,
  signal: AbortSignal | undefined,
  processBlock: (startFrame: number, endFrame: number) => void,
): Promise<void> {
  for (let startFrame = 0; startFrame < frameCount; startFrame += blockFrameCount) {
    await new Promise(resolve => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('Audio analysis was aborted');
    processBlock(startFrame, Math.min(frameCount, startFrame + blockFrameCount));
  }
}

async function measureClip(samples: Int16Array, { signal, onProgress }: AnalysisOptions) {
  const frameCount = Math.floor(samples.length / SAMPLES_PER_FRAME);
  const bands = Array.from({ length: BAND_COUNT }, () => createBand(frameCount));
  const periodicities = new Float32Array(frameCount);
  await processBlocks(frameCount, MEASURING_BLOCK_FRAME_COUNT, signal, (startFrame, endFrame) => {
    const paddedStart = Math.max(0, startFrame - EDGE_FRAME_COUNT);
    const paddedEnd = Math.min(frameCount, endFrame + EDGE_FRAME_COUNT);
    const features = measureFrameFeatures(
      samples.subarray(paddedStart * SAMPLES_PER_FRAME, paddedEnd * SAMPLES_PER_FRAME),
    );
    const removePadding = (values: Float32Array) =>
      values.subarray(startFrame - paddedStart, endFrame - paddedStart);
    periodicities.set(removePadding(features.periodicities), startFrame);
    bands.forEach((band, bandIndex) => {
      const levels = features.bandLevels[bandIndex];
      if (levels) addBandLevels(band, removePadding(levels), startFrame);
    });
    onProgress?.(endFrame / frameCount);
  });
  return { frameCount, periodicities, calibration: calibrateBands(bands) };
}

/** The square root of the relative amplitude, which keeps quiet syllables visible. */
function getWaveformAmplitude({ bands, speechDb }: Calibration, frameIndex: number): number {
  let levelDb = 0;
  for (const { levels } of bands) levelDb = Math.max(levelDb, levels[frameIndex] ?? 0);
  return levelDb === 0 ? 0 : SPEECH_AMPLITUDE * 10 ** ((levelDb - speechDb) / 40);
}

/** `samples` is 16 kHz mono audio. */
export async function analyzeAudio(
  samples: Int16Array,
  options: AnalysisOptions = {},
): Promise<AudioAnalysis> {
  const { frameCount, periodicities, calibration } = await measureClip(samples, options);
  const activities = new Uint8ClampedArray(frameCount);
  const onsets = new Uint8ClampedArray(frameCount);
  const amplitudes = new Uint8ClampedArray(frameCount);
  const speechScores = new Uint8ClampedArray(frameCount);
  const processFrames = (processFrame: (frameIndex: number) => void) =>
    processBlocks(frameCount, SCORING_BLOCK_FRAME_COUNT, options.signal, (startFrame, endFrame) => {
      for (let index = startFrame; index < endFrame; index++) processFrame(index);
    });

  await processFrames(index => {
    const activity = scoreActivity(calibration, index);
    activities[index] = activity;
    onsets[index] = scoreOnset(activity, periodicities[index] ?? 0);
    amplitudes[index] = getWaveformAmplitude(calibration, index);
  });
  await processFrames(index => {
    speechScores[index] = scoreSpeech({ activities, onsets }, index, speechScores[index - 1] ?? 0);
  });
  return {
    speechDb: Math.round(calibration.speechDb),
    snrDb: Math.round(calibration.snrDb),
    speechScores,
    amplitudes,
  };
}

/** Returns the ranges to remove, sorted. `thresholdOffset` runs from -1 (fewer) to 1 (more). */
export function detectSilences(analysis: AudioAnalysis, thresholdOffset = 0): TimeRange[] {
  const { speechScores, speechDb, snrDb } = analysis;
  if (speechDb < MIN_AUDIBLE_DB || snrDb < MIN_SNR_DB) return [];
  const threshold = Math.round(AUTOMATIC_THRESHOLD * THRESHOLD_RANGE_FACTOR ** thresholdOffset);
  const paddingAfterSpeechMs =
    PADDING_AFTER_SPEECH_MS + PADDING_MS_PER_MISSING_DB * Math.max(0, CLEAR_SNR_DB - snrDb);
  const frameCount = speechScores.length;

  const silences: TimeRange[] = [];
  // Every pause contains one of the probed frames, so most speech frames are never read.
  for (let index = 0; index < frameCount; index += MIN_PAUSE_FRAME_COUNT) {
    let startFrame = index;
    while ((speechScores[startFrame - 1] ?? Infinity) <= threshold) startFrame--;
    while ((speechScores[index] ?? Infinity) <= threshold) index++;
    if (index - startFrame < MIN_PAUSE_FRAME_COUNT) continue;
    if (index - startFrame === frameCount) return [];
    silences.push({
      startMs: startFrame === 0 ? 0 : startFrame * FRAME_MS + paddingAfterSpeechMs,
      endMs: index * FRAME_MS - (index === frameCount ? 0 : PADDING_BEFORE_SPEECH_MS),
    });
  }
  return silences;
}

type AudioNotice = 'noAudio' | 'backgroundSound' | 'noPauses';

/** Explains why the detector proposes no cut, or fewer cuts than the clip has pauses. */
export function getAudioNotice(analysis: AudioAnalysis, cutCount: number): AudioNotice | null {
  if (analysis.speechDb < MIN_AUDIBLE_DB) return 'noAudio';
  if (analysis.snrDb < MASKING_SNR_DB) return 'backgroundSound';
  return cutCount === 0 ? 'noPauses' : null;
}
