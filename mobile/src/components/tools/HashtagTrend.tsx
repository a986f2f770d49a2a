import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { useTrends } from '../../api/trends';
import type { Trend } from '../../domain/trends/trend';
import { radii } from '../../theme/metrics';
import { TrendFigures } from '../radar/TrendFigures';
import { TrendSourceNote } from '../radar/TrendSourceNote';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

export function HashtagTrend({ trend }: { trend: Trend | null }) {
  const { t } = useTranslation();
  const { data: trends, isPending } = useTrends('hashtag');
  if (isPending) return <Skeleton height={38} borderRadius={radii.control} />;
  if (!trends) return <Banner icon={CloudOff} message={t('radar.offline.title')} />;
  if (!trend)
    return <Banner tone="neutral" icon={Radar} message={t('tools.insights.trend.absent')} />;
  return (
    <Card>
      <TrendFigures trend={trend} />
      <TrendSourceNote trend={trend} />
    </Card>
  );
}
