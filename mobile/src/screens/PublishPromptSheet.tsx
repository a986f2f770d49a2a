import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { PostSummary } from '../components/plan/PostSummary';
import { usePostActions } from '../components/schedule/usePostActions';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useFormatters } from '../i18n/LocaleProvider';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectPost } from '../store/postsSlice';

export function PublishPromptSheet({ navigation, route }: ScreenProps<'PublishPrompt'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { markPublished } = usePostActions();
  const post = useAppSelector(state => selectPost(state, postId));

  function handleConfirm() {
    navigation.goBack();
    markPublished(postId);
  }

  return (
    <Sheet
      title={t('plan.prompt.title')}
      subtitle={t('plan.prompt.message')}
      footer={
        <>
          <Button icon={Check} label={t('plan.prompt.confirm')} onPress={handleConfirm} />
          <Button
            variant="secondary"
            label={t('plan.prompt.dismiss')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {post && <PostSummary post={post} formatInstant={formatTime} />}
    </Sheet>
  );
}
