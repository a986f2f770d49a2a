import { useTranslation } from 'react-i18next';
import { NETWORK_RULES } from '../../data/networkRules';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import { formatHashtags } from '../../domain/text/clipboard';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function CleanedTagsCard({ tags, network }: { tags: string[]; network: NetworkId }) {
  const { t } = useTranslation();
  const { hashtagMax } = NETWORK_RULES[network];
  return (
    <Section title={t('tools.shadowban.cleanedSet')}>
      <Card>
        {tags.length > 0 ? (
          <Text selectable variant="bodyStrong" color="hashtag">
            {formatHashtags(tags)}
          </Text>
        ) : (
          <Text color="textSecondary">{t('tools.shadowban.cleanedSetEmpty')}</Text>
        )}
        {tags.length > hashtagMax && (
          <Text variant="footnote" color="warning">
            {t('tools.shadowban.overLimit', { network: NETWORK_NAMES[network], max: hashtagMax })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
