import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { FormatPicker } from '../components/create/FormatPicker';
import { GenerationStatus } from '../components/create/GenerationStatus';
import { IdeaCard } from '../components/create/IdeaCard';
import { NetworkPicker } from '../components/create/NetworkPicker';
import { PostTypePicker } from '../components/create/PostTypePicker';
import { QuotaBadge } from '../components/create/QuotaBadge';
import { SuggestedIdea } from '../components/create/SuggestedIdea';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { canGeneratePost } from '../domain/posts/composer';
import { useGeneration } from '../hooks/useGeneration';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { selectComposer } from '../store/composerSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { createManualPost, generatePost } from '../store/writingThunks';

export function CreateScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const canGenerate = useAppSelector(state => canGeneratePost(selectComposer(state)));
  const openEditor = (postId: string) => navigation.navigate('Editor', { postId });
  const generation = useGeneration(async signal =>
    openEditor(await dispatch(generatePost(signal))),
  );

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Create')}>
          <QuotaBadge />
        </TabHeader>
      }
      footer={
        <GenerationStatus generation={generation}>
          <Button
            icon={Sparkles}
            label={t('create.generate')}
            isDisabled={!canGenerate}
            onPress={generation.startGeneration}
          />
        </GenerationStatus>
      }
    >
      <SuggestedIdea />
      <IdeaCard />
      <PostTypePicker />
      <NetworkPicker />
      <FormatPicker />
      <Button
        variant="text"
        icon={PenLine}
        label={t('create.writeManually')}
        isDisabled={generation.status === 'running'}
        onPress={() => openEditor(dispatch(createManualPost()))}
      />
    </Screen>
  );
}
