import { composePost } from './composePost';

const REQUEST = {
  language: 'en',
  niche: 'bakery',
  postType: 'engage',
  network: 'instagram',
  format: 'feed',
  voiceSamples: [],
  seed: 0,
};

describe('a known subject', () => {
  it('supplies the first hook, and the caption keeps the whole idea', () => {
    const post = composePost({ ...REQUEST, idea: 'new rye loaf from friday, £5' });
    expect(post.hook).toBe('Nothing beats fresh bread');
    expect(post.caption).toMatch(/^New rye loaf from Friday/);
  });

  it.each([
    ['engage', 'Honey on toast, in tea or straight off the spoon?'],
    ['soft_sell', "One spoonful on warm toast and you'll understand."],
    ['story', 'Every jar tastes of the flowers the bees found.'],
    ['teach', 'Stand the jar in warm water'],
  ])('gives a bare topic in an unlisted trade its own %s caption', (postType, expectedText) => {
    expect(
      composePost({ ...REQUEST, niche: 'beekeeping', idea: 'honey', postType }).caption,
    ).toContain(expectedText);
  });

  it.each([
    [
      'outside its trade',
      { niche: 'hair salon', idea: 'new honey shade for spring' },
      /toast|bees/,
    ],
    [
      'inside another name',
      { idea: 'new coffee cake on the counter' },
      /coffee order|Coffee people/,
    ],
    ['in bad news', { idea: 'sorry, the oven broke and the sourdough is late' }, /rushed|crumb/],
  ])('is not used %s', (_situation, overrides, subjectText) => {
    const { hook, caption } = composePost({ ...REQUEST, ...overrides });
    expect(`${hook} ${caption}`).not.toMatch(subjectText);
  });

  it('is not repeated in the next post', () => {
    const request = { ...REQUEST, idea: 'new rye loaf from friday, £5' };
    const firstPost = composePost(request);
    const nextPost = composePost({ ...request, recentPatternIds: firstPost.patternIds });
    expect(nextPost.patternIds.filter(id => firstPost.patternIds.includes(id))).toEqual([]);
  });
});

describe('a fact hook', () => {
  it('keeps the qualifier of its fact', () => {
    expect(
      composePost({ ...REQUEST, idea: 'sale this weekend. everything is up to 30% off' }).hook,
    ).toMatch(/^(How does up to 30% off sound\?|Up to 30% off\? Yes, really\.)$/);
  });

  it('ignores a negated fact', () => {
    const idea = 'sale on mugs this weekend. no free shipping this time';
    expect(composePost({ ...REQUEST, idea }).hook).not.toMatch(/free shipping/);
  });
});
