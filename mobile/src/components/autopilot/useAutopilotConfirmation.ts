import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSectionId } from '../../domain/planning/postOrder';
import type { Post } from '../../domain/posts/post';
import { openPlan, useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/ServicesContext';
import { saveAutopilotPosts } from '../../store/autopilotThunks';
import { selectToday } from '../../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { postDeleted } from '../../store/postsSlice';
import { useShowToast } from '../ui/ToastProvider';

/** Saves the previewed posts and shows them in Plan. After a failure the preview stays open. */
export function useAutopilotConfirmation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const { system } = useServices();
  const today = useAppSelector(selectToday);
  const [isSaving, setIsSaving] = useState(false);
  // The second press of a double tap can arrive before `isSaving` has rendered.
  const isLockedRef = useRef(false);

  async function confirmPosts(posts: Post[]) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSaving(true);
    try {
      await dispatch(saveAutopilotPosts(posts));
    } catch {
      isLockedRef.current = false;
      setIsSaving(false);
      showToast({ message: t('plan.autopilot.saveFailed'), isError: true });
      return;
    }
    system.playHaptic('success');
    const [firstDate] = posts.map(getSectionId);
    openPlan(navigation, firstDate === today ? undefined : firstDate);
    showToast({
      message: t('plan.autopilot.saved', { count: posts.length }),
      action: {
        label: t('common.undo'),
        onPress: () => posts.forEach(post => dispatch(postDeleted(post.id))),
      },
    });
  }

  return { isSaving, confirmPosts };
}
