import type { Post } from '../domain/posts/post';
import { getReelMediaPaths, type ReelProject } from '../domain/reels/reelProject';

/** The media files that the records reference. An owner is a post or the composer. */
export function listMediaPaths(
  owners: readonly Pick<Post, 'photoPath' | 'videoPath'>[],
  projects: readonly ReelProject[],
): string[] {
  return [
    ...owners.flatMap(owner => [owner.photoPath, owner.videoPath]),
    ...projects.flatMap(getReelMediaPaths),
  ].filter(path => path !== null);
}
