import { createContext, type ReactNode } from 'react';

const MAX_PINNED_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(Infinity);

/** Limits the text size of content that stays on screen, as the system does in its own bars. */
export function PinnedContent({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
