import { getPostLimits } from '../networks/limits';
import type { PostContent, PostTextField } from '../posts/post';
import { truncateToFit } from '../text/truncate';
import { countPostLength, type ReachPost } from './checkReach';

const FIELDS_IN_CUT_ORDER = ['caption', 'hook', 'cta'] as const;

/** Returns, per field, the index from which its text must go for the post to fit its network. */
export function findExcess(post: ReachPost): Partial<Record<PostTextField, number>> {
  const { captionMax } = getPostLimits(post.network, post.format);
  const isWithinLimit = (content: PostContent) =>
    countPostLength(content, post.network) <= captionMax;

  const startIndices: Partial<Record<PostTextField, number>> = {};
  const keptContent = { ...post };
  for (const field of FIELDS_IN_CUT_ORDER) {
    if (isWithinLimit(keptContent)) break;
    const keptText = truncateToFit(post[field], text =>
      isWithinLimit({ ...keptContent, [field]: text }),
    );
    if (keptText !== post[field]) startIndices[field] = keptText.length;
    keptContent[field] = keptText;
  }
  return startIndices;
}
