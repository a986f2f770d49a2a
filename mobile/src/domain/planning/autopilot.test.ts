import { addWeeks } from 'date-fns/addWeeks';
import { buildKeyDate } from '../../../test/fixtures/posts';
import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import { getBundledKeyDates } from '../../data/keyDates';
import { getLanguagePack } from '../../data/languagePacks';
import { LANGUAGES } from '../language';
import { NETWORK_IDS } from '../networks/network';
import { POST_TYPES } from '../posts/post';
import { planAutopilot, refreshAutopilotTimes, replaceAutopilotItem } from './autopilot';

const UNLISTED_NICHES = {
  en: 'beekeeping',
  es: 'apicultura',
  pt: 'apicultura',
  fr: 'apiculture',
  de: 'Imkerei',
  it: 'apicoltura',
  nl: 'imkerij',
};
const COUNTRIES = { en: 'US', es: 'ES', pt: 'BR', fr: 'FR', de: 'DE', it: 'IT', nl: 'NL' };

let nextId = 0;

function buildRequest(fields = {}) {
  return {
    now: new Date('2027-02-08T07:00'),
    posts: [],
    postingHours: {},
    postCount: 7,
    networks: ['instagram'],
    keyDates: [],
    trends: [],
    tagList: BUNDLED_TAG_LIST,
    language: 'en',
    niche: 'bakery',
    voiceSamples: [],
    seed: 11,
    rejectedAngleIds: [],
    createId: () => `post-${nextId++}`,
    ...fields,
  };
}

function planWeeks(start, fields) {
  const weeks = [];
  for (let index = 0; index < 4; index++) {
    const request = buildRequest({
      ...fields,
      now: addWeeks(start, index),
      posts: weeks.flat(),
      seed: index * 31,
    });
    weeks.push(
      planAutopilot(request).map(({ post, angleId, reason }) => ({ ...post, angleId, reason })),
    );
  }
  return weeks;
}

describe.each(LANGUAGES)('four weeks in %s', language => {
  describe.each([
    ['a listed niche', getLanguagePack(language).content.niches.yoga.name, '2027-02-01T07:00'],
    ['a listed niche', getLanguagePack(language).content.niches.bakery.name, '2027-12-06T07:00'],
    ['an unlisted niche', UNLISTED_NICHES[language], '2027-08-02T07:00'],
    ['an unlisted niche', UNLISTED_NICHES[language], '2027-11-15T07:00'],
  ])('for %s (%s) from %s', (_kind, niche, start) => {
    let weeks;
    beforeAll(() => {
      const keyDates = getBundledKeyDates(COUNTRIES[language]);
      weeks = planWeeks(start, { language, niche, keyDates, networks: NETWORK_IDS.slice(2) });
    });

    it('repeat no hook or angle', () => {
      expect(new Set(weeks.flat().map(post => post.hook)).size).toBe(28);
      expect(new Set(weeks.flat().map(post => post.angleId)).size).toBe(28);
    });

    it('mix all four post types every week', () => {
      for (const week of weeks)
        expect(new Set(week.map(post => post.postType))).toEqual(new Set(POST_TYPES));
    });

    it('sell at most twice in any seven posts', () => {
      const posts = weeks.flat();
      const sellingCounts = posts.map(
        (_, index) =>
          posts.slice(index, index + 7).filter(post => post.postType === 'soft_sell').length,
      );
      expect(Math.max(...sellingCounts)).toBeLessThanOrEqual(2);
    });

    it('consist of complete posts that pass the reach check', () => {
      for (const post of weeks.flat()) {
        expect(post).toMatchObject({ status: 'scheduled', reachScore: 100 });
        expect(`${post.hook} ${post.caption} ${post.cta}`).not.toMatch(/[{}[\]|€$£]/);
      }
    });
  });
});

it('labels no angle as the niche’s when the niche is unlisted', () => {
  const items = planAutopilot(buildRequest({ niche: 'beekeeping' }));
  expect(new Set(items.map(item => item.reason.kind))).toEqual(new Set(['general']));
});

