import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestBestTime, type PlanningContext } from '../../domain/planning/bestTime';
import { formatLocalDate } from '../../domain/planning/calendar';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPlanningContext } from '../../store/planSelectors';
import { selectProfile } from '../../store/profileSlice';
import { usePostActions } from './usePostActions';

interface SchedulePickerProps {
  postId: string;
  onClose: (isScheduled: boolean) => void;
}

function suggestTime(postId: string, context: PlanningContext) {
  const { now, posts } = context;
  const post = posts.find(({ id }) => id === postId);
  if (!post) return null;
  if (post.scheduledAt && new Date(post.scheduledAt) > now) {
    return { now, at: new Date(post.scheduledAt), isDeferred: false };
  }
  const at = suggestBestTime(post.network, formatLocalDate(now), context);
  return { now, at, isDeferred: formatLocalDate(at) !== formatLocalDate(now) };
}

/** Opens on the post's upcoming time, otherwise on the best time. */
export function SchedulePicker({ postId, onClose }: SchedulePickerProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { schedulePost } = usePostActions();
  const { language, country } = useAppSelector(selectProfile);
  const context = useAppSelector(selectPlanningContext);
  // Fixed on mount, because new props would reset the selection in the native picker.
  const [suggestion] = useState(() => suggestTime(postId, context));
  if (!suggestion) return null;

  function handleConfirm(date: Date) {
    const at = startOfMinute(date);
    const isDeferred = suggestion?.isDeferred && at.getTime() === suggestion.at.getTime();
    onClose(schedulePost(postId, at, isDeferred ? 'deferred' : 'scheduled'));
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
