import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../ui/Text';
import { TextInput, type TextInputProps } from '../ui/TextInput';

/** The input extends this far over its label and below its text, for a full-size touch target. */
const TOUCH_MARGIN = spacing.md;

interface HighlightedInputProps extends TextInputProps {
  value: string;
  variant: TextVariant;
  /** The index from which `value` is highlighted. */
  highlightStart?: number;
}

/** The highlight is an invisible copy of the text behind the input, so typing is not disturbed. */
export function HighlightedInput({ highlightStart, ...inputProps }: HighlightedInputProps) {
  const { value, variant } = inputProps;
  return (
    <View style={styles.container}>
      {highlightStart !== undefined && (
        <View aria-hidden style={styles.underlay}>
          <Text variant={variant} color="transparent" textBreakStrategy="simple">
            {value.slice(0, highlightStart)}
            <Text
              testID="excess-text"
              variant={variant}
              color="transparent"
              style={styles.highlight}
            >
              {value.slice(highlightStart)}
            </Text>
          </Text>
        </View>
      )}
      <TextInput
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -TOUCH_MARGIN },
  underlay: {
    position: 'absolute',
    top: TOUCH_MARGIN,
    left: 0,
    right: 0,
    opacity: 0.45,
    pointerEvents: 'none',
  },
  highlight: { backgroundColor: colors.danger },
  input: { zIndex: 1, paddingTop: TOUCH_MARGIN, paddingBottom: TOUCH_MARGIN },
});
