import type { InstantRange } from '../domain/planning/calendar';
import type { Post } from '../domain/posts/post';
import type { AppThunk } from './createStore';
import { postsLoaded, selectPosts } from './postsSlice';
import { unreadableRecordsCounted } from './storageStatusSlice';

/** Writes pending changes without the usual delay. Returns false when a write failed. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { storage }) => storage.queue.flushWrites();
}

/**
 * In the background every change is written at once, since a timer may never fire there. Entering
 * the foreground repeats failed writes: the user may have freed space meanwhile.
 */
export function saveOnAppStateChange(isForeground: boolean): AppThunk {
  return (dispatch, _getState, { storage }) => {
    storage.queue.isWriteDelayEnabled = isForeground;
    void dispatch(saveChanges());
  };
}

/** Adds all of the new `posts`, or rejects and adds none. */
export function addPostsAtomically(posts: Post[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, storage }) => {
    await storage.queue.runOperation(() =>
      storage.posts.saveBatch(services.system.createUuid(), posts),
    );
    dispatch(postsLoaded(posts));
  };
}

/**
 * Adds the archived posts of `range` (ISO instants), or of all time, to the store. Returns false
 * when the archive could not be listed.
 */
export function loadArchivedPosts(range?: InstantRange): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { storage }) => {
    const posts = await storage.queue
      .runOperation(() => storage.posts.loadArchive(range))
      .catch(() => null);
    if (posts && posts.length > 0) dispatch(postsLoaded(posts));
    dispatch(unreadableRecordsCounted(storage.countUnreadableRecords()));
    return posts !== null;
  };
}

/** Returns ranges for `loadArchivedPosts`, newest first, or null when the archive could not be listed. */
export function listArchivePages(firstDateCount: number): AppThunk<Promise<InstantRange[] | null>> {
  return (_dispatch, _getState, { storage }) =>
    storage.queue
      .runOperation(() => storage.posts.listArchivePages(firstDateCount))
      .catch(() => null);
}

export function archiveOldPosts(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { storage }) => {
    try {
      await storage.queue.runOperation(() =>
        storage.posts.archiveOldPosts(selectPosts(getState()), new Date()),
      );
    } catch {
      // A post that was not moved stays active, and the next launch moves it.
    }
  };
}
