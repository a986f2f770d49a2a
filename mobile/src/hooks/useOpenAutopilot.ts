import { useRootNavigation } from '../navigation/useRootNavigation';
import { selectNow } from '../store/clockSlice';
import { useAppStore } from '../store/hooks';
import { selectPosts } from '../store/postsSlice';
import { useRequestAccess } from './useRequestAccess';

/** Opens the Autopilot sheet, after the paywall when the free tier has no post left. */
export function useOpenAutopilot(): () => void {
  const navigation = useRootNavigation();
  const store = useAppStore();
  const requestAccess = useRequestAccess();
  return () => {
    const state = store.getState();
    requestAccess(
      { kind: 'autopilotPosts', posts: selectPosts(state), now: selectNow(state) },
      () => navigation.navigate('Autopilot'),
    );
  };
}
