import { useCallback } from 'react';
import { openTab, useRootNavigation } from '../navigation/useRootNavigation';
import { useAppStore } from '../store/hooks';
import { selectPost } from '../store/postsSlice';
import { loadArchivedPosts } from '../store/storageThunks';

/** Opens a post from outside the app, also an archived one. A deleted post opens Today. */
export function useOpenPost(): (postId: string) => Promise<void> {
  const navigation = useRootNavigation();
  const store = useAppStore();
  return useCallback(
    async postId => {
      if (!selectPost(store.getState(), postId)) await store.dispatch(loadArchivedPosts());
      if (selectPost(store.getState(), postId)) navigation.navigate('Editor', { postId });
      else openTab(navigation, 'Today');
    },
    [navigation, store],
  );
}
