import { encodeAudioAnalysis } from '../domain/reels/audioAnalysis';
import { computeCuts } from '../domain/reels/edits';
import { buildExportPlan, estimateRequiredByteCount } from '../domain/reels/exportPlan';
import { createReelProject, isClipTooLong, type ReelProject } from '../domain/reels/reelProject';
import { analyzeAudio } from '../domain/reels/silence';
import type { ReelProcessor } from '../services/ReelProcessor';
import type { Services } from '../services/Services';
import { MEDIA_DIRECTORY } from '../storage/formats/fieldSchemas';
import { getExportPath, getImportPaths, listReelPaths, readSamples } from '../storage/reelFiles';
import { subtitleColors } from '../theme/subtitleColors';
import type { AppThunk } from './createStore';
import { endMediaLease, releaseMedia, startMediaLease } from './mediaThunks';
import { reelSaved, reelUpdated, selectReel, selectReels } from './reelsSlice';
import { saveChanges } from './storageThunks';
import { usageCounted } from './usageSlice';

/** A failure with less free space than this is reported as a full disk. */
const LOW_STORAGE_BYTE_COUNT = 100e6;

export interface ReelTaskOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

type Failure = 'storageFull' | 'failed';

export type ImportResult = { projectId: string } | { error: Failure | 'tooLong' };

export type ExportError = Failure | 'permissionDenied';

async function diagnoseFailure(reelProcessor: ReelProcessor): Promise<Failure> {
  const freeByteCount = await reelProcessor.getFreeByteCount().catch(() => Infinity);
  return freeByteCount < LOW_STORAGE_BYTE_COUNT ? 'storageFull' : 'failed';
}

/** Returns null when the clip is too long, which the library does not always report. */
async function importClip(
  { fileStore, mediaLibrary, reelProcessor }: Services,
  assetUri: string,
  id: string,
  options: ReelTaskOptions,
): Promise<ReelProject | null> {
  const paths = getImportPaths(id);
  await fileStore.createDirectory(MEDIA_DIRECTORY);
  await mediaLibrary.importVideo(assetUri, paths.sourcePath);
  const video = await reelProcessor.probeVideo(paths.sourcePath);
  if (isClipTooLong(video.durationMs)) return null;
  await reelProcessor.createThumbnail(paths.sourcePath, paths.thumbnailPath);

  let samples: Int16Array = new Int16Array(0);
  if (video.hasAudio) {
    await reelProcessor.extractAudio(paths.sourcePath, paths.audioPath);
    samples = await readSamples(fileStore, paths.audioPath, video.durationMs);
  }
  const analysis = await analyzeAudio(samples, options);
  await fileStore.appendBytes(paths.analysisPath, encodeAudioAnalysis(analysis));
  if (options.signal.aborted) throw new Error('The import was aborted');

  const audioPath = video.hasAudio ? paths.audioPath : null;
  const project = createReelProject({ ...paths, id, video, audioPath }, new Date());
  return { ...project, cuts: computeCuts(analysis, project) };
}

export function importReel(
  assetUri: string,
  options: ReelTaskOptions,
): AppThunk<Promise<ImportResult>> {
  return (dispatch, getState, { services, tasks }) =>
    tasks.runTask<ImportResult>(async signal => {
      const projectId = services.system.createUuid();
      try {
        const project = await importClip(services, assetUri, projectId, { ...options, signal });
        if (!project) return { error: 'tooLong' };
        dispatch(reelSaved(project));
        return { projectId };
      } catch {
        return { error: await diagnoseFailure(services.reelProcessor) };
      } finally {
        if (!selectReel(getState(), projectId)) {
          const paths = Object.values(getImportPaths(projectId));
          await Promise.allSettled(paths.map(path => services.fileStore.deletePath(path)));
        }
      }
    }, options.signal);
}

/** Resolves to null on success. Only a reel that reached the library counts towards the quota. */
export function exportReel(
  project: ReelProject,
  { signal: callerSignal, onProgress }: ReelTaskOptions,
): AppThunk<Promise<ExportError | null>> {
  return (dispatch, _getState, { services, tasks }) =>
    tasks.runTask<ExportError | null>(async signal => {
      const { fileStore, mediaLibrary, reelProcessor, system } = services;
      const { id, sourcePath } = project;
      const plan = buildExportPlan(project, subtitleColors[project.subtitleStyleId]);
      const outputPath = getExportPath(id, system.createUuid());
      try {
        const permission = await mediaLibrary.requestPermission();
        if (permission === 'denied' || permission === 'blocked') return 'permissionDenied';
        const freeByteCount = await reelProcessor.getFreeByteCount();
        if (freeByteCount < estimateRequiredByteCount(plan)) return 'storageFull';

        dispatch(reelUpdated({ id, changes: { status: 'exporting' } }));
        await dispatch(saveChanges());
        await reelProcessor.exportVideo({ sourcePath, outputPath, plan, signal, onProgress });
        if (signal.aborted) throw new Error('The export was aborted');
        await mediaLibrary.saveVideo(outputPath);
      } catch {
        const failure = await diagnoseFailure(reelProcessor);
        await Promise.allSettled([fileStore.deletePath(outputPath)]);
        dispatch(reelUpdated({ id, changes: { status: signal.aborted ? 'editing' : 'failed' } }));
        return failure;
      }

      const lease = dispatch(startMediaLease([project.exportedPath]));
      dispatch(usageCounted('reelsExported'));
      dispatch(reelUpdated({ id, changes: { status: 'exported', exportedPath: outputPath } }));
      await dispatch(endMediaLease(lease));
      return null;
    }, callerSignal);
}

/** Fails the exports that a termination interrupted, and frees the files that it left behind. */
export function recoverReels(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    for (const { id, status } of selectReels(getState())) {
      if (status === 'exporting') dispatch(reelUpdated({ id, changes: { status: 'failed' } }));
    }
    const paths = await listReelPaths(services.fileStore).catch(() => []);
    await dispatch(releaseMedia(paths));
  };
}
