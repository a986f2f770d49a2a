import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePostActions } from '../components/schedule/usePostActions';
import { ListGroup } from '../components/ui/ListGroup';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import type { Post } from '../domain/posts/post';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectPost } from '../store/postsSlice';

const MOVE_ACTIONS = { draft: 'schedule', scheduled: 'moveTo', missed: 'reschedule' } as const;

export function PostActionsSheet({ navigation, route }: ScreenProps<'PostActions'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const { clearTime, markPublished, duplicatePost, deletePost } = usePostActions();
  const post = useAppSelector(state => selectPost(state, postId));
  if (!post) return <Sheet title={t('editor.notFound')} />;

  function closeAndApply(action: (postId: string) => void) {
    navigation.goBack();
    action(postId);
  }

  function closeAndDelete(deletedPost: Post) {
    const isAboveEditor = navigation.getState().routes.at(-2)?.name === 'Editor';
    navigation.pop(isAboveEditor ? 2 : 1);
    deletePost(deletedPost);
  }

  const isPublished = post.status === 'published';
  return (
    <Sheet title={post.hook || t('plan.untitled')}>
      <ListGroup isFlush>
        {post.status !== 'published' && (
          <ListRow
            icon={CalendarDays}
            label={t(`plan.actions.${MOVE_ACTIONS[post.status]}`)}
            onPress={() => navigation.replace('MovePost', { postId })}
          />
        )}
        {!isPublished && post.scheduledAt !== null && (
          <ListRow
            icon={CalendarX}
            trailingIcon={null}
            label={t('plan.actions.clearTime')}
            onPress={() => closeAndApply(clearTime)}
          />
        )}
        {!isPublished && (
          <ListRow
            icon={CircleCheck}
            trailingIcon={null}
            label={t('plan.actions.markPublished')}
            onPress={() => closeAndApply(markPublished)}
          />
        )}
        <ListRow
          icon={CopyPlus}
          trailingIcon={null}
          label={t('plan.actions.duplicate')}
          onPress={() => navigation.replace('Editor', { postId: duplicatePost(post) })}
        />
        <ListRow
          icon={Trash}
          trailingIcon={null}
          isDestructive
          label={t('common.delete')}
          onPress={() => closeAndDelete(post)}
        />
      </ListGroup>
    </Sheet>
  );
}
