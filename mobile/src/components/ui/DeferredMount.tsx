import { useDeferredValue, type ReactNode } from 'react';

/**
 * Navigation renders a new screen synchronously. `children` mount right afterwards, in a render
 * that yields to input, so the screen's transition starts without waiting for them.
 */
export function DeferredMount({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
