import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { getMaxFontScale, typography, type TextVariant } from '../../theme/typography';

const MAX_PINNED_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(Infinity);

/** Limits the text size of content that stays on screen, as the system does in its own bars. */
export function PinnedContent({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        maxFontSizeMultiplier ?? getMaxFontScale(variant),
      )}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
