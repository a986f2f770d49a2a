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
  const rankedTrends = [...trends].sort((a, b) => b.score - a.score);
  return (
    rankedTrends.find(trend => isNicheTrend(trend, profile)) ??
    rankedTrends.find(trend => trend.kind === 'search')
  );
}
