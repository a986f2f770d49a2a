import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** Calls `callback` on mount and each time the app returns to the foreground. */
export function useOnForeground(callback: () => unknown): void {
  const { system } = useServices();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    runCallback();
    return system.subscribeToAppState(appState => {
      if (appState === 'foreground') runCallback();
    });
  }, [system]);
}
