import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HASHTAG_SIZES } from '../../domain/tools/hashtagIndex';
import type { HashtagSize } from '../../domain/writing/nicheContent';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

export function SizeScale({ size }: { size: HashtagSize | null }) {
  const { t } = useTranslation();
  const sizeIndex = size ? HASHTAG_SIZES.indexOf(size) : -1;
  return (
    <View style={styles.scale}>
      <View style={styles.labels}>
        <Text variant="footnote" color="textMuted">
          {t('tools.insights.size.title')}
        </Text>
        <Text variant="headline">{t(`tools.insights.size.${size ?? 'unknown'}.label`)}</Text>
      </View>
      <View aria-hidden style={styles.segments}>
        {HASHTAG_SIZES.map((segment, index) => (
          <View
            key={segment}
            style={[styles.segment, index <= sizeIndex && styles.filledSegment]}
          />
        ))}
      </View>
      <Text variant="footnote" color="textMuted">
        {t(`tools.insights.size.${size ?? 'unknown'}.description`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.capsule, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
});
