import type { TFunction } from 'i18next';
import { type Trend, TREND_FORMATS } from '../../domain/trends/trend';

export function formatTrendLabel({ kind, label }: Trend, t: TFunction): string {
  const format = kind === 'format' && TREND_FORMATS.find(candidate => candidate === label);
  return format ? t(`radar.formats.${format}`) : label;
}

export function formatTrendScore(trend: Trend, t: TFunction): string {
  const score = Math.round(trend.score);
  return trend.kind === 'format' ? t('radar.percentage', { score }) : String(score);
}

/** Rounds `delta` to whole points, so that the direction always agrees with the figure shown. */
export function describeChange(delta: number) {
  const points = Math.round(Math.abs(delta));
  if (points === 0) return { direction: 'none', points } as const;
  return { direction: delta > 0 ? 'up' : 'down', points } as const;
}

/** Returns the label, score and change as one phrase for screen readers. */
export function describeTrend(trend: Trend, t: TFunction): string {
  const { direction, points } = describeChange(trend.delta);
  return [
    formatTrendLabel(trend, t),
    t('radar.score', { score: formatTrendScore(trend, t) }),
    t(`radar.change.${direction}`, { points }),
  ].join(', ');
}
