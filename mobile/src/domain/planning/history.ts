import { NETWORK_NAMES } from '../networks/network';
import { getPostTime, type Post } from '../posts/post';
import { buildClipboardText } from '../text/clipboard';
import { foldText } from '../text/fold';
import { cacheByKey } from '../cacheByKey';

// Posts are immutable, so each one is folded once rather than on every keystroke.
const getSearchText = cacheByKey((post: Post) =>
  foldText(`${NETWORK_NAMES[post.network]} ${buildClipboardText(post)}`),
);

/** Published and missed posts, newest first. */
export function listPastPosts(posts: readonly Post[]): Post[] {
  return posts
    .filter(({ status }) => status === 'published' || status === 'missed')
    .map(post => ({ post, time: getPostTime(post) }))
    .sort((first, second) => second.time - first.time)
    .map(({ post }) => post);
}

/** Keeps the posts that contain every word of `query`, ignoring case and diacritics. */
export function searchPosts(posts: readonly Post[], query: string): readonly Post[] {
  const terms = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return posts.filter(post => terms.every(term => getSearchText(post).includes(term)));
}
