import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

interface FailureViewProps {
  cause: 'launch' | 'render' | 'deletion';
  onRetry: () => void;
}

export function FailureView({ cause, onRetry }: FailureViewProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`common.failure.${cause}.title`)}
      message={t(`common.failure.${cause}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
