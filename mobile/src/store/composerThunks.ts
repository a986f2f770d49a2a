import type { Composer, ComposerPrefill } from '../domain/posts/composer';
import { replacePrefill } from '../domain/posts/replacePrefill';
import { getPhotoTopics } from '../domain/writing/photoTopics';
import { composerChanged, composerPrefilled, selectComposer } from './composerSlice';
import type { AppThunk } from './createStore';
import { createMediaPath, releaseMedia, runWithMediaLease } from './mediaThunks';
import { selectProfile } from './profileSlice';

/** Applies `changes` and deletes the media files that they leave without a reference. */
export function changeComposerMedia(changes: Partial<Composer>): AppThunk {
  return (dispatch, getState) => {
    const { photoPath, videoPath } = selectComposer(getState());
    dispatch(composerChanged(changes));
    void dispatch(releaseMedia([photoPath, videoPath]));
  };
}

/** Applies `prefill` and deletes a video that it leaves without a reference. */
export function applyComposerPrefill(prefill: ComposerPrefill): AppThunk {
  return (dispatch, getState) => {
    const { composer, lastPrefill } = getState();
    dispatch(composerPrefilled(replacePrefill({ composer, lastPrefill }, prefill)));
    if (prefill.videoPath) void dispatch(releaseMedia([composer.videoPath]));
  };
}

/** Copies a library photo to app storage and derives its topics. Rejects if the copy fails. */
export function attachPhoto(assetUri: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, tasks }) =>
    tasks.runTask(async signal => {
      const { language } = selectProfile(getState());
      const photoPath = await dispatch(createMediaPath('jpg'));

      async function importPhoto() {
        await services.mediaLibrary.importPhoto(assetUri, photoPath);
        // Without labels the user picks the topics, as on Android.
        const labels = await services.photoClassifier.classifyPhoto(photoPath).catch(() => []);
        if (signal.aborted) return;
        dispatch(changeComposerMedia({ photoPath, photoTopics: getPhotoTopics(labels, language) }));
      }

      await dispatch(runWithMediaLease([photoPath], importPhoto));
    });
}
