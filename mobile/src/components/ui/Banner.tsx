import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, tones, type Tone } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

/** A longer message takes the whole width, with the action below it. */
const MAX_INLINE_LENGTH = { regularText: 72, largeText: 24 };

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
  const isLong =
    message.length > MAX_INLINE_LENGTH[useHasLargeText() ? 'largeText' : 'regularText'];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={[styles.content, isLong && styles.fullWidth]}>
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
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  fullWidth: { flexBasis: '100%' },
  message: { flex: 1, fontWeight: '500' },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
