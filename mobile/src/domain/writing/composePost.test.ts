import fc from 'fast-check';
import { createWritingRequest } from '../../../test/fixtures/writingRequests';
import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import { getLanguagePack } from '../../data/languagePacks';
import { LANGUAGES } from '../language';
import { resolveFormat } from '../networks/limits';
import { NETWORK_IDS, POST_FORMATS } from '../networks/network';
import { MAX_IDEA_LENGTH, POST_TYPES } from '../posts/post';
import { checkReach } from '../reach/checkReach';
import { buildClipboardText } from '../text/clipboard';
import { sliceGraphemes } from '../text/graphemes';
import { extractEmoji } from '../text/length';
import { adaptPost } from './adaptPost';
import { composePost } from './composePost';
import { findTradeProfile } from './subjects';

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);
const CHEERFUL_SAMPLES = [
  'Hey friends! Fresh batch out now 🥐 Come and get yours! ✨\n\nxo, Mia',
  'Hey friends! We love Saturdays! 🥐\n\nxo, Mia',
];

const compose = overrides => composePost(createWritingRequest(overrides));
const composeText = overrides => buildClipboardText(compose(overrides));

const tokenArbitrary = fc.oneof(
  fc.constantFrom(
    ...'new rye closed sorry we and no tips 20% off €5 1. 2. - • , . ! ? : #love #rye ##a #b#c <b> {x} $1 @sam example.com/a?b=c 🧑‍🍳 SALE Saturday 7.30am Straße'.split(
      ' ',
    ),
    '\n',
    '\r\n- ',
  ),
  fc.lorem({ maxCount: 8 }),
  fc.string({ unit: 'grapheme', maxLength: 6 }),
);
const textArbitrary = fc
  .array(tokenArbitrary, { minLength: 1, maxLength: 60, size: 'max' })
  .map(tokens => sliceGraphemes(tokens.join(' '), MAX_IDEA_LENGTH))
  .filter(text => text.trim() !== '');
const requestArbitrary = fc
  .record({
    idea: textArbitrary,
    language: fc.constantFrom(...LANGUAGES),
    niche: fc.constantFrom('bakery', 'yoga', 'beekeeping', 'love', '??'),
    postType: fc.constantFrom(...POST_TYPES),
    network: fc.constantFrom(...NETWORK_IDS),
    format: fc.constantFrom(...POST_FORMATS),
    voiceSamples: fc.oneof(
      fc.constantFrom([], CHEERFUL_SAMPLES, ['BIG NEWS TODAY!']),
      fc.array(textArbitrary, { maxLength: 3 }),
    ),
    seed: fc.integer(),
  })
  .map(request => ({ ...request, format: resolveFormat(request.network, request.format) }));

const listIssues = (post, request) =>
  checkReach({ ...request, ...post }, { tagList: BUNDLED_TAG_LIST }).issues;

describe('every post', () => {
  it('scores 100 with each of its hooks', () => {
    fc.assert(
      fc.property(requestArbitrary, request => {
        const post = composePost(request);
        for (const hook of [post.hook, ...post.alternativeHooks]) {
          expect(hook).not.toBe('');
          expect(listIssues({ ...post, hook }, request)).toEqual([]);
        }
      }),
      { numRuns: 500 },
    );
  });

  it('scores 100 after it is adapted to another network', () => {
    fc.assert(
      fc.property(requestArbitrary, fc.constantFrom(...NETWORK_IDS), (request, network) => {
        const target = { ...request, network, format: resolveFormat(network, request.format) };
        expect(listIssues(adaptPost(composePost(request), target), target)).toEqual([]);
      }),
    );
  });

  it('has exactly 5 hashtags in the Instagram feed', () => {
    fc.assert(
      fc.property(requestArbitrary, request => {
        expect(
          composePost({ ...request, network: 'instagram', format: 'feed' }).hashtags,
        ).toHaveLength(5);
      }),
    );
  });

  it.each(LANGUAGES)('keeps template and markup characters literal in %s', language => {
    const literals = ['{x}', '{lead}', '$1', '$&', '<b>', '<a|b>', '[a|b]'];
    for (const seed of SEEDS) {
      const text = composeText({ idea: `rye ${literals.join(' ')} loaf`, language, seed });
      for (const literal of literals) expect(text).toContain(literal);
    }
  });
});

