import fc from 'fast-check';
import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import { getLanguagePack } from '../../data/languagePacks';
import { LANGUAGES } from '../language';
import { findTagListEntry } from '../reach/tagFlags';
import { extractHashtags } from '../text/hashtags';
import { getHashtagIndex, HASHTAG_SIZES } from './hashtagIndex';
import { findCloseMatches, getHashtagInsights, parseHashtagQuery } from './hashtagInsights';

const trend = {
  id: 'h-1',
  kind: 'hashtag',
  label: '#pancakeday',
  country: 'GB',
  score: 94,
  delta: 38,
  fetchedAt: '2027-02-09T08:00:00Z',
  source: 'mastodon',
  scope: 'language',
} as const;
const context = {
  language: 'en',
  niche: 'bakery',
  tagList: BUNDLED_TAG_LIST,
  hashtagTrends: [trend],
} as const;

describe('parseHashtagQuery', () => {
  test.each(['mealprep', ' #MealPrep ', 'Meal prep', '＃meal-prep', '#mealprep #lunch'])(
    'normalises %j',
    query => {
      expect(parseHashtagQuery(query)).toEqual({ tag: 'mealprep', error: null });
    },
  );

  test.each([
    ['', null],
    ['#', null],
    ['2027!', 'not_a_tag'],
    ['a'.repeat(101), 'query_too_long'],
  ])('finds no tag in %j', (query, error) => {
    expect(parseHashtagQuery(query)).toEqual({ tag: null, error });
  });
});

describe('getHashtagInsights', () => {
  test('relates a tag to two others of each size from its own niche', () => {
    expect(getHashtagInsights('yoga', context)?.relatedTags).toEqual([
      { tag: 'yogaliving', size: 'small' },
      { tag: 'yogaforall', size: 'small' },
      { tag: 'yogalove', size: 'medium' },
      { tag: 'yogaforeveryone', size: 'medium' },
      { tag: 'yogapractice', size: 'large' },
      { tag: 'yogalife', size: 'large' },
    ]);
  });

  test('returns the trend of a Radar tag without inferring a size', () => {
    expect(getHashtagInsights('PancakeDay', context)).toMatchObject({ trend, size: null });
  });

  test('returns the flag, with alternatives from the profile’s niche', () => {
    const insights = getHashtagInsights('like4like', context);

    expect(insights?.tagListEntry?.flag).toBe('banned');
    expect(insights?.relatedTags[0]).toEqual({ tag: 'bakery', size: 'large' });
  });

  test('knows international tags in other languages', () => {
    expect(getHashtagInsights('mealprep', { ...context, language: 'de' })?.size).toBe('large');
  });

  test('has no data for an unknown tag of any length', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^qx[a-z]{1,60}$/), tag => {
        expect(getHashtagInsights(tag, context)).toBeNull();
      }),
    );
  });

  test.each(LANGUAGES)('has a size for each niche tag in %s', language => {
    const tags = Object.values(getLanguagePack(language).content.niches).flatMap(({ hashtags }) =>
      HASHTAG_SIZES.flatMap(size => hashtags[size]),
    );

    expect(tags.filter(tag => !getHashtagInsights(tag, { ...context, language })?.size)).toEqual(
      [],
    );
  });
});

describe('findCloseMatches', () => {
  test.each([
    ['sourdogh', 'sourdough'],
    ['sourd', 'sourdough'],
    ['fitenss', 'fitness'],
    ['leedssourdough', 'sourdough'],
    ['pancakedy', 'pancakeday'],
    ['pâtisserie', 'patisserie'],
  ])('%s is closest to %s', (tag, expectedTag) => {
    expect(findCloseMatches(tag, context)[0]?.tag).toBe(expectedTag);
  });

  test('returns nothing for an unrelated tag', () => {
    expect(findCloseMatches('qxzvwk', context)).toEqual([]);
  });

  test('excludes a flagged tag even when it trends', () => {
    const hashtagTrends = [{ ...trend, label: '#thinspo' }];
    const matches = findCloseMatches('thins', { ...context, hashtagTrends });

    expect(matches.filter(({ tag }) => findTagListEntry(tag, BUNDLED_TAG_LIST))).toEqual([]);
  });

  test.each(LANGUAGES)('every candidate in %s is a valid hashtag', language => {
    const tags = [...getHashtagIndex(language).values()].map(({ tag }) => tag);

    expect(tags.filter(tag => extractHashtags(`#${tag}`)[0] !== tag)).toEqual([]);
  });
});
