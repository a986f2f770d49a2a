import { decodeAudioAnalysis, type AudioAnalysis } from '../domain/reels/audioAnalysis';
import { SAMPLES_PER_MS, WAV_HEADER_BYTE_COUNT } from '../domain/reels/wav';
import type { FileStore } from '../services/FileStore';
import { MEDIA_DIRECTORY } from './formats/fieldSchemas';

const SOURCE_SUFFIX = '-source.mp4';

/** A phone decodes this much Base64 within one frame. */
const READ_BYTE_COUNT = 64 * 1024;

/** Each name starts with `projectId`, so that the files can be found without the project's record. */
export function getImportPaths(projectId: string) {
  const prefix = `${MEDIA_DIRECTORY}/${projectId}`;
  return {
    sourcePath: prefix + SOURCE_SUFFIX,
    thumbnailPath: `${prefix}-thumbnail.jpg`,
    audioPath: `${prefix}-audio.wav`,
    analysisPath: `${prefix}-analysis.bin`,
  };
}

export function getExportPath(projectId: string, exportId: string): string {
  return `${MEDIA_DIRECTORY}/${projectId}-${exportId}.mp4`;
}

/** The paths on disk of every imported clip, whether or not its project still exists. */
export async function listReelPaths(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listDirectory(MEDIA_DIRECTORY);
  return fileNames
    .filter(fileName => fileName.endsWith(SOURCE_SUFFIX))
    .map(fileName => fileName.slice(0, -SOURCE_SUFFIX.length))
    .flatMap(projectId => fileNames.filter(fileName => fileName.startsWith(projectId)))
    .map(fileName => `${MEDIA_DIRECTORY}/${fileName}`);
}

/** Returns exactly `durationMs` of samples; an audio track that ends early is padded with silence. */
export async function readSamples(
  fileStore: FileStore,
  audioPath: string,
  durationMs: number,
): Promise<Int16Array> {
  const samples = new Int16Array(durationMs * SAMPLES_PER_MS);
  const bytes = new Uint8Array(samples.buffer);
  const fileSize = await fileStore.getFileSize(audioPath);
  const totalByteCount = Math.min(bytes.length, fileSize - WAV_HEADER_BYTE_COUNT);
  for (let offset = 0; offset < totalByteCount; offset += READ_BYTE_COUNT) {
    const byteCount = Math.min(READ_BYTE_COUNT, totalByteCount - offset);
    const chunk = await fileStore.readBytes(audioPath, WAV_HEADER_BYTE_COUNT + offset, byteCount);
    bytes.set(chunk, offset);
  }
  return samples;
}

export async function readAudioAnalysis(
  fileStore: FileStore,
  analysisPath: string,
): Promise<AudioAnalysis> {
  const byteCount = await fileStore.getFileSize(analysisPath);
  return decodeAudioAnalysis(await fileStore.readBytes(analysisPath, 0, byteCount));
}
