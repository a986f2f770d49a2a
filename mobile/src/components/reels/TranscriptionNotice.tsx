import AudioLines from 'lucide-react-native/icons/audio-lines';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../ui/Banner';
import type { TranscriptionTask } from './useTranscription';

export function TranscriptionNotice({ transcription }: { transcription: TranscriptionTask }) {
  const { isRunning, error, startTranscription, cancelTranscription } = transcription;
  const { t } = useTranslation();
  const { system } = useServices();
  if (isRunning) {
    return (
      <Banner
        tone="accent"
        icon={AudioLines}
        message={t('reels.subtitles.transcribing')}
        action={{ label: t('common.cancel'), onPress: cancelTranscription }}
      />
    );
  }
  if (!error) {
    return (
      <Banner
        tone="accent"
        icon={AudioLines}
        message={t('reels.subtitles.noWords')}
        action={{ label: t('reels.subtitles.findWords'), onPress: startTranscription }}
      />
    );
  }

  const actions = {
    unavailable: undefined,
    noSpeech: undefined,
    failed: { label: t('common.retry'), onPress: startTranscription },
    permissionDenied: { label: t('common.openSettings'), onPress: () => system.openAppSettings() },
  };
  return (
    <Banner
      icon={CaptionsOff}
      message={t(`reels.subtitles.error.${error}`)}
      action={actions[error]}
    />
  );
}
