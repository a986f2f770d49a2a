/** A frame whose score exceeds this value counts as speech at the slider's automatic position. */
export const AUTOMATIC_THRESHOLD = 64;

const BINS_PER_DB = 8;
const MAX_LEVEL_DB = 110;

const NOISE_QUANTILE = 0.2;
const SPEECH_QUANTILE = 0.95;
/** In a clip with few pauses `NOISE_QUANTILE` lies in speech, so the quietest frames limit it. */
const QUIETEST_QUANTILE = 0.02;
const MAX_NOISE_SPREAD_DB = 10;
/** Sounds this far below the loudest band's speech, such as breaths, count as noise. */
const MAX_SPEECH_RANGE_DB = 40;

const BASE_MARGIN_DB = 1.5;
const MARGIN_PER_RANGE_DB = 0.1;

/** An onset needs this multiple of the threshold at `NEUTRAL_PERIODICITY`, and less above it. */
const ONSET_FACTOR = 1.8;
const NEUTRAL_PERIODICITY = 0.6;
const PERIODICITY_WEIGHT = 1.5;
/** Weak sounds this close to an onset belong to its word. */
const FRAME_COUNT_BEFORE_ONSET = 6;
const FRAME_COUNT_AFTER_ONSET = 40;

interface Band {
  levels: Float32Array;
  /** Frame counts by level, from which quantiles are read without sorting. */
  histogram: Uint32Array;
}

export function createBand(frameCount: number): Band {
  return {
    levels: new Float32Array(frameCount),
    histogram: new Uint32Array(MAX_LEVEL_DB * BINS_PER_DB),
  };
}

export function addBandLevels(band: Band, levels: Float32Array, startFrame: number): void {
  band.levels.set(levels, startFrame);
  for (const levelDb of levels) {
    const binIndex = Math.round(levelDb * BINS_PER_DB);
    band.histogram[binIndex] = (band.histogram[binIndex] ?? 0) + 1;
  }
}

function getQuantileLevel(histogram: Uint32Array, quantile: number): number {
  let remainingCount = quantile * histogram.reduce((sum, count) => sum + count, 0);
  return histogram.findIndex(count => (remainingCount -= count) <= 0) / BINS_PER_DB;
}

export interface Calibration {
  bands: { levels: Float32Array; floorDb: number; marginDb: number }[];
  /** The speech level of the loudest band. */
  speechDb: number;
  /** The signal-to-noise ratio of the clearest band. */
  snrDb: number;
}

/** Derives each band's noise floor from the clip itself, so that gain does not affect the cuts. */
export function calibrateBands(bands: readonly Band[]): Calibration {
  const measuredBands = bands.map(({ levels, histogram }) => ({
    levels,
    noiseDb: Math.min(
      getQuantileLevel(histogram, NOISE_QUANTILE),
      getQuantileLevel(histogram, QUIETEST_QUANTILE) + MAX_NOISE_SPREAD_DB,
    ),
    // The first bin is digital silence, which says nothing about the speech level.
    speechDb: getQuantileLevel(histogram.subarray(1), SPEECH_QUANTILE),
  }));
  const speechDb = Math.max(...measuredBands.map(band => band.speechDb));
  return {
    speechDb,
    snrDb: Math.max(0, ...measuredBands.map(band => band.speechDb - band.noiseDb)),
    bands: measuredBands.map(band => {
      const floorDb = Math.max(band.noiseDb, speechDb - MAX_SPEECH_RANGE_DB);
      const marginDb = BASE_MARGIN_DB + MARGIN_PER_RANGE_DB * Math.max(0, band.speechDb - floorDb);
      return { levels: band.levels, floorDb, marginDb };
    }),
  };
}

/** Per frame, the highest threshold at which each condition for speech still holds. */
interface FrameScores {
  /** The frame's own level exceeds the noise floor. */
  activities: Uint8ClampedArray;
  /** The frame is strong or periodic enough to be speech without support from its neighbours. */
  onsets: Uint8ClampedArray;
}

export function scoreActivity({ bands }: Calibration, frameIndex: number): number {
  let squareSum = 0;
  for (const { levels, floorDb, marginDb } of bands) {
    const excess = ((levels[frameIndex] ?? 0) - floorDb) / marginDb;
    if (excess > 0) squareSum += excess * excess;
  }
  return AUTOMATIC_THRESHOLD * Math.sqrt(squareSum / bands.length);
}

export function scoreOnset(activity: number, periodicity: number): number {
  const periodicityGain = Math.exp(PERIODICITY_WEIGHT * (periodicity - NEUTRAL_PERIODICITY));
  return (activity * periodicityGain) / ONSET_FACTOR;
}

/**
 * An active frame is speech when it is near an onset or continues speech. With `min` as "and" and
 * `max` as "or", one score gives the result of this hysteresis for every threshold.
 */
export function scoreSpeech(
  { activities, onsets }: FrameScores,
  frameIndex: number,
  previousSpeechScore: number,
): number {
  const activity = activities[frameIndex] ?? 0;
  const firstIndex = Math.max(0, frameIndex - FRAME_COUNT_AFTER_ONSET);
  let support = previousSpeechScore;
  for (let index = frameIndex + FRAME_COUNT_BEFORE_ONSET; index >= firstIndex; index--) {
    if (support >= activity) break;
    const onset = onsets[index] ?? 0;
    if (onset > support) support = onset;
  }
  return Math.min(activity, support);
}