describe('hooks', () => {
  it.each([
    '20% off all sourdough this saturday',
    'closed monday, sorry',
    'sourdough',
    'tea or coffee',
    'our dog passed away',
    'the light in here at closing time is something else',
  ])('differ in at least 12 of 20 generations of "%s"', idea => {
    expect(new Set(SEEDS.map(seed => compose({ idea, seed }).hook)).size).toBeGreaterThanOrEqual(
      12,
    );
  });

  it("start with the user's own first sentence", () => {
    expect(compose({ idea: 'we turn 5 today. cake at noon', seed: 0 }).hook).toBe(
      'We turn 5 today',
    );
  });

  it("put an opener before the user's first sentence on a regeneration", () => {
    const { hook, caption } = compose({ idea: 'we turn 5 today. cake at noon', seed: 2 });
    expect([hook, caption]).toEqual([
      expect.stringMatching(/.[:?] we turn 5 today/i),
      expect.stringMatching(/^Cake at noon/),
    ]);
  });

  it('keep the capital of a name that is also a word', () => {
    const { hook } = compose({ idea: 'Rose is our new baker. Come and say hi', seed: 2 });
    expect(hook).toContain('Rose is');
  });

  it('avoid the patterns of recent posts', () => {
    const firstPost = compose({});
    expect(compose({ recentPatternIds: firstPost.patternIds }).hook).not.toBe(firstPost.hook);
  });

  it('come with three alternatives that keep the same facts', () => {
    const { alternativeHooks, caption } = compose({});
    expect(alternativeHooks.map(hook => `${hook} ${caption}`)).toEqual(
      Array(3).fill(expect.stringContaining('20% off all sourdough')),
    );
  });

  it('are not repeated in the caption', () => {
    for (let seed = 0; seed < 6; seed += 1) {
      const { hook, caption } = compose({ seed });
      expect(`${hook} ${caption}`.match(/20% off all sourdough/g)).toHaveLength(1);
    }
  });

  it('promise no count that the idea does not deliver', () => {
    expect(composeText({ idea: '5 tips for better sleep' })).not.toContain('5');
  });
});

describe('a title without content', () => {
  it('keeps its count on a video, which delivers it', () => {
    expect(compose({ idea: '5 tips for better sleep', format: 'reel', seed: 0 }).hook).toBe(
      '5 tips for better sleep',
    );
  });

  it('has 12 different hooks under a tight title limit', () => {
    const request = { idea: '3 mistakes when watering a monstera', network: 'pinterest' };
    expect(
      new Set(SEEDS.map(seed => compose({ ...request, seed }).hook)).size,
    ).toBeGreaterThanOrEqual(12);
  });
});

describe('facts', () => {
  it('are all kept', () => {
    const text = composeText({
      idea: 'bread workshop 14 march 7.30am, £45.50 pp, not for kids, ask @sam_bakes, book at rye.example.com/Book',
    });
    for (const fact of [
      '14 March',
      '7.30am',
      '£45.50',
      'ot for kids',
      '@sam_bakes',
      'rye.example.com/Book',
    ]) {
      expect(text).toContain(fact);
    }
  });

  it('outlast other sentences at a limit, and the omission is reported', () => {
    const remark =
      'Everybody in our wonderfully patient neighbourhood has apparently been dreaming about this particular loaf since spring.';
    const post = compose({
      idea: `Rye is back. ${remark} Loaves are £4 from Friday.`,
      network: 'snapchat',
      format: 'reel',
    });
    expect(post.caption).toBe('Loaves are £4 from Friday.');
    expect(post.omittedFacts).toEqual([remark]);
  });
});

