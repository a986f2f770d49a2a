import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, tones, type Tone } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Has screen readers speak the message when it appears. */
  isAnnounced?: boolean;
}

export function Banner({ icon, message, tone = 'warning', action, isAnnounced }: BannerProps) {
  useAnnouncement(isAnnounced ? message : undefined);
  const { foreground, background } = tones[tone];
  // A longer message claims more of the width, until the action wraps below it.
  const widthPercent = clamp(message.length * useWindowDimensions().fontScale, 40, 100);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={[styles.content, { flexBasis: `${widthPercent}%` }]}>
        <Icon icon={icon} size={17} color={foreground} />
        <Text variant="footnote" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  message: { flex: 1, fontWeight: '500' },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
