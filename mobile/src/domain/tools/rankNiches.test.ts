import { getLanguagePack } from '../../data/languagePacks';
import { LANGUAGES } from '../language';
import { NICHE_IDS } from '../writing/nicheContent';
import { AUDIENCES, GOALS, SKILL_AREAS, type NicheAnswers } from './nicheQuestions';
import { inferSkillArea, rankNiches } from './rankNiches';

const ALL_ANSWERS = SKILL_AREAS.flatMap(skillArea =>
  AUDIENCES.flatMap(audience => GOALS.map(goal => ({ skill: '', skillArea, audience, goal }))),
);
const bakerAnswers = {
  skill: 'sourdough',
  skillArea: 'food',
  audience: 'locals',
  goal: 'sales',
} as const;

function getTopFive(answers: NicheAnswers) {
  return rankNiches(answers, 'en')
    .slice(0, 5)
    .map(({ id }) => id)
    .join();
}

test.each([
  ['skillArea', SKILL_AREAS],
  ['audience', AUDIENCES],
  ['goal', GOALS],
])('changing only the %s always changes the ranked top five', (question, options) => {
  const insensitiveAnswers = ALL_ANSWERS.filter(answers => {
    const rankings = new Set(options.map(option => getTopFive({ ...answers, [question]: option })));
    return rankings.size < options.length;
  });

  expect(insensitiveAnswers).toEqual([]);
});

test('claims only the matches that hold for a niche', () => {
  const ranking = rankNiches(bakerAnswers, 'en');

  expect(ranking).toEqual(
    expect.arrayContaining([
      { id: 'bakery', skillMatch: 'named', suitsAudience: true, suitsGoal: true },
      { id: 'restaurant', skillMatch: 'core', suitsAudience: true, suitsGoal: false },
      { id: 'travel', skillMatch: 'adjacent', suitsAudience: false, suitsGoal: false },
    ]),
  );
});

test('a topic in the skill ranks its niche above the rest of the area', () => {
  const [bestNiche] = rankNiches(
    { ...bakerAnswers, skill: 'wood-fired pizzas', goal: 'community' },
    'en',
  );

  expect(bestNiche).toMatchObject({ id: 'restaurant', skillMatch: 'topic' });
});

test.each(LANGUAGES)('a niche that the skill names ranks first in %s', language => {
  const { niches } = getLanguagePack(language).content;

  const bestIds = NICHE_IDS.map(
    id =>
      rankNiches({ ...bakerAnswers, skill: ` ${niches[id].name.toUpperCase()} ` }, language)[0]?.id,
  );

  expect(bestIds).toEqual(NICHE_IDS);
});

test.each([
  ['I am a dog trainer', 'care'],
  ['Pottery', 'craft'],
  ['nail art', 'style'],
  ['table tennis', undefined],
  ['', undefined],
])('infers the area of %j', (skill, expectedArea) => {
  expect(inferSkillArea(skill, 'en')).toBe(expectedArea);
});