describe('tone and voice', () => {
  it('never celebrates a closure, even in a cheerful voice', () => {
    for (const seed of SEEDS) {
      const text = composeText({
        idea: 'closed monday for a new oven',
        voiceSamples: CHEERFUL_SAMPLES,
        seed,
      });
      expect(text).not.toMatch(/!|good news|excited|xo/i);
      expect(extractEmoji(text)).toEqual([]);
    }
  });

  it("uses the samples' greeting, emoji and sign-off", () => {
    const post = compose({ voiceSamples: CHEERFUL_SAMPLES });
    expect(post.hook).toMatch(/^Hey friends! .*(🥐|✨)$/u);
    expect(post.cta).toMatch(/\nxo, Mia$/);
  });

  it('keeps a discount code in a lower-case voice', () => {
    const text = composeText({
      idea: 'Sale on Friday. Use code RYE20',
      voiceSamples: ['slow morning. good light'],
    });
    expect(text.match(/\S*[A-Z]\S*/g)).toEqual(['RYE20.']);
  });

  it("follows the idea's person rather than the samples'", () => {
    const text = composeText({
      idea: 'i have a new loaf for sale',
      postType: 'soft_sell',
      voiceSamples: CHEERFUL_SAMPLES,
    });
    expect(text).not.toMatch(/\b(we|us|our)\b/i);
  });

  it('writes a different caption for each post type', () => {
    expect(new Set(POST_TYPES.map(postType => compose({ postType }).caption)).size).toBe(4);
  });
});

describe('the CTA', () => {
  it.each(['20% off all rye', 'we turn 5 today', 'oven broke so closed monday'])(
    'asks for no share on Facebook after %j',
    idea => {
      expect(compose({ idea, network: 'facebook' }).cta).toMatch(/^Save/);
    },
  );

  it("names the audience of the user's trade", () => {
    const { audience } = findTradeProfile('beekeeping', getLanguagePack('en'));
    const request = { idea: 'new spring honey for sale, £7 a jar', niche: 'beekeeping' };
    expect(compose(request).cta).toContain(audience);
  });

  it.each(['instagram', 'facebook'])('asks for no save after a death on %s', network => {
    const ctas = SEEDS.map(seed => compose({ idea: 'our dog passed away', network, seed }).cta);
    expect(ctas.filter(cta => /save/i.test(cta))).toEqual([]);
  });
});

describe('hashtags', () => {
  it('start with the subject and the niche', () => {
    expect(compose({}).hashtags.slice(0, 2)).toEqual(['sourdough', 'bakery']);
  });

  it("keep the user's own and report a flagged one", () => {
    const post = compose({ idea: 'rye is back #MillLane #love' });
    expect(post.hashtags[0]).toBe('MillLane');
    expect(post.omittedHashtags).toEqual(['love']);
  });

  it("do not take a hobbyist's story for a business", () => {
    const idea = 'my hawk flew free for the first time today and came straight back';
    const { hashtags } = compose({ idea, niche: 'falconry', postType: 'story' });
    expect(hashtags.filter(tag => /business|support/.test(tag))).toEqual([]);
  });

  it('include a trend only if it matches the post', () => {
    const trends = ['#election', '#cupcakes', '#sourdoughrecipe'].map(label => ({
      kind: 'hashtag',
      label,
      score: 90,
    }));
    const { hashtags } = compose({ trends });
    expect(trends.filter(({ label }) => hashtags.includes(label.slice(1)))).toEqual([trends[2]]);
  });
});

describe('input', () => {
  it('may be a photo topic alone', () => {
    const post = compose({ idea: '', photoTopics: ['croissants'], postType: 'teach' });
    expect(post.hook).toMatch(/croissant/i);
    expect(post.caption.length).toBeGreaterThan(80);
  });

  it('may be a topic with an article, which no hook repeats', () => {
    const hooks = SEEDS.map(seed => compose({ idea: 'le crochet', language: 'fr', seed }).hook);
    expect(hooks.filter(hook => /\ble crochet/i.test(hook))).toEqual([]);
  });

  it('may be a name with an article, which stays', () => {
    expect(compose({ idea: 'La Rochelle', language: 'fr' }).hook).toContain('La Rochelle');
  });

  it('may include business details', () => {
    const businessDetails = {
      link: 'rye.example.com',
      location: '4 Mill Lane',
      signOff: 'Team Rye',
      hashtags: ['teamrye'],
    };
    const text = composeText({ businessDetails, postType: 'soft_sell' });
    for (const detail of Object.values(businessDetails).flat()) expect(text).toContain(detail);
  });

  it.each([' \n', 'a'.repeat(MAX_IDEA_LENGTH + 1)])(
    'is refused when empty or too long (%#)',
    idea => {
      expect(() => compose({ idea })).toThrow(RangeError);
    },
  );

  it('gives the same post in capitals and with extra spaces', () => {
    expect(compose({ idea: ' 20% OFF ALL  SOURDOUGH THIS SATURDAY, FROM 7.30AM\r\n' })).toEqual(
      compose({}),
    );
  });
});
