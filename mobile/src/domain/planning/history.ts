import { NETWORK_NAMES } from '../networks/network';
import { getPostInstant, type Post } from '../posts/post';
import { buildClipboardText } from '../text/clipboard';
import { foldText } from '../text/fold';

// Posts are immutable, so each one is folded once rather than on every keystroke.
const searchTextCache = new WeakMap<Post, string>();

function getSearchText(post: Post): string {
  const searchText =
    searchTextCache.get(post) ??
    foldText(`${NETWORK_NAMES[post.network]} ${buildClipboardText(post)}`);
  searchTextCache.set(post, searchText);
  return searchText;
}

/** Published and missed posts, newest first. */
export function listPastPosts(posts: readonly Post[]): Post[] {
  return posts
    .filter(({ status }) => status === 'published' || status === 'missed')
    .map(post => ({ post, time: Date.parse(getPostInstant(post) ?? post.createdAt) }))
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
