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
import { releaseMedia } from './mediaThunks';
import { postsSaved, selectPosts } from './postsSlice';
import { preferencesChanged, selectPreferences } from './preferencesSlice';
import { profileCreated, selectProfile } from './profileSlice';
import { addPostsAtomically, loadArchivedPosts } from './storageThunks';

const BACKUP_DIRECTORY = 'backup';
const PICKED_ARCHIVE_PATH = `${BACKUP_DIRECTORY}/picked`;

/** What restoring a validated backup would change. */
export interface RestorePlan extends PostMerge {
  backup: Backup;
  missingPhotos: ArchivedPhoto[];
}

async function resetBackupDirectory(fileStore: FileStore): Promise<void> {
  await fileStore.deletePath(BACKUP_DIRECTORY);
  await fileStore.createDirectory(BACKUP_DIRECTORY);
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
    Promise.allSettled([services.fileStore.deletePath(BACKUP_DIRECTORY)]);
}

export function shareBackup(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { fileStore, system }, tasks }) =>
    tasks.runTask(async signal => {
      const posts = await dispatch(loadAllPosts());
      const state = getState();
      const archivePath = `${BACKUP_DIRECTORY}/Hookline-${selectToday(state)}.hookline`;
      await resetBackupDirectory(fileStore);
      try {
        await writeArchive(fileStore, archivePath, {
          createdAt: new Date().toISOString(),
          profile: selectProfile(state),
          preferences: selectPreferences(state),
          posts,
        });
      } catch (error) {
        await dispatch(deleteTemporaryArchives());
        throw error;
      }
      if (!signal.aborted) await system.shareFile(archivePath, 'application/octet-stream');
    });
}

/** Lets the user pick a file and validates it. Returns null when they cancel. */
export function planRestore(): AppThunk<Promise<RestorePlan | null>> {
  return async (dispatch, _getState, { services: { fileStore, system } }) => {
    await resetBackupDirectory(fileStore);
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
  };
}

/** A failure changes nothing. Reminders follow from the restored posts. */
export function applyRestore(plan: RestorePlan, includesProfile: boolean): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { fileStore }, tasks }) =>
    tasks.runTask(async () => {
      try {
        await fileStore.createDirectory(MEDIA_DIRECTORY);
        for (const photo of plan.missingPhotos)
          await extractPhoto(fileStore, PICKED_ARCHIVE_PATH, photo);
        await dispatch(addPostsAtomically(plan.newPosts));
      } catch (error) {
        await dispatch(releaseMedia(plan.missingPhotos.map(photo => photo.path)));
        throw error;
      }
      dispatch(postsSaved(plan.updatedPosts));
      if (includesProfile) {
        dispatch(preferencesChanged(plan.backup.preferences));
        dispatch(profileCreated(plan.backup.profile));
      }
      await dispatch(deleteTemporaryArchives());
    });
}
