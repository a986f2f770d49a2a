import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useHasLargeText, useIsNarrow } from './breakpoints';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'text', background: 'primary' },
  secondary: { foreground: 'text', background: 'control' },
  inverse: { foreground: 'inverseText', background: 'inverseSurface' },
  danger: tones.danger,
  text: { foreground: 'accentText', background: 'transparent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact' | 'capsule';
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { foreground, background } = VARIANT_COLORS[variant];
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  // The smaller sizes share a row, so they run out of room sooner.
  const hasRoomForIcon = size === 'regular' ? !hasLargeText : !isNarrow;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant === 'text' ? 'text' : size],
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && hasRoomForIcon && <Icon icon={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md },
  capsule: { paddingHorizontal: spacing.lg, borderRadius: radii.capsule },
  text: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
