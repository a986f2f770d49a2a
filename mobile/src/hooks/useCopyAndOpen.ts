import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ui/ToastProvider';
import type { AppThunk } from '../store/createStore';
import { copyAndOpenNetwork, type HandoffResult } from '../store/handoffThunks';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that runs one handoff at a time and tells the user its result. */
export function useHandoff(): (handoff: AppThunk<Promise<HandoffResult>>) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isRunningRef = useRef(false);

  return async handoff => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const result = await dispatch(handoff);
    isRunningRef.current = false;
    showToast({ message: t(`editor.handoff.${result}`), isError: result !== 'opened' });
  };
}

export function useCopyAndOpen(): (postId: string) => Promise<void> {
  const runHandoff = useHandoff();
  return postId => runHandoff(copyAndOpenNetwork(postId));
}
