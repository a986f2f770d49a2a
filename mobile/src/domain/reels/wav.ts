/** The format of extracted audio: mono, 16-bit little-endian PCM after a canonical WAV header. */
export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const WAV_HEADER_BYTE_COUNT = 44;
