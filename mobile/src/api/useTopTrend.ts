import { useMemo } from 'react';
import { findTopTrend } from '../domain/trends/topTrend';
import type { Trend } from '../domain/trends/trend';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/profileSlice';
import { useTrends } from './trends';

export function useTopTrend(): Trend | undefined {
  const { niche, language } = useAppSelector(selectProfile);
  const searches = useTrends('search').data;
  const hashtags = useTrends('hashtag').data;
  return useMemo(
    () => findTopTrend([...(searches ?? []), ...(hashtags ?? [])], { niche, language }),
    [searches, hashtags, niche, language],
  );
}
