import { useCallback } from 'react';
import { openTab, useRootNavigation } from '../navigation/useRootNavigation';
import { useAppStore } from '../store/hooks';
import { selectPost } from '../store/postsSlice';
import { loadArchivedPosts } from '../store/storageThunks';

/** Opens a post above Today, also an archived one. Resolves to false for a deleted post. */
export function useOpenPost(): (postId: string) => Promise<boolean> {
  const navigation = useRootNavigation();
  const store = useAppStore();
  return useCallback(
    async postId => {
      const hasPost = () => selectPost(store.getState(), postId) !== undefined;
      if (!hasPost()) await store.dispatch(loadArchivedPosts());
      openTab(navigation, 'Today');
      if (hasPost()) navigation.navigate('Editor', { postId });
      return hasPost();
    },
    [navigation, store],
  );
}
