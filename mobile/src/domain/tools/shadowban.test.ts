import fc from 'fast-check';
import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import { getLanguagePack } from '../../data/languagePacks';
import { LANGUAGES } from '../language';
import { deduplicateHashtags } from '../text/hashtags';
import {
  buildCleanedTags,
  checkTags,
  getTagListDate,
  selectDefaultReplacements,
} from './shadowban';

const context = { language: 'en', niche: 'bakery', tagList: BUNDLED_TAG_LIST } as const;

test('groups tags by severity, in any letter case', () => {
  const report = checkTags(['LOVE', 'rye', 'FollowMe', 'f4f'], '', context);

  expect(report).toMatchObject({
    flaggedTags: [
      { tag: 'f4f', flag: 'banned', reason: 'engagement_bait' },
      { tag: 'FollowMe', flag: 'restricted', reason: 'engagement_bait' },
      { tag: 'LOVE', flag: 'generic', reason: 'too_broad' },
    ],
    fineTags: ['rye'],
  });
});

test('prefers a replacement about the subject of the caption', () => {
  const { flaggedTags } = checkTags(['f4f'], 'Our focaccia is back #f4f', context);

  expect(flaggedTags[0]?.replacements[0]).toBe('focaccia');
});

test('takes replacements from the niche of the tags when it is not the profile’s', () => {
  const { flaggedTags } = checkTags(['yogalife', 'onthemat', 'f4f'], '', context);

  expect(flaggedTags[0]?.replacements).toEqual(['yoga', 'yogalove']);
});

test('a replacement takes the index of its tag, and a tag without one is removed', () => {
  const report = checkTags(['rye', 'f4f', 'love', 'Crust'], '', context);

  expect(buildCleanedTags(report, new Map([['f4f', 'bakery']]))).toEqual([
    'rye',
    'bakery',
    'Crust',
  ]);
});

test('the list date is the latest review date', () => {
  const entry = { tag: 'love', flag: 'generic', reason: 'too_broad' } as const;
  const tagList = ['2027-01-09', '2027-03-02', '2026-12-31'].map(updatedAt => ({
    ...entry,
    updatedAt,
  }));

  expect(getTagListDate(tagList)).toBe('2027-03-02');
});

describe.each(LANGUAGES)('the default cleaned set in %s', language => {
  const { name, hashtags } = getLanguagePack(language).content.niches.plants;
  const localContext = { ...context, language, niche: name };
  const tagArrays = fc
    .array(
      fc.oneof(
        fc.constantFrom(...BUNDLED_TAG_LIST.map(({ tag }) => tag.toUpperCase())),
        fc.constantFrom(...Object.values(hashtags).flat()),
      ),
    )
    .map(deduplicateHashtags);
  const cleanedSets = fc.tuple(tagArrays, fc.nat(30)).map(([tags, hashtagMax]) => {
    const report = checkTags(tags, '', localContext);
    return {
      ...report,
      hashtagMax,
      cleanedTags: buildCleanedTags(report, selectDefaultReplacements(report, hashtagMax)),
    };
  });

  test('has no flagged or duplicate tag', () => {
    fc.assert(
      fc.property(cleanedSets, ({ cleanedTags }) => {
        expect(checkTags(deduplicateHashtags(cleanedTags), '', localContext).fineTags).toEqual(
          cleanedTags,
        );
      }),
    );
  });

  test('keeps every fine tag and adds none over the limit', () => {
    fc.assert(
      fc.property(cleanedSets, ({ cleanedTags, fineTags, hashtagMax }) => {
        expect(cleanedTags).toEqual(expect.arrayContaining(fineTags));
        expect(cleanedTags.length).toBeLessThanOrEqual(Math.max(hashtagMax, fineTags.length));
      }),
    );
  });
});
