import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../components/ui/Sheet';
import { Text } from '../components/ui/Text';

const CREDITS = [
  { subject: 'trends', source: 'Google Trends, Mastodon, Bluesky' },
  { subject: 'holidays', source: 'date-holidays (CC BY-SA 4.0)' },
  { subject: 'countries', source: 'Unicode CLDR (Unicode-3.0)' },
  { subject: 'germanSpelling', source: 'spacy-lookups-data (MIT, © ExplosionAI GmbH)' },
  { subject: 'logos', source: 'Font Awesome Free (CC BY 4.0)' },
  { subject: 'icons', source: 'Lucide (ISC)' },
] as const;

export function CreditsSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.credits.title')}>
      {CREDITS.map(({ subject, source }) => (
        <View key={subject} accessible>
          <Text variant="footnote" color="textSecondary">
            {t(`settings.credits.${subject}`)}
          </Text>
          <Text>{source}</Text>
        </View>
      ))}
    </Sheet>
  );
}
