import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { measureVoice } from '../../domain/writing/voice';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/profileSlice';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_SHORT_SENTENCE_WORD_COUNT = 9;
const MIN_EXCITED_EXCLAMATION_RATE = 0.3;

export function VoiceSummary() {
  const { t } = useTranslation();
  const { voiceSamples, language } = useAppSelector(selectProfile);
  const voice = measureVoice(voiceSamples, language);

  const traits = [
    voice.emojis.length > 0
      ? t('settings.voice.emojis', { emojis: voice.emojis.slice(0, 4).join(' ') })
      : t('settings.voice.noEmojis'),
    t(`settings.voice.casing.${voice.casing}`),
    voice.wordsPerSentence <= MAX_SHORT_SENTENCE_WORD_COUNT
      ? t('settings.voice.shortSentences')
      : t('settings.voice.longSentences'),
    voice.exclamationRate >= MIN_EXCITED_EXCLAMATION_RATE
      ? t('settings.voice.excited')
      : t('settings.voice.calm'),
    voice.person && t(`settings.voice.person.${voice.person}`),
    voice.address && t(`settings.voice.address.${voice.address}`),
    voice.greeting && t('settings.voice.greeting', { text: voice.greeting }),
    voice.signOff && t('settings.voice.signOff', { text: voice.signOff }),
  ].filter(trait => trait !== null);

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('settings.voice.title')}
      </Text>
      {voice.sampleCount === 0 ? (
        <Text color="textSecondary">{t('settings.voice.neutral')}</Text>
      ) : (
        <View style={styles.traits}>
          {traits.map(trait => (
            <Badge key={trait} label={trait} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  traits: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
