import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { getMaxFontScale, typography, type TextVariant } from '../../theme/typography';
import { MaxFontScaleContext } from './PinnedContent';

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
