import { startTransition, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { useServices } from '../services/ServicesContext';
import { QuotaExceededError } from '../store/writingThunks';
import { useRequestAccess } from './useRequestAccess';

export interface Generation {
  status: 'idle' | 'running' | 'failed';
  startGeneration: () => void;
  cancelGeneration: () => void;
}

/** Runs one `generate` call at a time, or opens the paywall when the daily quota is used up. */
export function useGeneration(generate: (signal: AbortSignal) => Promise<void>): Generation {
  const { system } = useServices();
  const navigation = useRootNavigation();
  const requestAccess = useRequestAccess();
  const [status, setStatus] = useState<Generation['status']>('idle');
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishGeneration(finalStatus: Generation['status']) {
    controllerRef.current = null;
    setStatus(finalStatus);
  }

  function startGeneration() {
    if (controllerRef.current) return;
    Keyboard.dismiss();
    requestAccess({ kind: 'postsGenerated' }, () => void runGeneration());
  }

  async function runGeneration() {
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus('idle');
    // The local engine finishes before a transition renders, so only a slow engine shows this.
    startTransition(() => setStatus('running'));
    try {
      await generate(controller.signal);
      system.playHaptic('success');
      finishGeneration('idle');
    } catch (error) {
      if (controller.signal.aborted) return;
      const isOverQuota = error instanceof QuotaExceededError;
      finishGeneration(isOverQuota ? 'idle' : 'failed');
      // Another generation took the last free post, so a new attempt opens the paywall.
      if (isOverQuota && navigation.isFocused()) startGeneration();
    }
  }

  function cancelGeneration() {
    controllerRef.current?.abort();
    finishGeneration('idle');
  }

  return { status, startGeneration, cancelGeneration };
}
