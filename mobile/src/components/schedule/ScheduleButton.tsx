import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectPost } from '../../store/postsSlice';
import { Button } from '../ui/Button';
import { SchedulePicker } from './SchedulePicker';

interface ScheduleButtonProps {
  postId: string;
  style?: StyleProp<ViewStyle>;
}

export function ScheduleButton({ postId, style }: ScheduleButtonProps) {
  const { t } = useTranslation();
  const post = useAppSelector(state => selectPost(state, postId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!post || post.status === 'published') return null;
  return (
    <>
      <Button
        label={t(post.status === 'draft' ? 'plan.actions.schedule' : 'plan.actions.reschedule')}
        icon={CalendarClock}
        variant="secondary"
        size="compact"
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      {isPickerOpen && <SchedulePicker post={post} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
