/** What the editor needs of a clip's sound: two bytes for each 10 ms frame. */
export interface AudioAnalysis {
  /** In whole dB above 16-bit rounding noise. */
  speechDb: number;
  /** The signal-to-noise ratio in whole dB. */
  snrDb: number;
  /** A frame is speech at every threshold below its score. */
  speechScores: Uint8ClampedArray;
  /** The waveform, from 0 to 255, relative to the clip's speech level. */
  amplitudes: Uint8ClampedArray;
}

const HEADER_BYTE_COUNT = 2;

export function encodeAudioAnalysis(analysis: AudioAnalysis): Uint8Array {
  const frameCount = analysis.speechScores.length;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + 2 * frameCount);
  bytes.set([analysis.speechDb, analysis.snrDb]);
  bytes.set(analysis.speechScores, HEADER_BYTE_COUNT);
  bytes.set(analysis.amplitudes, HEADER_BYTE_COUNT + frameCount);
  return bytes;
}

export function decodeAudioAnalysis(bytes: Uint8Array): AudioAnalysis {
  const [speechDb = 0, snrDb = 0] = bytes;
  const frameBytes = new Uint8ClampedArray(bytes.subarray(HEADER_BYTE_COUNT));
  const frameCount = frameBytes.length / 2;
  return {
    speechDb,
    snrDb,
    speechScores: frameBytes.slice(0, frameCount),
    amplitudes: frameBytes.slice(frameCount),
  };
}
