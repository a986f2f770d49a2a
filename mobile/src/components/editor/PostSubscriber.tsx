import { type ComponentType } from 'react';
import type { Post } from '../../domain/posts/post';
import { useAppSelector } from '../../store/hooks';
import { selectPost } from '../../store/postsSlice';

interface PostSubscriberProps {
  postId: string;
  component: ComponentType<{ post: Post }>;
}

/** Renders `component` on every change of the post without re-rendering the parent. */
export function PostSubscriber({ postId, component: Component }: PostSubscriberProps) {
  const post = useAppSelector(state => selectPost(state, postId));
  return post ? <Component post={post} /> : null;
}
