import fc from 'fast-check';
import { NETWORK_RULES } from '../../data/networkRules';
import { LANGUAGES } from '../language';
import { getPostLimits } from '../networks/limits';
import { NETWORK_IDS } from '../networks/network';
import { buildClipboardText } from '../text/clipboard';
import { findUrls } from '../text/urls';
import { checkReach, countPostLength } from './checkReach';
import { findFix, fixAllIssues, fixIssue } from './fixReach';

const context = {
  tagList: [
    { tag: 'like4like', flag: 'banned' },
    { tag: 'followme', flag: 'restricted' },
    { tag: 'love', flag: 'generic' },
  ],
  suggestedHashtags: ['rye', 'love', 'realbread', 'crumbshot'],
  suggestedCtas: ['Save this for your next visit.'],
};

const cleanPost = {
  hook: 'Rye is back',
  caption: 'Baked at six.',
  cta: 'Save this for Friday.',
  hashtags: ['rye'],
  network: 'instagram',
  format: 'feed',
  language: 'en',
};

const listIssueCodes = post => checkReach(post, context).issues.map(issue => issue.code);
const fixPost = fields => fixAllIssues({ ...cleanPost, ...fields }, context);

describe('hashtag fixes', () => {
  test('keeps unflagged, user-added, relevant and trending tags, in that order', () => {
    const hashtags = ['first', 'second', 'third', 'trending', 'ryebaked', 'mine', 'love'];
    const rankingContext = {
      ...context,
      userHashtags: ['mine', 'love'],
      trends: [{ label: '#Trending', score: 80 }],
    };
    const trimHashtags = network =>
      fixIssue({ ...cleanPost, hashtags, network }, 'too_many_tags', rankingContext).hashtags;

    expect(trimHashtags('threads')).toEqual(['mine']);
    expect(trimHashtags('x')).toEqual(['ryebaked', 'mine']);
    expect(trimHashtags('snapchat')).toEqual(['trending', 'ryebaked', 'mine']);
    expect(trimHashtags('instagram')).toEqual(['first', 'second', 'trending', 'ryebaked', 'mine']);
  });

  test('replaces a flagged tag with the best unused, unflagged suggestion', () => {
    const post = { ...cleanPost, hashtags: ['rye', 'Like4Like'] };
    expect(fixIssue(post, 'risky_tag', context).hashtags).toEqual(['rye', 'realbread']);
  });

  test.each([
    ['Baked with #love every day.', 'Baked with love every day.'],
    ['Baked with #love', 'Baked with love'],
    ['Baked at six. #love #bread', 'Baked at six. #bread'],
    ['Baked at six.\r\n#bread#love#crust', 'Baked at six.\r\n#bread#crust'],
    ['So much #love#bread here', 'So much love #bread here'],
    ['https://example.com/#love 🥖 #love', 'https://example.com/#love 🥖'],
  ])('removes the flagged tag from the caption %j', (caption, expectedCaption) => {
    expect(fixPost({ caption }).caption).toBe(expectedCaption);
  });
});

describe('text fixes', () => {
  test.each([
    ['Rye is back at last! Come early, it sells out by ten', 'Rye is back at last!'],
    ['Ab dem Montag, dem 3. März gibt es wieder Roggenbrot', 'Ab dem Montag,'],
    [
      'The rye that you kept asking about all summer is back',
      'The rye that you kept asking about all',
    ],
  ])('moves the end of the hook %j to the caption', (hook, expectedHook) => {
    expect(fixPost({ hook, network: 'pinterest' })).toMatchObject({
      hook: expectedHook,
      caption: `${hook.slice(expectedHook.length + 1)}\nBaked at six.`,
    });
  });

  test('replaces angle brackets on YouTube', () => {
    const post = fixPost({ caption: 'We <3 rye -> try it in <30 min', network: 'youtube' });
    expect(post.caption).toBe('We ♥ rye → try it in ‹30 min');
  });

  test("adds a save prompt and keeps the user's CTA", () => {
    expect(fixPost({ cta: 'Save 20% at example.com/rye' }).cta).toBe(
      'Save 20% at example.com/rye\nSave this for your next visit.',
    );
  });

  test('uses the shortest prompt when the suggestion does not fit', () => {
    expect(fixPost({ caption: 'a'.repeat(245), cta: '', network: 'x' }).cta).toBe('Save this.');
  });

  test('changes nothing when no prompt fits', () => {
    const post = { ...cleanPost, caption: 'a'.repeat(260), cta: '', network: 'x' };
    expect(fixAllIssues(post, context)).toBe(post);
  });
});

describe('Fix all, for any post on any network', () => {
  const token = fc.oneof(
    fc.constantFrom(
      ...[
        'rye',
        'sourdough',
        'back,',
        'today.',
        'Save 20%',
        'share',
        '<3',
        '->',
        '<b>',
        '🧑‍🍳',
        '€5',
      ],
      ...['#love', '#LIKE4LIKE', '#followme', '#rye#bakery', '#año', '#खाना', '#love#love'],
      ...['https://example.com/menu?a=1&b=2#love', 'example.com/a-', '(example.org)'],
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const createText = maxLength =>
    fc
      .array(fc.tuple(token, fc.constantFrom(' ', ' ', ' ', '\n', '\r\n', '')), {
        maxLength,
        size: 'max',
      })
      .map(pairs => pairs.flat().join(''));
  const anyPost = fc.constantFrom(...NETWORK_IDS).chain(network =>
    fc.record({
      hook: createText(25),
      caption: createText(30),
      cta: createText(4),
      hashtags: fc.shuffledSubarray(['a', 'b', 'c', 'd', 'rye', 'Love', 'like4like', 'followme']),
      network: fc.constant(network),
      format: fc.constantFrom(...NETWORK_RULES[network].formats),
      language: fc.constantFrom(...LANGUAGES),
    }),
  );
  const assertForAnyPost = assertion =>
    fc.assert(
      fc.property(anyPost, post => assertion(post, fixAllIssues(post, context))),
      { numRuns: 300 },
    );
  const listUrls = post => {
    const text = buildClipboardText(post);
    return findUrls(text).map(({ start, end }) => text.slice(start, end));
  };

  test('is idempotent', () => {
    assertForAnyPost((_, fixedPost) => {
      expect(fixAllIssues(fixedPost, context)).toEqual(fixedPost);
    });
  });

  test('leaves no fixable issue', () => {
    assertForAnyPost((_, fixedPost) => {
      const { issues } = checkReach(fixedPost, context);
      expect(issues.filter(issue => findFix(fixedPost, issue, issues, context))).toEqual([]);
    });
  });

  test('reaches 100 when the post uses at most half of its length limit', () => {
    assertForAnyPost((post, fixedPost) => {
      const { captionMax } = getPostLimits(post.network, post.format);
      fc.pre(countPostLength(post, post.network) <= captionMax / 2);
      expect(listIssueCodes(fixedPost)).toEqual([]);
    });
  });

  test('creates no new issue', () => {
    assertForAnyPost((post, fixedPost) => {
      expect(listIssueCodes(post)).toEqual(expect.arrayContaining(listIssueCodes(fixedPost)));
    });
  });

  test('never alters a URL', () => {
    assertForAnyPost((post, fixedPost) => {
      expect(listUrls(fixedPost)).toEqual(expect.arrayContaining(listUrls(post)));
    });
  });
});
