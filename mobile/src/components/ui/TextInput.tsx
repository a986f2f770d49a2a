import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { colors } from '../../theme/colors';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** An input without a frame. `label` is read by screen readers and is not displayed. */
export function TextInput({ label, variant = 'bodyLarge', style, ...inputProps }: TextInputProps) {
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...fontStyle } = typography[variant];
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, fontStyle, inputProps.multiline && { lineHeight }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, color: colors.text },
});
