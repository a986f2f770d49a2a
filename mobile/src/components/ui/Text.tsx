import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
