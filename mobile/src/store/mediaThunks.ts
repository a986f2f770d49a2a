import { getReelMediaPaths } from '../domain/reels/reelProject';
import { MEDIA_DIRECTORY } from '../storage/formats/fieldSchemas';
import type { AppThunk } from './createStore';
import { selectPosts } from './postsSlice';
import type { RootState } from './rootReducer';
import { loadArchivedPosts, saveChanges } from './storageThunks';

function selectReferencedMediaPaths(state: RootState): Set<string | null> {
  return new Set([
    ...[state.composer, ...selectPosts(state)].flatMap(owner => [owner.photoPath, owner.videoPath]),
    ...Object.values(state.reels.entities).flatMap(getReelMediaPaths),
  ]);
}

/** Returns an unused path in the media directory, which exists afterwards. */
export function createMediaPath(extension: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services }) => {
    await services.fileStore.createDirectory(MEDIA_DIRECTORY);
    return `${MEDIA_DIRECTORY}/${services.system.createUuid()}.${extension}`;
  };
}

/** Deletes those of `paths` that no record references. Call it after undo has expired. */
export function releaseMedia(paths: readonly (string | null)[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, storage }) => {
    function listUnreferencedPaths() {
      const referencedPaths = selectReferencedMediaPaths(getState());
      return paths.filter(path => path !== null).filter(path => !referencedPaths.has(path));
    }

    if (listUnreferencedPaths().length === 0) return;
    // A stored record that is outdated, unloaded or unreadable may still reference a file.
    const isStoreComplete =
      (await dispatch(saveChanges())) && (await dispatch(loadArchivedPosts()));
    if (!isStoreComplete || storage.countUnreadableRecords() > 0) return;
    await Promise.allSettled(
      listUnreferencedPaths().map(path => services.fileStore.deletePath(path)),
    );
  };
}
