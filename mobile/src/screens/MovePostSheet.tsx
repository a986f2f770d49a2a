import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SchedulePicker } from '../components/schedule/SchedulePicker';
import { usePostActions } from '../components/schedule/usePostActions';
import { ListGroup } from '../components/ui/ListGroup';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { listMoveOptions, type DropTarget } from '../domain/planning/dropRules';
import { DRAFTS_SECTION_ID } from '../domain/planning/postOrder';
import { capitalizeText } from '../domain/writing/prose';
import { useFormatters } from '../i18n/LocaleProvider';
import type { ScreenProps } from '../navigation/routes';
import { selectToday } from '../store/clockSlice';
import { useAppSelector } from '../store/hooks';
import { selectPlanningContext } from '../store/planSelectors';
import { selectPost } from '../store/postsSlice';
import { TRANSITION_DURATION_MS } from '../theme/metrics';

/** Offers every drop target of the agenda as a button. */
export function MovePostSheet({ navigation, route }: ScreenProps<'MovePost'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { movePost } = usePostActions();
  const context = useAppSelector(selectPlanningContext);
  const today = useAppSelector(selectToday);
  const post = useAppSelector(state => selectPost(state, postId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!post) return <Sheet title={t('editor.notFound')} />;

  function closeAndMove(target: DropTarget) {
    navigation.goBack();
    movePost(postId, target);
  }

  function handlePickerClose(isScheduled: boolean) {
    setIsPickerOpen(false);
    if (!isScheduled) return;
    // iOS cannot dismiss this sheet while it is still dismissing the picker's modal.
    setTimeout(() => navigation.isFocused() && navigation.goBack(), TRANSITION_DURATION_MS);
  }

  const { days, upTarget, downTarget } = listMoveOptions(post, context);
  return (
    <Sheet title={t('plan.actions.moveTo')} subtitle={post.hook}>
      <ListGroup isFlush>
        {days.map(({ sectionId, at }) => (
          <ListRow
            key={sectionId}
            icon={Calendar}
            trailingIcon={null}
            label={
              sectionId === today ? t('plan.today') : capitalizeText(formatDate(at, 'weekdayDate'))
            }
            value={formatTime(at)}
            onPress={() => closeAndMove({ sectionId })}
          />
        ))}
        <ListRow
          icon={CalendarClock}
          label={t('plan.move.otherTime')}
          onPress={() => setIsPickerOpen(true)}
        />
        {post.status !== 'draft' && (
          <ListRow
            icon={Inbox}
            trailingIcon={null}
            label={t('plan.agenda.drafts')}
            onPress={() => closeAndMove({ sectionId: DRAFTS_SECTION_ID })}
          />
        )}
        {upTarget && (
          <ListRow
            icon={ArrowUp}
            trailingIcon={null}
            label={t('plan.move.up')}
            onPress={() => closeAndMove(upTarget)}
          />
        )}
        {downTarget && (
          <ListRow
            icon={ArrowDown}
            trailingIcon={null}
            label={t('plan.move.down')}
            onPress={() => closeAndMove(downTarget)}
          />
        )}
      </ListGroup>
      {isPickerOpen && <SchedulePicker postId={postId} onClose={handlePickerClose} />}
    </Sheet>
  );
}
