import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestorePlan } from '../../store/backupThunks';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

export function RestoreSummary({ plan }: { plan: RestorePlan }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('settings.restore.newPosts'), count: plan.newPosts.length },
    { label: t('settings.restore.updatedPosts'), count: plan.updatedPosts.length },
    { label: t('settings.restore.photos'), count: plan.missingPhotos.length },
  ];
  return (
    <View style={styles.summary}>
      {figures.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={styles.row}
        >
          <Text style={styles.label}>{label}</Text>
          <Text variant="headline">{count}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
