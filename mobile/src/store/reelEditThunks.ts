import type { AudioAnalysis } from '../domain/reels/audioAnalysis';
import { computeCuts } from '../domain/reels/edits';
import type { ReelEdits, ReelProject } from '../domain/reels/reelProject';
import type { AppThunk } from './createStore';
import { selectProfile } from './profileSlice';
import { reelEdited, selectReel } from './reelsSlice';

export type TranscriptionError = 'unavailable' | 'permissionDenied' | 'noSpeech' | 'failed';

/** Applies `changes` as one undoable step and recomputes the cuts. */
export function editReel(
  projectId: string,
  analysis: AudioAnalysis,
  changes: Partial<ReelEdits>,
  mergeKey?: string,
): AppThunk {
  return (dispatch, getState) => {
    const previousProject = selectReel(getState(), projectId);
    if (!previousProject) return;
    const project = { ...previousProject, ...changes, updatedAt: new Date().toISOString() };
    const cuts = computeCuts(analysis, project);
    dispatch(reelEdited({ project: { ...project, cuts }, mergeKey }));
  };
}

/** Resolves to null when words were recognised. */
export function transcribeReel(
  { id, audioPath, video }: ReelProject,
  analysis: AudioAnalysis,
  callerSignal: AbortSignal,
): AppThunk<Promise<TranscriptionError | null>> {
  return async (dispatch, getState, { services, tasks }) => {
    if (!audioPath) return 'noSpeech';
    const { language } = selectProfile(getState());
    const request = { audioPath, durationMs: video.durationMs, language };
    try {
      const transcription = await tasks.runTask(
        signal => services.transcriber.transcribeAudio({ ...request, signal }),
        callerSignal,
      );
      if (transcription.status !== 'recognized') return transcription.status;
      if (transcription.words.length === 0) return 'noSpeech';
      dispatch(editReel(id, analysis, { words: transcription.words, wordSource: 'recognized' }));
      return null;
    } catch {
      return 'failed';
    }
  };
}
