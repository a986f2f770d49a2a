import { getLanguagePack } from '../../data/languagePacks';
import type { Language } from '../language';
import type { PostType } from '../posts/post';
import { profileInputSchema } from '../profile/profileInput';
import { findTagListEntry } from '../reach/tagFlags';
import { deduplicateHashtags } from '../text/hashtags';
import type { Angle, NicheId } from '../writing/nicheContent';
import { findNiche } from '../writing/niches';
import { capitalizeText } from '../writing/prose';
import { suggestHashtags } from '../writing/suggestHashtags';
import { resolveVariants } from '../writing/templates';
import { isStopWord, splitFoldedWords } from '../writing/words';
import { findIndexedHashtag } from './hashtagIndex';
import { parseHashtagQuery } from './hashtagInsights';
import type { Goal, NicheAnswers } from './nicheQuestions';
import { rankNiches, type RankedNiche } from './rankNiches';
import type { ToolContext } from './toolContext';

const SUGGESTION_COUNT = 5;
const STARTER_TAG_COUNT = 5;
const MAX_CUSTOM_NICHE_WORD_COUNT = 3;

/** The three post ideas of a suggestion, as counts by post type. */
const IDEA_COUNTS: Record<Goal, [PostType, number][]> = {
  sales: [
    ['soft_sell', 1],
    ['story', 1],
    ['teach', 1],
  ],
  bookings: [
    ['teach', 2],
    ['soft_sell', 1],
  ],
  followers: [
    ['engage', 1],
    ['teach', 2],
  ],
  authority: [['teach', 3]],
  community: [
    ['engage', 2],
    ['story', 1],
  ],
};

interface PostIdea {
  postType: PostType;
  hook: string;
  /** The hook with its first line, as an idea for Create. */
  text: string;
}

export interface NicheSuggestion extends Pick<RankedNiche, 'suitsAudience' | 'suitsGoal'> {
  /** A valid profile niche. */
  name: string;
  /** `custom` is the user's own wording, for a skill that no listed niche names. */
  skillMatch: RankedNiche['skillMatch'] | 'custom';
  starterTags: string[];
  postIdeas: PostIdea[];
}

function listPostIdeas(angles: readonly Angle[], goal: Goal, language: Language): PostIdea[] {
  const address = getLanguagePack(language).patterns.defaultAddress.social;
  const renderText = (template: string) =>
    resolveVariants(template, { person: 'singular', address });
  return IDEA_COUNTS[goal]
    .flatMap(([postType, count]) =>
      angles.filter(angle => angle.postType === postType).slice(0, count),
    )
    .map(({ postType, hook, lines }) => ({
      postType,
      hook: renderText(hook),
      text: renderText([hook, ...lines.slice(0, 1)].join('\n')),
    }));
}

/** Returns a mix of sizes, led by the skill itself when it is a known tag of the niche. */
function listStarterTags(
  nicheId: NicheId,
  skill: string,
  { language, tagList }: ToolContext,
): string[] {
  const { large, medium, small } = getLanguagePack(language).content.niches[nicheId].hashtags;
  const skillTag = findIndexedHashtag(skill, language);
  const takeUnflagged = (tags: string[], count: number) =>
    tags.filter(tag => !findTagListEntry(tag, tagList)).slice(0, count);
  return deduplicateHashtags([
    ...takeUnflagged(skillTag?.nicheId === nicheId ? [skillTag.tag] : [], 1),
    ...takeUnflagged(large, 1),
    ...takeUnflagged(medium, 2),
    ...takeUnflagged(small, 2),
  ]).slice(0, STARTER_TAG_COUNT);
}

/** A short, unlisted skill such as "beekeeping" is a niche itself; a sentence is not. */
function suggestCustomNiche(
  { skill, goal }: NicheAnswers,
  context: ToolContext,
): NicheSuggestion | null {
  const { language } = context;
  const { content, lexicon } = getLanguagePack(language);
  const { data: niche } = profileInputSchema.shape.niche.safeParse(skill);
  const words = splitFoldedWords(skill);
  const [firstWord] = words;
  const isNounPhrase =
    firstWord &&
    !isStopWord(firstWord, lexicon.grammar) &&
    words.length <= MAX_CUSTOM_NICHE_WORD_COUNT;
  if (!niche || !isNounPhrase || findNiche(niche, language)) return null;
  const { tag } = parseHashtagQuery(niche);
  if (!tag || findTagListEntry(tag, context.tagList)) return null;
  return {
    name: capitalizeText(niche),
    skillMatch: 'custom',
    suitsAudience: false,
    suitsGoal: false,
    starterTags: suggestHashtags({ ...context, niche, text: '' }).slice(0, STARTER_TAG_COUNT),
    postIdeas: listPostIdeas(content.generalAngles, goal, language),
  };
}

/** Returns five niches for `answers`, best first. */
export function suggestNiches(answers: NicheAnswers, context: ToolContext): NicheSuggestion[] {
  const { niches } = getLanguagePack(context.language).content;
  const customNiche = suggestCustomNiche(answers, context);
  const listedNiches = rankNiches(answers, context.language).map(({ id, ...matches }) => ({
    ...matches,
    name: niches[id].name,
    starterTags: listStarterTags(id, answers.skill, context),
    postIdeas: listPostIdeas(niches[id].angles, answers.goal, context.language),
  }));
  if (!customNiche) return listedNiches.slice(0, SUGGESTION_COUNT);
  // A custom niche has only general post ideas, so a listed niche that covers the skill precedes it.
  return [
    ...listedNiches.filter(({ skillMatch }) => skillMatch === 'topic'),
    customNiche,
    ...listedNiches.filter(({ skillMatch }) => skillMatch !== 'topic'),
  ].slice(0, SUGGESTION_COUNT);
}
