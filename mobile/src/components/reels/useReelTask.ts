import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReelTaskOptions } from '../../store/reelThunks';

/** Runs one cancellable task at a time, and cancels it when the component unmounts. */
export function useReelTask() {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setPercent(null);
  }, []);

  useEffect(() => cancelTask, [cancelTask]);

  /** `onFinish` is not called for a cancelled task. */
  const startTask = useCallback(
    async <Result>(
      task: (options: ReelTaskOptions) => Promise<Result>,
      onFinish: (result: Result) => void,
    ) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setPercent(0);
      const result = await task({
        signal,
        onProgress: progress => {
          if (!signal.aborted) setPercent(Math.round(100 * progress));
        },
      });
      if (signal.aborted) return;
      controllerRef.current = null;
      setPercent(null);
      onFinish(result);
    },
    [],
  );

  return { isRunning: percent !== null, percent: percent ?? 0, startTask, cancelTask };
}
