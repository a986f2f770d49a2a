import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

interface PreloadedTabProps {
  /** Null disables preloading. */
  delayMs: number | null;
  children: ReactNode;
}

/**
 * Mounts a tab when it is first focused, or after `delayMs` in a render that yields to input.
 * `navigation.preload` would render synchronously, and replace the parameters of the route.
 */
export function PreloadedTab({ delayMs, children }: PreloadedTabProps) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isMounted || delayMs === null) return;
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isMounted]);

  return isMounted ? children : null;
}
