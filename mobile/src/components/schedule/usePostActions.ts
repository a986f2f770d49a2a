import { useTranslation } from 'react-i18next';
import type { DropTarget } from '../../domain/planning/dropRules';
import type { StatusChange } from '../../domain/planning/postStatus';
import type { Post } from '../../domain/posts/post';
import { useServices } from '../../services/ServicesContext';
import { startPostDeletion } from '../../store/deletionThunks';
import { useAppStore } from '../../store/hooks';
import {
  changePostStatus,
  dropPost,
  restoreSchedules,
  saveDuplicate,
} from '../../store/planThunks';
import { selectPosts } from '../../store/postsSlice';
import { useShowToast } from '../ui/ToastProvider';
import { useFormatDateTime } from './useFormatDateTime';

/** Changes to a post's place in the plan, each with its feedback and undo. */
export function usePostActions() {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { system } = useServices();
  const showToast = useShowToast();
  const formatDateTime = useFormatDateTime();

  function offerUndo(message: string, previousPosts: readonly Post[], changedIds: string[]) {
    const onPress = () =>
      dispatch(restoreSchedules(previousPosts.filter(post => changedIds.includes(post.id))));
    system.playHaptic('success');
    showToast({ message, action: { label: t('common.undo'), onPress } });
  }

  function changeStatus(postId: string, change: StatusChange, message: string): boolean {
    const previousPosts = selectPosts(getState());
    const isChanged = dispatch(changePostStatus(postId, change));
    if (isChanged) offerUndo(message, previousPosts, [postId]);
    return isChanged;
  }

  return {
    /** Returns false when `at` is not in the future. */
    schedulePost(
      postId: string,
      at: Date,
      outcome: 'scheduled' | 'deferred' = 'scheduled',
    ): boolean {
      const message = t(`plan.results.${outcome}`, { time: formatDateTime(at) });
      const isScheduled = changeStatus(postId, { status: 'scheduled', at }, message);
      if (!isScheduled) showToast({ message: t('plan.errors.pastTime'), isError: true });
      return isScheduled;
    },

    clearTime(postId: string): void {
      changeStatus(postId, { status: 'draft' }, t('plan.results.unscheduled'));
    },

    markPublished(postId: string): void {
      changeStatus(postId, { status: 'published' }, t('plan.results.published'));
    },

    movePost(postId: string, target: DropTarget): void {
      const previousPosts = selectPosts(getState());
      const result = dispatch(dropPost(postId, target));
      if ('changedPosts' in result) {
        const message =
          'at' in result
            ? t(`plan.results.${result.outcome}`, { time: formatDateTime(result.at) })
            : t(`plan.results.${result.outcome}`);
        offerUndo(
          message,
          previousPosts,
          result.changedPosts.map(post => post.id),
        );
      } else if (result.outcome !== 'unchanged') {
        showToast({ message: t(`plan.errors.${result.outcome}`), isError: true });
      }
    },

    /** Returns the id of the new draft. */
    duplicatePost(post: Post): string {
      showToast({ message: t('plan.results.duplicated') });
      return dispatch(saveDuplicate(post));
    },

    deletePost(post: Post): void {
      const { undoDeletion, commitDeletion } = dispatch(startPostDeletion(post));
      showToast({
        message: t('plan.results.deleted'),
        action: { label: t('common.undo'), onPress: undoDeletion },
        onExpire: commitDeletion,
      });
    },
  };
}
