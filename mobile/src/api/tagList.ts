import { type QueryClient, useQuery } from '@tanstack/react-query';
import { BUNDLED_TAG_LIST } from '../data/generated/tagList';
import type { TagListEntry } from '../domain/trends/tagList';
import { useServices } from '../services/ServicesContext';
import { fetchResource } from './client';
import { API_QUERY_KEY } from './queryClient';
import { tagListSchema } from './responseSchemas';

const QUERY_KEY = [API_QUERY_KEY, 'tagList'];

export function useTagList(): readonly TagListEntry[] {
  const { apiBaseUrl: baseUrl } = useServices();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchResource({ baseUrl, path: '/taglist', schema: tagListSchema }),
  });
  return data ?? BUNDLED_TAG_LIST;
}

export function getCachedTagList(queryClient: QueryClient): readonly TagListEntry[] {
  return queryClient.getQueryData<TagListEntry[]>(QUERY_KEY) ?? BUNDLED_TAG_LIST;
}
