import { checkReach, collectHashtags } from './checkReach';

const tagList = [
  { tag: 'like4like', flag: 'banned' },
  { tag: 'año', flag: 'restricted' },
  { tag: 'spaß', flag: 'generic' },
];

const cleanPost = {
  hook: 'Rye is back',
  caption: '',
  cta: 'Save this.',
  hashtags: [],
  network: 'instagram',
  format: 'feed',
  language: 'en',
};

const checkPost = (fields, uiLanguage) =>
  checkReach({ ...cleanPost, ...fields }, { tagList, uiLanguage });

test('a post without issues scores 100', () => {
  expect(checkPost({})).toEqual({ score: 100, issues: [] });
});

test('banned and restricted tags form one issue that costs 20 points', () => {
  expect(checkPost({ caption: 'Hi #LIKE4LIKE', hashtags: ['an\u0303o', 'ano'] })).toEqual({
    score: 80,
    issues: [{ code: 'risky_tag', tags: ['LIKE4LIKE', 'an\u0303o'] }],
  });
});

test('flags are compared after case folding', () => {
  expect(checkPost({ hashtags: ['SPASS'] }).issues).toEqual([
    { code: 'generic_tag', tags: ['SPASS'] },
  ]);
});

test('tags in the hook, caption and CTA count toward the limit, each once', () => {
  const post = {
    hook: '#a',
    caption: '#b #A',
    cta: 'Save this. #c',
    hashtags: ['c'],
    network: 'x',
  };
  expect(checkPost(post).issues).toEqual([
    { code: 'too_many_tags', tags: ['a', 'b', 'c'], limit: 2 },
  ]);
});

test('tags without spaces count as two, except on X', () => {
  const post = { ...cleanPost, caption: '#rye#bakery' };
  expect(collectHashtags(post, 'instagram')).toEqual(['rye', 'bakery']);
  expect(collectHashtags(post, 'x')).toEqual([]);
});

test('the hook is counted in graphemes', () => {
  expect(checkPost({ hook: '🧑‍🍳'.repeat(125) }).issues).toEqual([]);
  expect(checkPost({ hook: '🧑‍🍳'.repeat(126) }).issues).toEqual([
    { code: 'hook_too_long', length: 126, limit: 125 },
  ]);
});

test('the length limit depends on the format', () => {
  const post = { caption: 'a'.repeat(56), network: 'snapchat' };
  expect(checkPost({ ...post, format: 'reel' }).issues).toEqual([]);
  expect(checkPost({ ...post, format: 'story' }).issues).toEqual([
    { code: 'text_too_long', length: 81, limit: 80 },
  ]);
});

test('angle brackets are an issue on YouTube only', () => {
  const caption = 'We <3 rye -> try it';
  expect(checkPost({ caption, network: 'youtube' }).issues).toEqual([
    { code: 'forbidden_character' },
  ]);
  expect(checkPost({ caption, network: 'instagram' }).issues).toEqual([]);
});

test('the save prompt may be in the UI language', () => {
  expect(checkPost({ cta: 'Gleich speichern!' }, 'de').score).toBe(100);
  expect(checkPost({ cta: 'Gleich speichern!' }, 'fr').score).toBe(80);
});

test('the score has a floor of 0', () => {
  const post = { hook: '<'.repeat(5001), cta: '', hashtags: ['año', 'spaß'], network: 'youtube' };
  expect(checkPost(post).issues).toHaveLength(6);
  expect(checkPost(post).score).toBe(0);
});
