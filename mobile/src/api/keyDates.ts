import { type QueryClient, useQuery } from '@tanstack/react-query';
import { getBundledKeyDates } from '../data/keyDates';
import type { KeyDate } from '../domain/trends/keyDate';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/profileSlice';
import { fetchResource } from './client';
import { API_QUERY_KEY } from './queryClient';
import { keyDatesSchema } from './responseSchemas';

function getQueryKey(country: string) {
  return [API_QUERY_KEY, 'keyDates', country];
}

/** Returns the key dates of the profile's country, sorted by date. */
export function useKeyDates(): readonly KeyDate[] {
  const { apiBaseUrl: baseUrl } = useServices();
  const { country } = useAppSelector(selectProfile);
  const { data } = useQuery({
    queryKey: getQueryKey(country),
    queryFn: () =>
      fetchResource({ baseUrl, path: '/keydates', query: { country }, schema: keyDatesSchema }),
  });
  return data ?? getBundledKeyDates(country);
}

export function getCachedKeyDates(queryClient: QueryClient, country: string): readonly KeyDate[] {
  return queryClient.getQueryData<KeyDate[]>(getQueryKey(country)) ?? getBundledKeyDates(country);
}
