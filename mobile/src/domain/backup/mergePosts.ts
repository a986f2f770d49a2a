import type { Post } from '../posts/post';

export interface PostMerge {
  newPosts: Post[];
  updatedPosts: Post[];
}

/** Selects the posts to take from a backup. A local post that is newer or published is kept. */
export function mergePosts(localPosts: readonly Post[], backupPosts: readonly Post[]): PostMerge {
  const localPostById = new Map(localPosts.map(post => [post.id, post]));
  const merge: PostMerge = { newPosts: [], updatedPosts: [] };
  for (const post of backupPosts) {
    const localPost = localPostById.get(post.id);
    if (!localPost) {
      merge.newPosts.push(post);
    } else if (localPost.status !== 'published' && post.updatedAt > localPost.updatedAt) {
      merge.updatedPosts.push({ ...post, videoPath: localPost.videoPath });
    }
  }
  return merge;
}
