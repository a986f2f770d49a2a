import { skipToken, useQuery } from '@tanstack/react-query';
import type { AudioAnalysis } from '../../domain/reels/audioAnalysis';
import type { ReelEdits, ReelProject } from '../../domain/reels/reelProject';
import { useServices } from '../../services/ServicesContext';
import { readAudioAnalysis } from '../../storage/reelFiles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editReel } from '../../store/reelEditThunks';
import { selectReel } from '../../store/reelsSlice';

export interface ReelEditing {
  project: ReelProject;
  analysis: AudioAnalysis;
  /** Consecutive edits with the same `mergeKey` are undone together. */
  applyEdit: (changes: Partial<ReelEdits>, mergeKey?: string) => void;
}

/** `editing` is null until the project's audio analysis has been read. */
export function useReelEditing(projectId: string) {
  const { fileStore } = useServices();
  const dispatch = useAppDispatch();
  const project = useAppSelector(state => selectReel(state, projectId));
  const {
    data: analysis,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['audioAnalysis', projectId],
    queryFn: project ? () => readAudioAnalysis(fileStore, project.analysisPath) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  function applyEdit(changes: Partial<ReelEdits>, mergeKey?: string) {
    if (analysis) dispatch(editReel(projectId, analysis, changes, mergeKey));
  }

  const editing: ReelEditing | null = project && analysis ? { project, analysis, applyEdit } : null;
  return { editing, hasFailed: isError, reloadAnalysis: refetch };
}
