import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { MAX_VOICE_SAMPLE_COUNT, MAX_VOICE_SAMPLE_LENGTH } from '../../domain/profile/profileInput';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import type { FieldProps } from './fieldProps';

export function VoiceSamplesField({ heading, value, onChange }: FieldProps<string[]>) {
  const { t } = useTranslation();
  const samples = value.length > 0 ? value : [''];
  const canAddSample =
    samples.length < MAX_VOICE_SAMPLE_COUNT && samples.every(sample => sample.trim() !== '');

  function changeSample(changedIndex: number, text: string) {
    onChange(samples.map((sample, index) => (index === changedIndex ? text : sample)));
  }

  return (
    <>
      {heading}
      {samples.map((sample, index) => (
        <TextField
          key={index}
          multiline
          label={t('onboarding.voiceSamples.label', { position: index + 1 })}
          placeholder={t('onboarding.voiceSamples.placeholder')}
          value={sample}
          onChangeText={text => changeSample(index, text)}
          error={
            sample.trim().length > MAX_VOICE_SAMPLE_LENGTH
              ? t('onboarding.voiceSamples.error', { max: MAX_VOICE_SAMPLE_LENGTH })
              : undefined
          }
        />
      ))}
      {canAddSample && (
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('onboarding.voiceSamples.add')}
          onPress={() => onChange([...samples, ''])}
        />
      )}
    </>
  );
}
