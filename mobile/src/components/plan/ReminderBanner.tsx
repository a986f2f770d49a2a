import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reminderRetryRequested, selectReminderProblem } from '../../store/planSlice';
import { Banner } from '../ui/Banner';

export function ReminderBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders, system } = useServices();
  const problem = useAppSelector(selectReminderProblem);
  if (!problem) return null;

  const retryReminders = () => dispatch(reminderRetryRequested());
  const actions = {
    denied: { label: t('common.openSettings'), onPress: () => system.openAppSettings() },
    undetermined: {
      label: t('plan.reminders.turnOn'),
      onPress: () => reminders.requestPermission().then(retryReminders),
    },
    inexact: {
      label: t('plan.reminders.allow'),
      onPress: () => reminders.openExactAlarmSettings(),
    },
    failed: { label: t('common.retry'), onPress: retryReminders },
  };
  return (
    <Banner
      icon={problem === 'inexact' ? AlarmClock : BellOff}
      message={t(`plan.reminders.${problem}`)}
      action={actions[problem]}
    />
  );
}
