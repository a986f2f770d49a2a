import type { Services } from '../services/Services';
import { MEDIA_DIRECTORY } from '../storage/formats/fieldSchemas';
import type { MediaLease } from '../storage/formats/mediaLeasesFormat';
import { listMediaPaths } from '../storage/mediaPaths';
import type { AppThunk } from './createStore';
import { mediaLeaseEnded, mediaLeaseStarted } from './mediaLeasesSlice';
import { selectPosts } from './postsSlice';
import { selectReels } from './reelsSlice';
import type { RootState } from './rootReducer';
import { loadArchivedPosts, saveChanges } from './storageThunks';

type OptionalPaths = readonly (string | null)[];

/** The paths of `lease` that no loaded record and no other lease references. */
function selectUnreferencedPaths(state: RootState, lease: MediaLease): string[] {
  const referencedPaths = new Set([
    ...listMediaPaths([state.composer, ...selectPosts(state)], selectReels(state)),
    ...state.mediaLeases.filter(other => other.id !== lease.id).flatMap(other => other.paths),
  ]);
  return lease.paths.filter(path => !referencedPaths.has(path));
}

function createLease({ system }: Services, paths: OptionalPaths): MediaLease {
  return { id: system.createUuid(), paths: paths.filter(path => path !== null) };
}

/** Returns an unused path in the media directory, which exists afterwards. */
export function createMediaPath(extension: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services }) => {
    await services.fileStore.createDirectory(MEDIA_DIRECTORY);
    return `${MEDIA_DIRECTORY}/${services.system.createUuid()}.${extension}`;
  };
}

/** Keeps the files at `paths` until `endMediaLease` or the next launch. */
export function startMediaLease(paths: OptionalPaths): AppThunk<MediaLease> {
  return (dispatch, _getState, { services }) => {
    const lease = createLease(services, paths);
    dispatch(mediaLeaseStarted(lease));
    return lease;
  };
}

/** Returns false, and deletes nothing, when an unreadable record may reference a file. */
function deleteUnreferencedFiles(lease: MediaLease): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, storage }) => {
    const isArchiveLoaded = await dispatch(loadArchivedPosts());
    if (!isArchiveLoaded || storage.countUnreadableRecords() > 0) return false;
    // On a full disk the stored records are outdated, and a deletion must still free space.
    const storedPaths = await storage.listReferencedMediaPaths();
    for (const path of selectUnreferencedPaths(getState(), lease)) {
      if (!storedPaths.includes(path)) await services.fileStore.deletePath(path);
    }
    return true;
  };
}

/** Deletes the lease's unreferenced files. After a failure the lease stays for the next launch. */
export function endMediaLease(lease: MediaLease): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSaved = await dispatch(saveChanges());
    const isCleanedUp =
      selectUnreferencedPaths(getState(), lease).length === 0 ||
      (await dispatch(deleteUnreferencedFiles(lease)).catch(() => false));
    if (isSaved && isCleanedUp) dispatch(mediaLeaseEnded(lease.id));
  };
}

/**
 * Runs `writeFiles`, which creates the files at `paths` and the records that reference them. The
 * lease is stored first, so that a failure or termination leaves no unreferenced file.
 */
export function runWithMediaLease(
  paths: string[],
  writeFiles: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const lease = dispatch(startMediaLease(paths));
    try {
      if (!(await dispatch(saveChanges()))) throw new Error(`Lease ${lease.id} was not stored.`);
      await writeFiles();
    } finally {
      await dispatch(endMediaLease(lease));
    }
  };
}

/** Runs at launch, when every stored lease belongs to a process that has ended. */
export function endStoredMediaLeases(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const lease of getState().mediaLeases) await dispatch(endMediaLease(lease));
  };
}

/** Deletes those of `paths` that nothing references. */
export function releaseMedia(paths: OptionalPaths): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const lease = createLease(services, paths);
    if (selectUnreferencedPaths(getState(), lease).length === 0) return;
    dispatch(mediaLeaseStarted(lease));
    await dispatch(endMediaLease(lease));
  };
}
