import type { QueryStatus } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { TrendRowSkeleton } from './TrendRow';

const SKELETON_LABEL_WIDTHS = ['55%', '70%', '45%', '60%', '40%', '65%', '50%', '35%'] as const;

interface TrendListPlaceholderProps {
  status: QueryStatus;
  onRetry: () => void;
}

/** What a list without trends shows: loading, offline, or no data for the country. */
export function TrendListPlaceholder({ status, onRetry }: TrendListPlaceholderProps) {
  const { t } = useTranslation();
  if (status === 'pending') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton height={21} width="35%" />
        {SKELETON_LABEL_WIDTHS.map(width => (
          <TrendRowSkeleton key={width} labelWidth={width} />
        ))}
      </View>
    );
  }

  const state = status === 'error' ? 'offline' : 'empty';
  return (
    <EmptyState
      icon={state === 'offline' ? CloudOff : Radar}
      title={t(`radar.${state}.title`)}
      message={t(`radar.${state}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
