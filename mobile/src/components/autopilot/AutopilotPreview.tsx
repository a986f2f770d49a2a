import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { radii } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { Skeleton } from '../ui/Skeleton';
import { AutopilotItemRow } from './AutopilotItemRow';
import type { useAutopilotPreview } from './useAutopilotPreview';

export function AutopilotPreview({
  preview,
  replaceItem,
  removeItem,
  planAgain,
}: ReturnType<typeof useAutopilotPreview>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (preview.status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('plan.autopilot.failed')}
        action={{ label: t('common.retry'), onPress: planAgain }}
      />
    );
  }
  if (preview.status !== 'ready') {
    return [0, 1, 2].map(index => (
      <Skeleton key={index} height={84} borderRadius={radii.control} />
    ));
  }
  if (!preview.hasFreeDays) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('plan.autopilot.noFreeDays')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    );
  }
  if (preview.items.length === 0) {
    return (
      <EmptyState
        icon={Zap}
        title={t('plan.autopilot.allRemoved')}
        action={{ label: t('plan.autopilot.suggestAgain'), onPress: planAgain }}
      />
    );
  }
  return (
    <ListGroup isFlush>
      {preview.items.map(item => (
        <AutopilotItemRow
          key={item.post.scheduledAt}
          item={item}
          onReplace={() => replaceItem(item)}
          onRemove={() => removeItem(item)}
        />
      ))}
    </ListGroup>
  );
}
