import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useTagList } from '../../api/tagList';
import { parseLocalDate } from '../../domain/planning/calendar';
import { getTagListDate } from '../../domain/tools/shadowban';
import { useFormatters } from '../../i18n/LocaleProvider';
import { Banner } from '../ui/Banner';

export function TagListNote() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const listDate = getTagListDate(useTagList());
  if (!listDate) return null;
  const date = formatDate(parseLocalDate(listDate), 'dateWithYear');
  return <Banner tone="neutral" icon={Info} message={t('tools.shadowban.scope', { date })} />;
}
