import { SAVE_PROMPT_RULES } from '../../data/savePrompts';
import { getPostLimits } from '../networks/limits';
import type { PostContent } from '../posts/post';
import { replaceAngleBrackets } from '../text/angleBrackets';
import { deduplicateHashtags } from '../text/hashtags';
import { findUrls } from '../text/urls';
import type { ReachIssue, ReachIssueCode, ReachPost } from './checkReach';
import { checkReach, collectHashtags, countPostLength } from './checkReach';
import type { RankingContext } from './rankHashtags';
import { rankHashtags } from './rankHashtags';
import { removeHashtags } from './removeHashtags';
import { splitHook } from './splitHook';
import { findTagListEntry } from './tagFlags';

/** The writer supplies the suggestions, best first. */
export interface FixContext extends RankingContext {
  suggestedHashtags?: readonly string[];
  suggestedCtas?: readonly string[];
}

/** Appends a prompt. Replacing the CTA is the last resort, and only if it holds no fact. */
function listCtaCandidates(post: ReachPost, { suggestedCtas = [] }: FixContext): string[] {
  const prompts = [...suggestedCtas, SAVE_PROMPT_RULES[post.language].shortestPrompt];
  const cta = post.cta.trim();
  const separator = /[.!?…]$/.test(cta) ? ' ' : '\n';
  const extendedCtas = prompts.map(prompt => `${cta}${separator}${prompt}`.trim());
  const hasFacts = /[\d@#]/.test(cta) || findUrls(cta).length > 0;
  return hasFacts ? extendedCtas : [...extendedCtas, ...prompts];
}

function listEdits(
  post: ReachPost,
  issue: ReachIssue,
  context: FixContext,
): Partial<PostContent>[] {
  switch (issue.code) {
    case 'text_too_long':
      // Any automatic fix would delete the user's text.
      return [];
    case 'forbidden_character':
      return [
        {
          hook: replaceAngleBrackets(post.hook),
          caption: replaceAngleBrackets(post.caption),
          cta: replaceAngleBrackets(post.cta),
        },
      ];
    case 'too_many_tags':
      return [removeHashtags(post, rankHashtags(post, context).slice(issue.limit), post.network)];
    case 'risky_tag':
    case 'generic_tag':
      return [removeHashtags(post, issue.tags, post.network)];
    case 'hook_too_long': {
      const { hook, remainder } = splitHook(post.hook, getPostLimits(post.network, post.format));
      return [{ hook, caption: `${remainder}\n${post.caption.trim()}`.trim() }];
    }
    case 'no_save_share_prompt':
      return listCtaCandidates(post, context).map(cta => ({ cta }));
  }
}

/** Returns the first edit of `post` that resolves `issue` and creates no issue outside `issues`. */
export function findFix<Post extends ReachPost>(
  post: Post,
  issue: ReachIssue,
  issues: readonly ReachIssue[],
  context: FixContext,
): Post | undefined {
  const otherCodes = issues.map(({ code }) => code).filter(code => code !== issue.code);
  return listEdits(post, issue, context)
    .map(edit => ({ ...post, ...edit }))
    .find(editedPost =>
      checkReach(editedPost, context).issues.every(({ code }) => otherCodes.includes(code)),
    );
}

/** Adds suggested hashtags until `post` has `targetCount`, as far as its length limit allows. */
function refillHashtags<Post extends ReachPost>(
  post: Post,
  targetCount: number,
  { tagList, suggestedHashtags = [] }: FixContext,
): Post {
  const { captionMax } = getPostLimits(post.network, post.format);
  const existingTags = collectHashtags(post, post.network);
  const candidates = deduplicateHashtags([...existingTags, ...suggestedHashtags])
    .slice(existingTags.length)
    .filter(tag => !findTagListEntry(tag, tagList));

  let refilledPost = post;
  let tagCount = existingTags.length;
  for (const tag of candidates) {
    if (tagCount >= targetCount) break;
    const extendedPost = { ...post, hashtags: [...refilledPost.hashtags, tag] };
    if (countPostLength(extendedPost, post.network) <= captionMax) {
      refilledPost = extendedPost;
      tagCount += 1;
    }
  }
  return refilledPost;
}

/** Returns `post` itself if it has no issue with `code` or that issue cannot be fixed. */
export function fixIssue<Post extends ReachPost>(
  post: Post,
  code: ReachIssueCode,
  context: FixContext,
): Post {
  const { issues } = checkReach(post, context);
  const issue = issues.find(candidate => candidate.code === code);
  const fixedPost = issue && findFix(post, issue, issues, context);
  if (!fixedPost) return post;
  if (code !== 'risky_tag' && code !== 'generic_tag') return fixedPost;
  return refillHashtags(fixedPost, collectHashtags(post, post.network).length, context);
}

/** Terminates because each fix removes an issue and adds none. */
function fixUntilStable<Post extends ReachPost>(post: Post, context: FixContext): Post {
  const { issues } = checkReach(post, context);
  for (const issue of issues) {
    const fixedPost = findFix(post, issue, issues, context);
    if (fixedPost) return fixUntilStable(fixedPost, context);
  }
  return post;
}

/** Replacement hashtags are added last, so that the other fixes get the available length first. */
export function fixAllIssues<Post extends ReachPost>(post: Post, context: FixContext): Post {
  const { hashtagMax } = getPostLimits(post.network, post.format);
  const targetCount = Math.min(collectHashtags(post, post.network).length, hashtagMax);
  return refillHashtags(fixUntilStable(post, context), targetCount, context);
}
