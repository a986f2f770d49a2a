import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';

const AVERAGE_CHARACTER_WIDTH = 8;
const TARGET_PADDING = 3;

/** Estimates whether `labels` fit on one line at the default text size. Larger text wraps. */
function canFitLabels(labels: string[], windowWidth: number): boolean {
  const paddingWidth = 2 * (spacing.lg + labels.length * (TARGET_PADDING + spacing.xs));
  const textWidth = labels.join('').length * AVERAGE_CHARACTER_WIDTH;
  return textWidth + paddingWidth <= windowWidth;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Darkens the track, for use on a card or sheet. */
  isSunken?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isSunken,
}: SegmentedControlProps<Value>) {
  const labels = options.map(option => option.label);
  const textVariant = canFitLabels(labels, useWindowDimensions().width) ? 'label' : 'badge';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isSunken && styles.sunken]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Selectable
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={styles.segment}>
              {isSelected && (
                <Animated.View
                  entering={FadeIn.duration(TRANSITION_DURATION_MS)}
                  style={styles.selection}
                />
              )}
              {option.icon && <Icon icon={option.icon} size={14} color={color} />}
              <Text variant={textVariant} color={color}>
                {option.label}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  sunken: { backgroundColor: colors.surfaceSunken },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: TARGET_PADDING,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
});
