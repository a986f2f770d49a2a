import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../domain/planning/calendar';
import type { Trend } from '../../domain/trends/trend';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectToday } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface TrendListHeaderProps {
  /** Any trend of the list: all have the same kind, source and time. */
  trend: Trend;
  hasRefreshFailed: boolean;
}

export function TrendListHeader({ trend, hasRefreshFailed }: TrendListHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useAppSelector(selectToday);

  const fetchedAt = new Date(trend.fetchedAt);
  const time = formatTime(fetchedAt);
  const updatedText =
    formatLocalDate(fetchedAt) === today
      ? t('radar.updatedToday', { time })
      : t('radar.updatedOnDate', { date: formatDate(fetchedAt, 'shortDate'), time });

  return (
    <View style={styles.header}>
      {hasRefreshFailed && (
        <View testID="cached-trends-banner">
          <Banner icon={CloudOff} message={updatedText} />
        </View>
      )}
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {t(`radar.headings.${trend.kind}`)}
        </Text>
        {trend.source === 'sample' && <Badge tone="neutral" label={t('radar.sampleData')} />}
        {!hasRefreshFailed && (
          <Text variant="footnote" color="textSecondary">
            {updatedText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
