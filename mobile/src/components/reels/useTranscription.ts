import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { transcribeReel, type TranscriptionError } from '../../store/reelEditThunks';
import type { ReelEditing } from './useReelEditing';
import { useReelTask } from './useReelTask';

export type TranscriptionTask = ReturnType<typeof useTranscription>;

export function useTranscription({ project, analysis }: ReelEditing) {
  const dispatch = useAppDispatch();
  const { isRunning, startTask, cancelTask } = useReelTask();
  const [error, setError] = useState<TranscriptionError | null>(null);

  function startTranscription() {
    setError(null);
    void startTask(({ signal }) => dispatch(transcribeReel(project, analysis, signal)), setError);
  }

  return { isRunning, error, startTranscription, cancelTranscription: cancelTask };
}
