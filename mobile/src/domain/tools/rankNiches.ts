import { getLanguagePack } from '../../data/languagePacks';
import { NICHE_FIT, NICHES_BY_SKILL_AREA } from '../../data/nicheFit';
import type { Language } from '../language';
import type { NicheId } from '../writing/nicheContent';
import { findNiche } from '../writing/niches';
import { findPhrases, toStemText } from '../writing/words';
import { findIndexedHashtag } from './hashtagIndex';
import { SKILL_AREAS, type NicheAnswers, type SkillArea } from './nicheQuestions';

/** Audience and goal add 0 to 3 points each, so together they can outweigh all but `named`. */
const SKILL_SCORES = { named: 9, topic: 4, core: 2.5, adjacent: 0 };
const MIN_GOOD_FIT = 2;

type SkillMatch = keyof typeof SKILL_SCORES;

export interface RankedNiche {
  id: NicheId;
  /** The skill names the niche or one of its topics, or the niche is in or near the skill area. */
  skillMatch: SkillMatch;
  suitsAudience: boolean;
  suitsGoal: boolean;
}

/** A niche that `skill` names comes first. */
function matchSkillText(skill: string, language: Language): Map<NicheId, SkillMatch> {
  const { grammar, hashtagSubjects } = getLanguagePack(language).lexicon;
  const stemText = toStemText(skill, grammar);
  const namedNiche = findNiche(skill, language);
  const matches = new Map<NicheId, SkillMatch>(namedNiche ? [[namedNiche.id, 'named']] : []);
  // Only distinctive subjects count inside a phrase: "table tennis" is not about restaurants.
  for (const topic of [skill, ...findPhrases(stemText, hashtagSubjects, grammar)]) {
    const id = findIndexedHashtag(topic, language)?.nicheId;
    if (id && !matches.has(id)) matches.set(id, 'topic');
  }
  return matches;
}

/** Returns the area of the niche that `skill` mentions, if it mentions one. */
export function inferSkillArea(skill: string, language: Language): SkillArea | undefined {
  const [nicheId] = matchSkillText(skill, language).keys();
  return nicheId && SKILL_AREAS.find(area => NICHES_BY_SKILL_AREA[area].core.includes(nicheId));
}

/** Ranks the listed niches that relate to the skill, best first. */
export function rankNiches(
  { skill, skillArea, audience, goal }: NicheAnswers,
  language: Language,
): RankedNiche[] {
  const matches = matchSkillText(skill, language);
  for (const relation of ['core', 'adjacent'] as const) {
    for (const id of NICHES_BY_SKILL_AREA[skillArea][relation]) {
      if (!matches.has(id)) matches.set(id, relation);
    }
  }

  const getScore = ({ id, skillMatch }: RankedNiche) =>
    SKILL_SCORES[skillMatch] + NICHE_FIT[id].audiences[audience] + NICHE_FIT[id].goals[goal];
  return [...matches]
    .map(([id, skillMatch]) => ({
      id,
      skillMatch,
      suitsAudience: NICHE_FIT[id].audiences[audience] >= MIN_GOOD_FIT,
      suitsGoal: NICHE_FIT[id].goals[goal] >= MIN_GOOD_FIT,
    }))
    .sort((a, b) => getScore(b) - getScore(a));
}
