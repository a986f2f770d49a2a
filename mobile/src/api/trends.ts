import { lruMemoize } from '@reduxjs/toolkit';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Trend, TREND_KINDS, type TrendKind } from '../domain/trends/trend';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/profileSlice';
import { fetchResource } from './client';
import { API_QUERY_KEY } from './queryClient';
import { trendsSchema } from './responseSchemas';

export function getTrendsQueryKey(country: string, kind: TrendKind) {
  return [API_QUERY_KEY, 'trends', country, kind];
}

/** Queries one list for the profile's country, highest score first. */
export function useTrends(kind: TrendKind): UseQueryResult<Trend[]> {
  const { apiBaseUrl: baseUrl } = useServices();
  const { country } = useAppSelector(selectProfile);
  return useQuery({
    queryKey: getTrendsQueryKey(country, kind),
    queryFn: () =>
      fetchResource({ baseUrl, path: '/trends', query: { country, kind }, schema: trendsSchema }),
  });
}

const concatenateLists = lruMemoize((...lists: (Trend[] | undefined)[]) =>
  lists.flatMap(list => list ?? []),
);

/** Returns the cached trends of every kind. The reference changes only when a list does. */
export function getCachedTrends(queryClient: QueryClient, country: string): readonly Trend[] {
  return concatenateLists(
    ...TREND_KINDS.map(kind => queryClient.getQueryData<Trend[]>(getTrendsQueryKey(country, kind))),
  );
}
