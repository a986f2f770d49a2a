import { createWritingRequest } from '../../../test/fixtures/writingRequests';
import { buildModelPrompt, parseModelPost } from './modelPost';

const REQUEST = createWritingRequest({ idea: '20% off rye on saturday #MillLane' });
const OUTPUT = {
  hook: 'Rye is 20% off on Saturday',
  caption: 'Come early.',
  cta: 'Save this for the weekend.',
  alternativeHooks: ['Saturday means 20% off rye', 'Rye is 50% off', 'Rye is cheaper'],
};

const parseOutput = overrides =>
  parseModelPost(JSON.stringify({ ...OUTPUT, ...overrides }), REQUEST);

describe('buildModelPrompt', () => {
  it('states the limits and the voice', () => {
    const { instructions } = buildModelPrompt({ ...REQUEST, voiceSamples: ['i love rye 🥐'] });
    for (const phrase of ['125', '2200', 'singular', 'lower case', '🥐'])
      expect(instructions).toContain(phrase);
  });

  it('keeps the idea out of the instructions', () => {
    const { instructions, input } = buildModelPrompt(REQUEST);
    expect(instructions).not.toContain('rye');
    expect(JSON.parse(input).idea).toBe('20% off rye on saturday');
  });
});

describe('parseModelPost', () => {
  it("adds the user's and the niche's hashtags", () => {
    expect(parseOutput({}).hashtags).toEqual(expect.arrayContaining(['MillLane', 'bakery']));
  });

  it('keeps only the alternative hooks with the same facts', () => {
    expect(parseOutput({}).alternativeHooks).toEqual(['Saturday means 20% off rye']);
  });

  it('adds a missing save or share prompt', () => {
    expect(parseOutput({ cta: '' }).cta).toMatch(/save|share/i);
  });

  it.each([{ caption: 'Only £3.' }, { hook: 'Rye is cheaper' }, { caption: ' ' }])(
    'rejects %j',
    overrides => {
      expect(() => parseOutput(overrides)).toThrow();
    },
  );
});
