import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestBestTime, type PlanningContext } from '../../domain/planning/bestTime';
import { formatLocalDate } from '../../domain/planning/calendar';
import type { Post } from '../../domain/posts/post';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPlanningContext } from '../../store/planSelectors';
import { selectProfile } from '../../store/profileSlice';
import { usePostActions } from './usePostActions';

interface SchedulePickerProps {
  post: Post;
  onClose: (isScheduled: boolean) => void;
}

function suggestTime(post: Post, context: PlanningContext) {
  const { now } = context;
  if (post.scheduledAt && new Date(post.scheduledAt) > now) {
    return { now, at: new Date(post.scheduledAt), isDeferred: false };
  }
  const at = suggestBestTime(post.network, formatLocalDate(now), context);
  return { now, at, isDeferred: formatLocalDate(at) !== formatLocalDate(now) };
}

/** Opens on the post's upcoming time, otherwise on the best time. */
export function SchedulePicker({ post, onClose }: SchedulePickerProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { schedulePost } = usePostActions();
  const { language, country } = useAppSelector(selectProfile);
  const context = useAppSelector(selectPlanningContext);
  // Fixed on mount, because new props would reset the selection in the native picker.
  const [suggestion] = useState(() => suggestTime(post, context));

  function handleConfirm(date: Date) {
    const at = startOfMinute(date);
    const isDeferred = suggestion.isDeferred && at.getTime() === suggestion.at.getTime();
    onClose(schedulePost(post.id, at, isDeferred ? 'deferred' : 'scheduled'));
  }

  return (
    <DateTimePicker
      initialDate={suggestion.at}
      minimumDate={suggestion.now}
      locale={`${language}-${country}`}
      confirmLabel={t('plan.actions.setTime')}
      cancelLabel={t('common.cancel')}
      onConfirm={handleConfirm}
      onCancel={() => onClose(false)}
    />
  );
}
