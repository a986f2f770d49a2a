import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HashtagInsights } from '../../domain/tools/hashtagInsights';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { HashtagList } from './HashtagList';
import { HashtagTrend } from './HashtagTrend';
import { SizeScale } from './SizeScale';
import { TAG_STATUS_STYLES } from './tagStatusStyles';

interface HashtagDetailsProps {
  insights: HashtagInsights;
  onOpenTag: (tag: string) => void;
}

export function HashtagDetails({ insights, onOpenTag }: HashtagDetailsProps) {
  const { t } = useTranslation();
  const { tag, size, tagListEntry, trend, relatedTags } = insights;
  return (
    <>
      <Card>
        <Glow origin="left" />
        <View style={styles.heading}>
          <Text role="heading" variant="title" style={styles.tag}>{`#${tag}`}</Text>
          <Badge
            {...TAG_STATUS_STYLES[tagListEntry?.flag ?? 'fine']}
            label={
              tagListEntry ? t(`tools.flag.${tagListEntry.flag}`) : t('tools.insights.notFlagged')
            }
          />
        </View>
        {tagListEntry && <Text>{t(`tools.reason.${tagListEntry.reason}`)}</Text>}
        <SizeScale size={size} />
      </Card>
      <Section title={t('tools.insights.trend.title')}>
        <HashtagTrend trend={trend} />
      </Section>
      <HashtagList
        title={tagListEntry ? t('tools.insights.alternatives') : t('tools.insights.relatedTags')}
        hashtags={relatedTags}
        onOpenTag={onOpenTag}
      />
      <Text variant="footnote" color="textSecondary">
        {t('tools.insights.footnote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tag: { maxWidth: '100%' },
});
