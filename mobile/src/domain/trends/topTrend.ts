import type { Profile } from '../profile/profile';
import { isNicheMatch } from '../writing/niches';
import type { Trend } from './trend';

type NicheProfile = Pick<Profile, 'niche' | 'language'>;

/** A format's label is a code, so `photo` must not match a photographer's niche. */
export function isNicheTrend(trend: Trend, { niche, language }: NicheProfile): boolean {
  return trend.kind !== 'format' && isNicheMatch(trend.label, niche, language);
}

/** Returns the highest-scoring trend in the user's niche, otherwise the highest-scoring search. */
export function findTopTrend(trends: readonly Trend[], profile: NicheProfile): Trend | undefined {
  const nicheTrends = trends.filter(trend => isNicheTrend(trend, profile));
  const candidates =
    nicheTrends.length > 0 ? nicheTrends : trends.filter(trend => trend.kind === 'search');
  const maxScore = Math.max(...candidates.map(trend => trend.score));
  return candidates.find(trend => trend.score === maxScore);
}
