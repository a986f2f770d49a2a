import { useTranslation } from 'react-i18next';
import { TranscriptField } from '../components/reels/TranscriptField';
import { useReelEditing } from '../components/reels/useReelEditing';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import type { ScreenProps } from '../navigation/routes';

export function ReelWordsSheet({ navigation, route }: ScreenProps<'ReelWords'>) {
  const { t } = useTranslation();
  const { editing } = useReelEditing(route.params.projectId);
  return (
    <Sheet
      title={t('reels.words.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {editing && <TranscriptField editing={editing} />}
    </Sheet>
  );
}
