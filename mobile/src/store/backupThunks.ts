import { mergePosts, type PostMerge } from '../domain/backup/mergePosts';
import type { Post } from '../domain/posts/post';
import type { FileStore } from '../services/FileStore';
import {
  extractPhoto,
  readArchive,
  writeArchive,
  type ArchivedPhoto,
  type Backup,
} from '../storage/backup/backupArchive';
import { MEDIA_DIRECTORY } from '../storage/formats/fieldSchemas';
import { selectToday } from './clockSlice';
import type { AppThunk } from './createStore';
import { runWithMediaLease } from './mediaThunks';
import { postsSaved, selectPosts } from './postsSlice';
import { preferencesChanged, selectPreferences } from './preferencesSlice';
import { profileCreated, selectProfile } from './profileSlice';
import { addPostsAtomically, loadArchivedPosts } from './storageThunks';

const BACKUP_DIRECTORY = 'backup';
const RESTORE_DIRECTORY = 'restore';
const PICKED_ARCHIVE_PATH = `${RESTORE_DIRECTORY}/picked`;

/** What restoring a validated backup would change. */
export interface RestorePlan extends PostMerge {
  backup: Backup;
  missingPhotos: ArchivedPhoto[];
}

async function resetDirectory(fileStore: FileStore, directory: string): Promise<void> {
  await fileStore.deletePath(directory);
  await fileStore.createDirectory(directory);
}

function loadAllPosts(): AppThunk<Promise<Post[]>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(loadArchivedPosts())))
      throw new Error('The post archive could not be listed.');
    return selectPosts(getState());
  };
}

/** Runs at launch, because a receiving app may read the archive after the share sheet closes. */
export function deleteTemporaryArchives(): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { services }) =>
    Promise.allSettled(
      [BACKUP_DIRECTORY, RESTORE_DIRECTORY].map(path => services.fileStore.deletePath(path)),
    );
}

export function shareBackup(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { fileStore, system }, tasks }) =>
    tasks.runDeduplicatedTask('shareBackup', async signal => {
      const posts = await dispatch(loadAllPosts());
      const state = getState();
      const archivePath = `${BACKUP_DIRECTORY}/Hookline-${selectToday(state)}.hookline`;
      await resetDirectory(fileStore, BACKUP_DIRECTORY);
      try {
        await writeArchive(fileStore, archivePath, {
          createdAt: new Date().toISOString(),
          profile: selectProfile(state),
          preferences: selectPreferences(state),
          posts,
        });
      } catch (error) {
        await Promise.allSettled([fileStore.deletePath(BACKUP_DIRECTORY)]);
        throw error;
      }
      if (!signal.aborted) await system.shareFile(archivePath, 'application/octet-stream');
    });
}

/** Lets the user pick a file and validates it. Returns null when they cancel. */
export function planRestore(): AppThunk<Promise<RestorePlan | null>> {
  return (dispatch, _getState, { services: { fileStore, system }, tasks }) =>
    tasks.runDeduplicatedTask('planRestore', async () => {
      await resetDirectory(fileStore, RESTORE_DIRECTORY);
      if (!(await system.pickDocument(PICKED_ARCHIVE_PATH))) return null;
      const backup = await readArchive(fileStore, PICKED_ARCHIVE_PATH);
      const localPosts = await dispatch(loadAllPosts());
      const merge = mergePosts(localPosts, backup.posts);

      const requiredPaths = new Set(
        [...localPosts, ...merge.newPosts, ...merge.updatedPosts].map(post => post.photoPath),
      );
      const missingPhotos: ArchivedPhoto[] = [];
      for (const photo of backup.photos) {
        if (requiredPaths.has(photo.path) && !(await fileStore.hasFile(photo.path)))
          missingPhotos.push(photo);
      }
      return { ...merge, backup, missingPhotos };
    });
}

/** A failure changes nothing. Reminders follow from the restored posts. */
export function applyRestore(plan: RestorePlan, includesProfile: boolean): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { fileStore }, tasks }) =>
    tasks.runDeduplicatedTask('applyRestore', async () => {
      async function addPhotosAndPosts() {
        await fileStore.createDirectory(MEDIA_DIRECTORY);
        for (const photo of plan.missingPhotos)
          await extractPhoto(fileStore, PICKED_ARCHIVE_PATH, photo);
        await dispatch(addPostsAtomically(plan.newPosts));
      }

      const photoPaths = plan.missingPhotos.map(photo => photo.path);
      await dispatch(runWithMediaLease(photoPaths, addPhotosAndPosts));
      // The user can close the sheet and edit a post while the photos are extracted.
      const { updatedPosts } = mergePosts(selectPosts(getState()), plan.updatedPosts);
      dispatch(postsSaved(updatedPosts));
      if (includesProfile) {
        dispatch(preferencesChanged(plan.backup.preferences));
        dispatch(profileCreated(plan.backup.profile));
      }
      await Promise.allSettled([fileStore.deletePath(RESTORE_DIRECTORY)]);
    });
}
