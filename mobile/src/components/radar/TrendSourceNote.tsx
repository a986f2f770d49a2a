import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trend } from '../../domain/trends/trend';
import { useFormatters } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

/** Says where the figures of `trend` come from, whom they cover and what they mean. */
export function TrendSourceNote({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  return (
    <View style={styles.note}>
      <View>
        <Text variant="label" color="textMuted">
          {t(`radar.sources.${trend.source}`)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {t(`radar.scopes.${trend.scope}`, { country: formatCountry(trend.country) })}
        </Text>
      </View>
      <Text variant="footnote" color="textSecondary">
        {t(`radar.explanations.${trend.kind}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm },
});