describe.each(LANGUAGES)('a listed niche in %s', language => {
  const niche = getLanguagePack(language).content.niches.bakery.name;

  it.each([
    [3, 1],
    [7, 2],
  ])(
    'with %i posts a week has at least %i niche and general angles in each',
    (postCount, minCount) => {
      for (const week of planWeeks('2027-02-06T07:00', { language, niche, postCount })) {
        for (const kind of ['niche', 'general']) {
          const posts = week.filter(post => post.reason.kind === kind);
          expect(posts.length).toBeGreaterThanOrEqual(minCount);
        }
      }
    },
  );
});

it('covers all four post types over two runs of three posts', () => {
  const posts = planWeeks('2027-02-01T07:00', { postCount: 3 }).slice(0, 2).flat();
  expect(new Set(posts.map(post => post.postType)).size).toBe(4);
});

it('writes for a promotional key date, but not for a solemn one', () => {
  const keyDates = [
    buildKeyDate('2027-02-10', 'Day of Mourning', ['holiday', 'solemn']),
    buildKeyDate('2027-02-14', 'Valentine’s Day', ['celebration', 'valentines']),
  ];
  const items = planAutopilot(buildRequest({ keyDates })).filter(
    item => item.reason.kind === 'keyDate',
  );
  expect(items).toMatchObject([
    { at: new Date('2027-02-14T09:00'), reason: { title: 'Valentine’s Day' } },
  ]);
});

it('writes one post for an occasion that lasts several days', () => {
  const keyDates = getBundledKeyDates('BR');
  const request = buildRequest({ keyDates, now: new Date('2027-02-05T07:00'), postCount: 3 });
  expect(planAutopilot(request).filter(item => item.reason.kind === 'keyDate')).toHaveLength(1);
});

it('uses only the trends that match the niche', () => {
  const trends = [
    { kind: 'search', label: 'earthquake', score: 100 },
    { kind: 'hashtag', label: '#sixnations', score: 90 },
    { kind: 'hashtag', label: '#bread', score: 40 },
  ];
  const items = planAutopilot(buildRequest({ trends })).filter(
    item => item.reason.kind === 'trend',
  );
  expect(items).toMatchObject([
    {
      reason: { trend: { label: '#bread' } },
      post: { hashtags: expect.arrayContaining(['bread']) },
    },
  ]);
});

it("writes in the user's voice", () => {
  const voiceSamples = [
    'fresh out of the oven. come by early.',
    'slow mornings are the best. see you soon.',
  ];
  const hooks = planAutopilot(buildRequest({ voiceSamples })).map(item => item.post.hook);
  expect(hooks.map(hook => hook[0])).toEqual(hooks.map(hook => hook[0].toLowerCase()));
});

it('replaces a post with a new angle in the same slot each time', () => {
  const request = buildRequest();
  let items = planAutopilot(request);
  const expectedTimes = items.map(item => item.post.scheduledAt);
  const rejectedAngleIds = [];
  for (let count = 0; count < 10; count++) {
    rejectedAngleIds.push(items[2].angleId);
    items = replaceAutopilotItem(items[2], items, { ...request, rejectedAngleIds });
  }
  expect(new Set([...rejectedAngleIds, ...items.map(item => item.angleId)]).size).toBe(17);
  expect(items.map(item => item.post.scheduledAt)).toEqual(expectedTimes);
});

it('moves only a time that passed while the preview was open', () => {
  const request = buildRequest({ postCount: 2 });
  const posts = planAutopilot(request).map(item => item.post);
  const refreshedPosts = refreshAutopilotTimes(posts, {
    ...request,
    now: new Date('2027-02-08T09:01'),
  });
  expect(refreshedPosts.map(post => post.scheduledAt)).toEqual([
    new Date('2027-02-08T12:00').toISOString(),
    posts[1].scheduledAt,
  ]);
});
