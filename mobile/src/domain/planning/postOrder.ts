import { getPostInstant, type Post } from '../posts/post';
import { formatLocalDate, parseLocalDate } from './calendar';

export const DRAFTS_SECTION_ID = 'drafts';

/** The agenda section that lists `post`: its local date, or `DRAFTS_SECTION_ID`. */
export function getSectionId(post: Post): string {
  const instant = getPostInstant(post);
  return instant ? formatLocalDate(new Date(instant)) : DRAFTS_SECTION_ID;
}

/**
 * With `sortIndex` 0, a day is in time order and drafts are newest first. Any other `sortIndex`
 * is on the same millisecond scale, so that one post can move without renumbering the others.
 */
function getSortKey(post: Post): number {
  if (post.sortIndex !== 0) return post.sortIndex;
  const instant = getPostInstant(post);
  return instant ? Date.parse(instant) : -Date.parse(post.createdAt);
}

/** Maps each section id to its posts in display order. */
export function groupPostsBySection(posts: readonly Post[]): ReadonlyMap<string, Post[]> {
  const postsBySection = new Map<string, Post[]>();
  for (const post of posts) {
    const sectionId = getSectionId(post);
    const sectionPosts = postsBySection.get(sectionId) ?? [];
    sectionPosts.push(post);
    postsBySection.set(sectionId, sectionPosts);
  }
  for (const sectionPosts of postsBySection.values()) {
    sectionPosts.sort((first, second) => getSortKey(first) - getSortKey(second));
  }
  return postsBySection;
}

export function listSectionPosts(posts: readonly Post[], sectionId: string): Post[] {
  // Comparing ISO strings is much cheaper than parsing every instant of a long history.
  const start = sectionId === DRAFTS_SECTION_ID ? null : parseLocalDate(sectionId).toISOString();
  const candidates = posts.filter(post =>
    start ? (getPostInstant(post) ?? '') >= start : post.status === 'draft',
  );
  return groupPostsBySection(candidates).get(sectionId) ?? [];
}

/** Inserts `post` at `index` of `sortedPosts`. Returns the posts whose `sortIndex` changes. */
export function insertPostAt(post: Post, sortedPosts: readonly Post[], index: number): Post[] {
  const sortKeys = sortedPosts.map(getSortKey);
  const lowerKey = sortKeys[index - 1] ?? -Infinity;
  const upperKey = sortKeys[index] ?? Infinity;
  let sortIndex = Math.max(lowerKey + 1, Math.min(getSortKey(post), upperKey - 1));
  const changedPosts = [{ ...post, sortIndex }];
  for (const nextPost of sortedPosts.slice(index)) {
    if (getSortKey(nextPost) > sortIndex) break;
    sortIndex += 1;
    changedPosts.push({ ...nextPost, sortIndex });
  }
  return changedPosts;
}
