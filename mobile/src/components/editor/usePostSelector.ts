import { shallowEqual } from 'react-redux';
import type { Post } from '../../domain/posts/post';
import { useAppSelector } from '../../store/hooks';
import { selectPost } from '../../store/postsSlice';

/**
 * Subscribes to one part of a post, so that a keystroke re-renders only the components whose part
 * changed. Returns undefined once the post is deleted.
 */
export function usePostSelector<Value>(
  postId: string,
  select: (post: Post) => Value,
): Value | undefined {
  return useAppSelector(state => {
    const post = selectPost(state, postId);
    return post && select(post);
  }, shallowEqual);
}
