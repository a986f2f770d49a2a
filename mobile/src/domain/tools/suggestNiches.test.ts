import fc from 'fast-check';
import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import { LANGUAGES } from '../language';
import { profileInputSchema } from '../profile/profileInput';
import { findTagListEntry } from '../reach/tagFlags';
import { AUDIENCES, GOALS, SKILL_AREAS } from './nicheQuestions';
import { suggestNiches } from './suggestNiches';

const context = { language: 'en', niche: 'bakery', tagList: BUNDLED_TAG_LIST } as const;
const answers = { skill: '', skillArea: 'home', audience: 'beginners', goal: 'authority' } as const;

const suggestionLists = fc
  .record({
    skill: fc.oneof(fc.constantFrom('', 'yoga', 'beekeeping'), fc.string({ unit: 'grapheme' })),
    skillArea: fc.constantFrom(...SKILL_AREAS),
    audience: fc.constantFrom(...AUDIENCES),
    goal: fc.constantFrom(...GOALS),
    language: fc.constantFrom(...LANGUAGES),
  })
  .map(({ language, ...randomAnswers }) => suggestNiches(randomAnswers, { ...context, language }));

test('any answers give five distinct, valid profile niches', () => {
  fc.assert(
    fc.property(suggestionLists, suggestions => {
      const names = suggestions.map(({ name }) => profileInputSchema.shape.niche.parse(name));

      expect(new Set(names).size).toBe(5);
    }),
  );
});

test('every suggestion has five unflagged starter tags', () => {
  fc.assert(
    fc.property(suggestionLists, suggestions => {
      for (const { starterTags } of suggestions) {
        expect(starterTags.filter(tag => !findTagListEntry(tag, BUNDLED_TAG_LIST))).toHaveLength(5);
      }
    }),
  );
});

test('every suggestion has three post ideas without variant markers', () => {
  fc.assert(
    fc.property(suggestionLists, suggestions => {
      for (const { postIdeas } of suggestions) {
        expect(postIdeas.filter(({ text }) => !text.includes('|'))).toHaveLength(3);
      }
    }),
  );
});

test('an unlisted skill is the first suggestion, with its own tag', () => {
  const [suggestion] = suggestNiches({ ...answers, skill: ' urban  beekeeping' }, context);

  expect(suggestion).toMatchObject({ name: 'Urban beekeeping', skillMatch: 'custom' });
  expect(suggestion?.starterTags[0]).toBe('urbanbeekeeping');
});

test.each([
  ['pilates', 'Yoga'],
  ['dog grooming', 'Pets'],
  ['latte art', 'Coffee shop'],
])('the skill %j follows %j, the listed niche that covers it', (skill, expectedName) => {
  expect(suggestNiches({ ...answers, skill }, context).slice(0, 2)).toMatchObject([
    { name: expectedName },
    { skillMatch: 'custom' },
  ]);
});

test.each(['I fix bikes', 'repairing all sorts of bikes', 'x', '123', 'self harm', 'houseplants'])(
  '%j does not become a custom niche',
  skill => {
    const skillMatches = suggestNiches({ ...answers, skill }, context).map(
      ({ skillMatch }) => skillMatch,
    );

    expect(skillMatches).not.toContain('custom');
  },
);

test.each([
  ['authority', ['teach', 'teach', 'teach']],
  ['community', ['engage', 'engage', 'story']],
  ['sales', ['soft_sell', 'story', 'teach']],
] as const)('the post ideas serve the goal %s', (goal, expectedPostTypes) => {
  const [suggestion] = suggestNiches({ ...answers, goal }, context);

  expect(suggestion?.postIdeas.map(({ postType }) => postType)).toEqual(expectedPostTypes);
});

test('a skill that is a known tag leads the starter tags of its niche only', () => {
  const suggestions = suggestNiches({ ...answers, skill: 'Pottery' }, context);

  expect(suggestions.filter(({ starterTags }) => starterTags[0] === 'pottery')).toMatchObject([
    { name: 'Handmade goods' },
  ]);
});
