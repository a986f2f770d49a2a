import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { deleteTemporaryArchives } from '../store/backupThunks';
import { clockTicked } from '../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { endStoredMediaLeases } from '../store/mediaThunks';
import { archiveOldPosts, saveOnAppStateChange } from '../store/storageThunks';

/** Keeps the clock current, and saves before the system can terminate the app. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const nowMs = useAppSelector(state => state.clock);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (nowMs % millisecondsInMinute);
    const timer = setTimeout(() => dispatch(clockTicked(Date.now())), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, nowMs]);

  useEffect(
    () =>
      system.subscribeToAppState(appState => {
        const isForeground = appState === 'foreground';
        focusManager.setFocused(isForeground);
        if (isForeground) dispatch(clockTicked(Date.now()));
        dispatch(saveOnAppStateChange(isForeground));
      }),
    [dispatch, system],
  );

  useEffect(() => {
    void dispatch(archiveOldPosts());
    void dispatch(deleteTemporaryArchives());
    void dispatch(endStoredMediaLeases());
  }, [dispatch]);
}
