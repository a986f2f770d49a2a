import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/LocaleProvider';

/** Formats an instant like "Tue 9 Feb · 18:00". */
export function useFormatDateTime(): (date: Date) => string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  return date =>
    t('plan.dateAndTime', { date: formatDate(date, 'shortWeekdayDate'), time: formatTime(date) });
}
