import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { MediaKind, MediaPage } from '../../services/MediaLibrary';
import { useServices } from '../../services/ServicesContext';

const QUERY_KEY = 'mediaLibrary';

/** The library is read again on each visit and on each return to the foreground. */
const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  staleTime: 0,
  gcTime: 0,
} as const;

export function useMediaPermission() {
  const { mediaLibrary } = useServices();
  const queryClient = useQueryClient();
  const permissionQuery = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [QUERY_KEY, 'permission'],
    queryFn: () => mediaLibrary.getPermission(),
  });

  async function reloadAfter(systemDialog: Promise<unknown>) {
    await Promise.allSettled([systemDialog]);
    await queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
  }

  return {
    permission: permissionQuery.isError ? 'blocked' : permissionQuery.data,
    // Android reveals a blocked permission only in the result of a request.
    requestPermission: async () =>
      queryClient.setQueryData([QUERY_KEY, 'permission'], await mediaLibrary.requestPermission()),
    editLimitedSelection: () => reloadAfter(mediaLibrary.editLimitedSelection()),
  };
}

export function useMediaAlbums(kind: MediaKind) {
  const { mediaLibrary } = useServices();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [QUERY_KEY, 'albums', kind],
    queryFn: () => mediaLibrary.listAlbums(kind),
  });
}

export function useMediaAssets(kind: MediaKind, albumTitle: string | null) {
  const { mediaLibrary } = useServices();
  return useInfiniteQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [QUERY_KEY, 'assets', kind, albumTitle],
    queryFn: ({ pageParam }: { pageParam: MediaPage['nextCursor'] }) =>
      mediaLibrary.listAssets({ kind, albumTitle, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    // Android pages by offset, so a photo that is added meanwhile repeats an item.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(page => page.assets).map(asset => [asset.uri, asset])).values(),
    ],
  });
}
