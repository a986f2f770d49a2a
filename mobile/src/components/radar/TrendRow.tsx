import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isNicheTrend } from '../../domain/trends/topTrend';
import type { Trend } from '../../domain/trends/trend';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/profileSlice';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { useHasLargeText } from '../ui/breakpoints';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TrendChange } from './TrendChange';
import { describeTrend, formatTrendLabel, formatTrendScore } from './trendText';

interface TrendRowProps {
  trend: Trend;
  rank: number;
}

export const TrendRow = memo(function TrendRow({ trend, rank }: TrendRowProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const navigation = useRootNavigation();
  const isInNiche = isNicheTrend(trend, useAppSelector(selectProfile));
  const description = [rank, describeTrend(trend, t), ...(isInNiche ? [t('radar.yourNiche')] : [])];

  return (
    <Touchable
      aria-label={description.join(', ')}
      onPress={() => navigation.navigate('Trend', { trend })}
      style={[styles.row, hasLargeText && styles.wrappingRow]}
    >
      <Text color="textSecondary" style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.main}>
        <View style={styles.labels}>
          <Text
            variant="headline"
            numberOfLines={hasLargeText ? undefined : 2}
            style={styles.label}
          >
            {formatTrendLabel(trend, t)}
          </Text>
          {isInNiche && <Badge label={t('radar.yourNiche')} />}
        </View>
        <ProgressBar progress={trend.score / 100} />
      </View>
      <View style={hasLargeText ? styles.figuresRow : styles.figures}>
        <Text variant="headline">{formatTrendScore(trend, t)}</Text>
        <TrendChange delta={trend.delta} />
      </View>
    </Touchable>
  );
});

export function TrendRowSkeleton({ labelWidth }: { labelWidth: `${number}%` }) {
  return (
    <View style={styles.row}>
      <View style={styles.rank}>
        <Skeleton height={14} width={12} />
      </View>
      <View style={styles.main}>
        <Skeleton height={18} width={labelWidth} />
        <Skeleton height={4} />
      </View>
      <View style={styles.figures}>
        <Skeleton height={30} width={30} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingVertical: spacing.md,
  },
  wrappingRow: { flexWrap: 'wrap' },
  rank: { minWidth: 22 },
  main: { flex: 1, gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  label: { flexShrink: 1 },
  figures: { minWidth: 44, alignItems: 'flex-end' },
  figuresRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
});
