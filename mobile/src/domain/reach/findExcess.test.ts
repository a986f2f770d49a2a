import { findExcess } from './findExcess';

const snapchatStory = {
  hook: 'Rye',
  caption: '',
  cta: 'Save this.',
  hashtags: [],
  network: 'snapchat',
  format: 'story',
  language: 'en',
};

test('a post within its limit has no excess', () => {
  expect(findExcess(snapchatStory)).toEqual({});
});

test('the excess is the end of the caption', () => {
  expect(findExcess({ ...snapchatStory, caption: `${'a'.repeat(60)} too much` })).toEqual({
    caption: 60,
  });
});

test('the excess extends to the hook when the caption does not cover it', () => {
  const post = { ...snapchatStory, hook: `${'a'.repeat(66)} too much`, caption: 'Baked at six.' };
  expect(findExcess(post)).toEqual({ caption: 0, hook: 66 });
});
