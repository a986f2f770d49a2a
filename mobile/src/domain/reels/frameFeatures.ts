import { SAMPLES_PER_MS } from './wav';

export const FRAME_MS = 10;
export const SAMPLES_PER_FRAME = FRAME_MS * SAMPLES_PER_MS;

/** Octaves from 4–8 kHz down to 250–500 Hz. Lower ones hold more rumble and music than speech. */
export const BAND_COUNT = 5;

/** Features of this many frames at each end of a block are distorted by the block's edge. */
export const EDGE_FRAME_COUNT = 5;

const SPLIT_GAIN = 4;

const SMOOTHING_RADIUS = 2;
const SMOOTHING_FRAME_COUNT = 2 * SMOOTHING_RADIUS + 1;

/** What remains below this band is sampled at 2 kHz. */
const PITCH_BAND_INDEX = 2;
/** Periods of 133 to 71 Hz. Every higher pitch has a multiple of its period in this octave. */
const MIN_PITCH_LAG = 15;
const MAX_PITCH_LAG = 28;

/** The power of 0 dB, about that of 16-bit rounding noise. Digital silence measures exactly 0 dB. */
const REFERENCE_POWER = 0.1;

interface FrameFeatures {
  /** For each band, each frame's level in dB. */
  bandLevels: Float32Array[];
  /** Each frame's highest normalised autocorrelation at the pitch of a voice, from 0 to 1. */
  periodicities: Float32Array;
}

/**
 * A 7-tap half-band filter. Both bands have half the sample rate of `signal` and `SPLIT_GAIN` times
 * its amplitude. Integers are faster than floats without a JIT, and the gain preserves precision.
 */
function splitOctave(signal: Int32Array) {
  const length = signal.length >> 1;
  const lowBand = new Int32Array(length);
  const highBand = new Int32Array(length);
  let outerLeft = 0;
  let innerLeft = 0;
  let innerRight = signal[1] ?? 0;
  for (let index = 0; index < length; index++) {
    const center = signal[2 * index] ?? 0;
    const outerRight = signal[2 * index + 3] ?? 0;
    const lowSample = (16 * center + 9 * (innerLeft + innerRight) - outerLeft - outerRight) >> 3;
    lowBand[index] = lowSample;
    highBand[index] = SPLIT_GAIN * center - lowSample;
    outerLeft = innerLeft;
    innerLeft = innerRight;
    innerRight = outerRight;
  }
  return { lowBand, highBand };
}

/** The mean of `signal[i] * signal[i + lag]` around each frame. At `lag` 0 it is the power. */
function computeAutocorrelations(signal: Int32Array, lag: number, frameCount: number) {
  const frameLength = Math.round(signal.length / frameCount);
  const cumulativeSums = new Float64Array(frameCount + 1);
  const shiftedSignal = new Int32Array(signal.length);
  shiftedSignal.set(signal.subarray(lag));
  let sum = 0;
  for (let frameIndex = 0, index = 0; frameIndex < frameCount; frameIndex++) {
    for (const endIndex = index + frameLength; index < endIndex; index++) {
      sum += (signal[index] ?? 0) * (shiftedSignal[index] ?? 0);
    }
    cumulativeSums[frameIndex + 1] = sum;
  }
  const means = new Float32Array(frameCount);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const startSum = cumulativeSums[frameIndex - SMOOTHING_RADIUS] ?? 0;
    const endSum = cumulativeSums[frameIndex + SMOOTHING_RADIUS + 1] ?? sum;
    means[frameIndex] = (endSum - startSum) / (SMOOTHING_FRAME_COUNT * frameLength);
  }
  return means;
}

function measureLevels(band: Int32Array, gain: number, frameCount: number): Float32Array {
  const powers = computeAutocorrelations(band, 0, frameCount);
  const referencePower = REFERENCE_POWER * gain ** 2;
  return powers.map(power => 10 * Math.log10(1 + power / referencePower));
}

function measurePeriodicities(signal: Int32Array, frameCount: number): Float32Array {
  // Differencing suppresses rumble, which correlates with itself at every short lag.
  const differences = new Int32Array(signal.length);
  for (let index = 1; index < signal.length; index++) {
    differences[index] = (signal[index] ?? 0) - (signal[index - 1] ?? 0);
  }
  const peaks = new Float32Array(frameCount);
  for (let lag = MIN_PITCH_LAG; lag <= MAX_PITCH_LAG; lag++) {
    const autocorrelations = computeAutocorrelations(differences, lag, frameCount);
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const autocorrelation = autocorrelations[frameIndex] ?? 0;
      if (autocorrelation > (peaks[frameIndex] ?? 0)) peaks[frameIndex] = autocorrelation;
    }
  }
  const powers = computeAutocorrelations(differences, 0, frameCount);
  return peaks.map((peak, frameIndex) => peak / ((powers[frameIndex] ?? 0) + REFERENCE_POWER));
}

/** The length of `samples` must be a multiple of `SAMPLES_PER_FRAME`. */
export function measureFrameFeatures(samples: Int16Array): FrameFeatures {
  const frameCount = Math.round(samples.length / SAMPLES_PER_FRAME);
  const features: FrameFeatures = { bandLevels: [], periodicities: new Float32Array(0) };
  let signal = new Int32Array(samples);
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    const { lowBand, highBand } = splitOctave(signal);
    features.bandLevels.push(measureLevels(highBand, SPLIT_GAIN ** (bandIndex + 1), frameCount));
    if (bandIndex === PITCH_BAND_INDEX) {
      features.periodicities = measurePeriodicities(lowBand, frameCount);
    }
    signal = lowBand;
  }
  return features;
}
