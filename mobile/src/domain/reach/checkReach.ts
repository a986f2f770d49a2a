import { NETWORK_RULES } from '../../data/networkRules';
import type { Language } from '../language';
import { getPostLimits, isHookWithinLimits } from '../networks/limits';
import type { NetworkId } from '../networks/network';
import type { Post, PostContent } from '../posts/post';
import { buildClipboardText } from '../text/clipboard';
import { countGraphemes } from '../text/graphemes';
import { deduplicateHashtags, extractHashtags } from '../text/hashtags';
import { countTextLength } from '../text/length';
import type { TagListEntry } from '../trends/tagList';
import { hasSaveOrSharePrompt } from './savePrompt';
import { findTagListEntry } from './tagFlags';

export const MAX_REACH_SCORE = 100;
const ISSUE_PENALTY = 20;

export type ReachPost = PostContent & Pick<Post, 'network' | 'format' | 'language'>;

export interface ReachContext {
  tagList: readonly TagListEntry[];
  /** The save or share verb may be in this language as well as in the post's. */
  uiLanguage?: Language;
}

export type ReachIssue =
  | { code: 'text_too_long' | 'hook_too_long'; length: number; limit: number }
  | { code: 'too_many_tags'; tags: string[]; limit: number }
  | { code: 'risky_tag' | 'generic_tag'; tags: string[] }
  | { code: 'forbidden_character' | 'no_save_share_prompt' };

export type ReachIssueCode = ReachIssue['code'];

export interface ReachReport {
  score: number;
  /** At most one per code. Those for which a network rejects the post come first. */
  issues: ReachIssue[];
}

/** Returns the distinct hashtags of a post, including those typed in its hook, caption and CTA. */
export function collectHashtags(content: PostContent, network: NetworkId): string[] {
  const inlineTags = extractHashtags(
    [content.hook, content.caption, content.cta].join('\n'),
    network,
  );
  return deduplicateHashtags([...inlineTags, ...content.hashtags]);
}

/** Returns the length that the network compares with its `captionMax`. */
export function countPostLength(content: PostContent, network: NetworkId): number {
  return countTextLength(buildClipboardText(content), network);
}

function findHashtagIssues(
  post: ReachPost,
  limit: number,
  { tagList }: ReachContext,
): ReachIssue[] {
  const tags = collectHashtags(post, post.network);
  const riskyTags: string[] = [];
  const genericTags: string[] = [];
  for (const tag of tags) {
    const flag = findTagListEntry(tag, tagList)?.flag;
    if (flag === 'generic') genericTags.push(tag);
    else if (flag) riskyTags.push(tag);
  }

  const issues: ReachIssue[] = [];
  if (tags.length > limit) issues.push({ code: 'too_many_tags', tags, limit });
  if (riskyTags.length > 0) issues.push({ code: 'risky_tag', tags: riskyTags });
  if (genericTags.length > 0) issues.push({ code: 'generic_tag', tags: genericTags });
  return issues;
}

export function checkReach(post: ReachPost, context: ReachContext): ReachReport {
  const limits = getPostLimits(post.network, post.format);
  const text = buildClipboardText(post);
  const length = countTextLength(text, post.network);
  const hook = post.hook.trim();
  const issues: ReachIssue[] = [];

  if (length > limits.captionMax) {
    issues.push({ code: 'text_too_long', length, limit: limits.captionMax });
  }
  if (NETWORK_RULES[post.network].rejectsAngleBrackets && /[<>]/.test(text)) {
    issues.push({ code: 'forbidden_character' });
  }
  issues.push(...findHashtagIssues(post, limits.hashtagMax, context));
  if (!isHookWithinLimits(hook, limits)) {
    issues.push({
      code: 'hook_too_long',
      length: countGraphemes(hook),
      limit: limits.hookVisibleChars,
    });
  }
  if (!hasSaveOrSharePrompt(post.cta, [post.language, context.uiLanguage ?? post.language])) {
    issues.push({ code: 'no_save_share_prompt' });
  }

  return { score: Math.max(0, MAX_REACH_SCORE - ISSUE_PENALTY * issues.length), issues };
}
