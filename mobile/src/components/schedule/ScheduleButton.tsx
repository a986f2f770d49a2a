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
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ScheduleButton({ postId, isDisabled, style }: ScheduleButtonProps) {
  const { t } = useTranslation();
  const status = useAppSelector(state => selectPost(state, postId)?.status);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!status || status === 'published') return null;
  return (
    <>
      <Button
        label={t(status === 'draft' ? 'plan.actions.schedule' : 'plan.actions.reschedule')}
        icon={CalendarClock}
        variant="secondary"
        size="compact"
        isDisabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      {isPickerOpen && <SchedulePicker postId={postId} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
