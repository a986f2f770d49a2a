import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTrends } from '../../api/trends';
import { useTopTrend } from '../../api/useTopTrend';
import type { Trend } from '../../domain/trends/trend';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TrendChange } from './TrendChange';
import { formatTrendScore } from './trendText';

function TrendSummary({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="headline" numberOfLines={trend.kind === 'hashtag' ? 1 : 2}>
        {trend.label}
      </Text>
      <View style={styles.row}>
        <Text variant="label">{formatTrendScore(trend, t)}</Text>
        <TrendChange delta={trend.delta} variant="label" />
      </View>
      {trend.source === 'sample' && (
        <View style={styles.row}>
          <Badge tone="neutral" label={t('radar.sampleData')} />
        </View>
      )}
    </>
  );
}

function TrendPlaceholder() {
  const { t } = useTranslation();
  const { isPending } = useTrends('search');
  return isPending ? (
    <>
      <Skeleton height={20} width="80%" />
      <Skeleton height={16} width="45%" />
    </>
  ) : (
    <View style={styles.row}>
      <Icon icon={Radar} color="accentText" />
      <Text variant="label" color="accentText">
        {t('radar.topTrend.empty')}
      </Text>
    </View>
  );
}

export function TopTrendCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const trend = useTopTrend();
  const openTrend = () =>
    trend ? navigation.navigate('Trend', { trend }) : openTab(navigation, 'Radar');

  return (
    <Card onPress={openTrend} style={styles.card}>
      <Text variant="footnote" color="textSecondary">
        {t('radar.topTrend.title')}
      </Text>
      <View style={styles.content}>
        {trend ? <TrendSummary trend={trend} /> : <TrendPlaceholder />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
