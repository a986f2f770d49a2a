import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trend } from '../../domain/trends/trend';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TrendChange } from './TrendChange';
import { formatTrendScore } from './trendText';

export function TrendFigures({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View>
          <Text variant="footnote" color="textSecondary">
            {t('radar.scoreLabel')}
          </Text>
          <Text variant="title">{formatTrendScore(trend, t)}</Text>
        </View>
        <View style={styles.change}>
          <Text variant="footnote" color="textSecondary">
            {t('radar.changeLabel')}
          </Text>
          <TrendChange delta={trend.delta} variant="title" />
        </View>
      </View>
      <ProgressBar progress={trend.score / 100} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, backgroundColor: colors.surfaceSunken },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  change: { alignItems: 'flex-end' },
});
