import { useTranslation } from 'react-i18next';
import { FREE_DAILY_LIMITS, getRemainingCount } from '../../domain/quota/access';
import { selectAccess } from '../../store/accessSelectors';
import { useAppSelector } from '../../store/hooks';
import { Badge } from '../ui/Badge';

export function QuotaBadge() {
  const { t } = useTranslation();
  const access = useAppSelector(selectAccess);
  if (access.isPremium) return null;

  const remaining = getRemainingCount(access, 'postsGenerated');
  return (
    <Badge
      tone={remaining === 0 ? 'warning' : 'accent'}
      label={t('create.quota', { remaining, limit: FREE_DAILY_LIMITS.postsGenerated })}
    />
  );
}
