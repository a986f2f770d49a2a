import { findNiche, isNicheMatch } from './niches';

describe('findNiche', () => {
  it.each([
    [' CAFÉ ', 'cafe'],
    ['vegan bakery in Leeds', 'bakery'],
    ['makeup artist', 'beauty'],
    ['craft beer', undefined],
    ['beekeeping', undefined],
  ])('maps %j to %s', (text, expectedId) => {
    expect(findNiche(text, 'en')?.id).toBe(expectedId);
  });
});

describe('isNicheMatch', () => {
  it.each(['#sourdough', 'easy sourdough recipe', '#CinnamonRolls'])(
    'accepts %j for a bakery',
    label => {
      expect(isNicheMatch(label, 'bakery', 'en')).toBe(true);
    },
  );

  it.each(['bakery fire', 'Tom Baker', 'bread recall', 'recipe', ''])(
    'rejects %j for a bakery',
    label => {
      expect(isNicheMatch(label, 'bakery', 'en')).toBe(false);
    },
  );

  it("matches an unlisted niche's own name", () => {
    expect(isNicheMatch('#beekeepingtips', 'Beekeeping', 'en')).toBe(true);
  });
});
