import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppIcon } from '../ui/AppIcon';
import { IconButton } from '../ui/IconButton';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepProgress({ stepIndex, stepCount, onBack }: StepProgressProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {stepIndex === 0 ? (
          <AppIcon size={28} />
        ) : (
          <IconButton icon={ArrowLeft} iconSize={24} label={t('common.back')} onPress={onBack} />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 56,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  leading: { width: sizes.touchTarget, alignItems: 'center' },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.capsule, backgroundColor: colors.separator },
  reachedSegment: { backgroundColor: colors.accent },
});
