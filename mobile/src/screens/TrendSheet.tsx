import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { TrendFigures } from '../components/radar/TrendFigures';
import { TrendSourceNote } from '../components/radar/TrendSourceNote';
import { formatTrendLabel } from '../components/radar/trendText';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { getTrendPrefill } from '../domain/trends/trendPrefill';
import { useOpenCreate } from '../hooks/useOpenCreate';
import type { ScreenProps } from '../navigation/routes';

export function TrendSheet({ route }: ScreenProps<'Trend'>) {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const { trend } = route.params;
  const prefill = getTrendPrefill(trend);
  const format = prefill.format && t(`common.format.${prefill.format}`);

  return (
    <Sheet
      title={formatTrendLabel(trend, t)}
      subtitle={t(`radar.createEffects.${trend.kind}`, { format })}
      footer={
        <Button
          icon={Sparkles}
          label={t('radar.createWithThis')}
          onPress={() => openCreate(prefill)}
        />
      }
    >
      <TrendFigures trend={trend} />
      <TrendSourceNote trend={trend} />
    </Sheet>
  );
}
