import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import type { PostContent } from '../posts/post';
import { countPostLength } from '../reach/checkReach';
import { fixAllIssues } from '../reach/fixReach';
import { truncateToFit } from '../text/truncate';
import type { Block, PostPlan } from './postPlan';
import type { Style } from './style';
import type { Phrase } from './templates';
import type { WrittenPost } from './writingRequest';

export const ALTERNATIVE_HOOK_COUNT = 3;
const MIN_HASHTAG_COUNT = 2;
const MIN_EXCERPT_LENGTH = 40;
const EMPTY_PHRASE: Phrase = { text: '' };

interface Draft {
  hook: Phrase;
  blocks: Block[];
  cta: Phrase;
  hashtags: string[];
}

type FitCheck = (draft: Draft) => boolean;

function toContent({ hook, blocks, cta, hashtags }: Draft): PostContent {
  const caption = blocks
    .map((block, index) => (index === 0 ? '' : block.separator) + block.text)
    .join('');
  return { hook: hook.text, caption, cta: cta.text, hashtags };
}

function isUserText({ role }: Block): boolean {
  return role === 'content' || role === 'fact';
}

/** Lists ever shorter drafts, starting with the full one. Each keeps all of the user's text. */
function listReductions(plan: PostPlan): Draft[] {
  const [hook = EMPTY_PHRASE] = plan.hooks;
  const [cta = EMPTY_PHRASE, ...shorterCtas] = plan.ctas;
  let draft: Draft = { hook, blocks: plan.blocks, cta, hashtags: plan.hashtags };
  const drafts = [draft];
  const reduceDraft = (changes: Partial<Draft>) => {
    draft = { ...draft, ...changes };
    drafts.push(draft);
  };

  const optionalBlocks = plan.blocks.slice(1).reverse();
  for (const role of ['filler', 'detail']) {
    for (const block of optionalBlocks.filter(candidate => candidate.role === role)) {
      reduceDraft({ blocks: draft.blocks.filter(other => other !== block) });
    }
  }
  reduceDraft({ hashtags: plan.hashtags.slice(0, MIN_HASHTAG_COUNT) });
  for (const shorterCta of shorterCtas) {
    if (shorterCta.text.length < draft.cta.text.length) reduceDraft({ cta: shorterCta });
  }
  for (const shorterHook of plan.hooks) {
    if (shorterHook.text.length < draft.hook.text.length) reduceDraft({ hook: shorterHook });
  }
  reduceDraft({ blocks: draft.blocks.filter(isUserText) });
  reduceDraft({ cta: { ...draft.cta, text: draft.cta.text.replace(/\.$/, '') } });
  return drafts;
}

/** Keeps as many blocks as fit, facts first. If none does, keeps the start of the first. */
function dropUserText(draft: Draft, isWithinLimit: FitCheck): Draft {
  const facts = draft.blocks.filter(({ role }) => role === 'fact');
  let blocks: Block[] = [];
  for (const candidate of [...facts, ...draft.blocks.filter(({ role }) => role === 'content')]) {
    const extendedBlocks = draft.blocks.filter(
      block => block === candidate || blocks.includes(block),
    );
    if (isWithinLimit({ ...draft, blocks: extendedBlocks })) blocks = extendedBlocks;
  }
  const [firstBlock] = draft.blocks;
  if (blocks.length > 0 || !firstBlock) return { ...draft, blocks };

  const withExcerpt = (excerpt: string) => ({
    ...draft,
    blocks: [{ ...firstBlock, text: `${excerpt}…` }],
  });
  const excerpt = truncateToFit(firstBlock.text, prefix => isWithinLimit(withExcerpt(prefix)));
  return excerpt.length >= MIN_EXCERPT_LENGTH ? withExcerpt(excerpt) : { ...draft, blocks };
}

function selectDraft(plan: PostPlan, isWithinLimit: FitCheck): Draft {
  const drafts = listReductions(plan);
  const shortestDraft = drafts.reduce((_, draft) => draft);
  const completeDraft = [...drafts, { ...shortestDraft, hashtags: [] }].find(isWithinLimit);
  if (completeDraft) return completeDraft;

  const partialDraft = dropUserText(shortestDraft, isWithinLimit);
  if (isWithinLimit(partialDraft)) return partialDraft;
  // A hook of emoji can be within its limit in graphemes and still exceed the network's unit.
  const withHook = (text: string) => ({ ...partialDraft, hook: { text }, hashtags: [] });
  return withHook(truncateToFit(partialDraft.hook.text, text => isWithinLimit(withHook(text))));
}

/** Cuts `plan` to the network's limit, filler before facts, and reports what was omitted. */
export function fitPost(plan: PostPlan, { target, limits }: Style): WrittenPost {
  const { network, format, language, tagList = BUNDLED_TAG_LIST } = target;
  const isWithinLimit: FitCheck = draft =>
    countPostLength(toContent(draft), network) <= limits.captionMax;
  const draft = selectDraft(plan, isWithinLimit);
  // Cleaning can turn odd input such as "##tag" into an inline hashtag, which the plan cannot know.
  const { hook, caption, cta, hashtags } = fixAllIssues(
    { ...toContent(draft), network, format, language },
    { tagList },
  );

  const alternativeHooks = plan.hooks
    .filter(
      candidate =>
        candidate.text !== hook &&
        isWithinLimit({ ...draft, hook: candidate, cta: { text: cta }, hashtags }),
    )
    .map(({ text }) => text);
  return {
    hook,
    caption,
    cta,
    hashtags,
    alternativeHooks: [...new Set(alternativeHooks)].slice(0, ALTERNATIVE_HOOK_COUNT),
    patternIds: [
      ...new Set([draft.hook, ...draft.blocks, draft.cta].flatMap(({ id }) => id ?? [])),
    ],
    omittedFacts: plan.blocks
      .filter(block => isUserText(block) && !block.id && !draft.blocks.includes(block))
      .map(({ text }) => text),
    omittedHashtags: plan.userHashtags.filter(tag => !hashtags.includes(tag)),
  };
}
