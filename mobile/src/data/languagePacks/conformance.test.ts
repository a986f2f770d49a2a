import { LANGUAGES } from '../../domain/language';
import { hasSaveOrSharePrompt } from '../../domain/reach/savePrompt';
import { findTagListEntry } from '../../domain/reach/tagFlags';
import { parseHashtagInput } from '../../domain/text/hashtags';
import { extractEmoji } from '../../domain/text/length';
import { classifyAs, INTENTS } from '../../domain/writing/intent';
import { findNiche } from '../../domain/writing/niches';
import { resolveVariants } from '../../domain/writing/templates';
import { BUNDLED_TAG_LIST } from '../generated/tagList';
import { getLanguagePack } from '.';

const VARIANTS = ['singular', 'plural'].flatMap(person =>
  ['informal', 'formal'].map(address => ({ person, address })),
);

const expandVariants = templates => [
  ...new Set(
    templates.flatMap(template =>
      VARIANTS.map(variant => resolveVariants(template.replace(/^~/, ''), variant)),
    ),
  ),
];
const listSlots = template => (template.match(/\{\w*\}/g) ?? []).sort().join('');
const listCtas = ({ save, share }) => [...save, ...share];

// Each test lists the offending entries, so that a failure says what to correct.
describe.each(LANGUAGES)('language pack %s', language => {
  const { content, factHooks, lexicon, patterns, subjectGroups } = getLanguagePack(language);
  const categories = Object.entries(patterns.categories);
  const listCategoriesWhere = isInvalid =>
    categories.filter(([id, value]) => isInvalid(value, id)).map(([id]) => id);
  const categoryHooks = categories.flatMap(([, value]) => value.hooks);
  const closings = categories.flatMap(([, value]) => [
    ...value.remarks,
    ...Object.values(value.closings).flat(),
  ]);
  const topicHooks = Object.values(patterns.topicHooks).flat();
  const ctaGroups = [
    ...categories.map(([, value]) => value.ctas),
    patterns.shortCtas,
    patterns.professionalCtas,
  ];
  const templates = [...categoryHooks, ...closings, ...topicHooks, ...ctaGroups.flatMap(listCtas)];
  const niches = Object.entries(content.niches);
  const angles = [
    ...niches.flatMap(([, niche]) => niche.angles),
    ...content.generalAngles,
    ...Object.values(content.occasionAngles).flat(),
  ];

  const subjects = subjectGroups.flatMap(group => group.subjects);
  const subjectLines = [...subjects, ...patterns.tradeLines].flatMap(
    ({ hook = '', question, pitch, scene, tip }) => [hook, question, pitch, scene, tip],
  );
  const factTemplates = factHooks.flatMap(({ hooks }) => hooks);

  it('has well-formed variants', () => {
    const angleTexts = angles.flatMap(({ hook, lines }) => [hook, ...lines]);
    const rewrites = lexicon.spelling.fragmentRewrites.map(([, replacement]) => replacement);
    expect(
      expandVariants([
        ...templates,
        ...angleTexts,
        ...rewrites,
        ...subjectLines,
        ...factTemplates,
      ]).filter(text => /[<>[\]|]/.test(text)),
    ).toEqual([]);
  });

  it('has no number or emoji in a pattern', () => {
    expect(templates.filter(text => /\d/.test(text) || extractEmoji(text).length > 0)).toEqual([]);
  });

  it('uses only the slots that each kind of pattern receives', () => {
    const listInvalid = (texts, allowedSlots) =>
      texts.filter(text => !allowedSlots.includes(listSlots(text)));
    expect([
      ...listInvalid([...categoryHooks, ...closings], ['']),
      ...listInvalid(topicHooks, ['{topic}']),
      ...listInvalid(ctaGroups.flatMap(listCtas), ['', '{audience}']),
      ...listInvalid(factTemplates, ['{fact}']),
      ...listInvalid(subjectLines, ['']),
      ...listInvalid(patterns.tipLines, ['{tip}']),
      ...listInvalid(patterns.linkLines, ['{link}']),
      ...listInvalid(patterns.locationLines, ['{location}']),
      ...listInvalid(patterns.nicheHashtags, ['{niche}']),
    ]).toEqual([]);
  });

  it('has 12 hooks without ~ for each intent, not counting those for any idea', () => {
    const countHooks = intent => {
      const ids = classifyAs(intent).categories.filter(id => id !== 'any');
      const hooks = ids.flatMap(id => patterns.categories[id].hooks);
      return new Set(hooks.filter(hook => !hook.startsWith('~'))).size;
    };
    expect(INTENTS.filter(intent => intent !== 'topic' && countHooks(intent) < 12)).toEqual([]);
  });

  it('has 12 hooks without ~ for any idea', () => {
    const hooks = patterns.categories.any.hooks.filter(hook => !hook.startsWith('~'));
    expect(hooks.length).toBeGreaterThanOrEqual(12);
  });

  it('has 12 topic hooks without ~ of each kind', () => {
    const countHooks = kind => {
      const hooks = [...patterns.topicHooks[kind], ...patterns.topicHooks.any];
      return new Set(hooks.filter(hook => !hook.startsWith('~'))).size;
    };
    expect(['soft_sell', 'story', 'teach'].filter(kind => countHooks(kind) < 12)).toEqual([]);
  });

  it('has hooks of at most 45 characters, with no colon or final period', () => {
    const isInvalid = text => text.length > 45 || /:|\.$/.test(text);
    expect(expandVariants(categoryHooks).filter(isInvalid)).toEqual([]);
  });

  it('has a remark and a share CTA without ~ or a slot in each category', () => {
    const isOptional = text => /^~|\{/.test(text);
    expect(
      listCategoriesWhere(
        ({ remarks, ctas }) => remarks.every(isOptional) || ctas.share.every(isOptional),
      ),
    ).toEqual([]);
  });

  it('has no exclamation mark in a serious pattern', () => {
    const seriousIds = INTENTS.map(classifyAs).flatMap(({ categories, tone }) =>
      tone === 'serious' ? categories : [],
    );
    expect(
      listCategoriesWhere(
        (value, id) => seriousIds.includes(id) && JSON.stringify(value).includes('!'),
      ),
    ).toEqual([]);
  });

  it('asks for no save after a death, a hardship or an appeal', () => {
    const { appeal, hardship, mourning } = patterns.categories;
    expect([appeal, hardship, mourning].flatMap(({ ctas }) => ctas.save)).toEqual([]);
  });

  it('has only CTAs that pass the reach check', () => {
    expect(
      expandVariants(ctaGroups.flatMap(listCtas)).filter(
        text => !hasSaveOrSharePrompt(text, [language]),
      ),
    ).toEqual([]);
  });

  it('has only audiences that leave a CTA passing the reach check', () => {
    const audiences = [
      ...Object.values(patterns.nicheAudiences),
      ...patterns.tradeProfiles.flatMap(({ audience }) => audience ?? []),
    ];
    const frames = expandVariants(ctaGroups.flatMap(listCtas)).filter(listSlots);
    expect(
      frames
        .flatMap(frame => audiences.map(audience => frame.replace('{audience}', audience)))
        .filter(text => !hasSaveOrSharePrompt(text, [language])),
    ).toEqual([]);
  });

  it('has short CTAs of at most 24 characters', () => {
    expect(expandVariants(listCtas(patterns.shortCtas)).filter(text => text.length > 24)).toEqual(
      [],
    );
  });

  it('has only valid, unflagged hashtags', () => {
    const tags = [
      ...patterns.fallbackHashtags,
      ...patterns.tradeProfiles.flatMap(trade => trade.hashtags),
      ...categories.flatMap(([, value]) => [...value.hashtags, ...value.fallbackHashtags]),
      ...niches.flatMap(([, niche]) => Object.values(niche.hashtags).flat()),
    ];
    expect(
      tags.filter(
        tag => parseHashtagInput(tag)[0] !== tag || findTagListEntry(tag, BUNDLED_TAG_LIST),
      ),
    ).toEqual([]);
  });

  it('has 5 fallback hashtags', () => {
    expect(patterns.fallbackHashtags.length).toBeGreaterThanOrEqual(5);
  });

  it('anchors the cues that describe the start of a clause', () => {
    const { continuations, subordinators } = lexicon.grammar;
    const { greetings, signOffs } = lexicon.voiceMarkers;
    const cues = [continuations, subordinators, greetings, signOffs].flat();
    expect(cues.filter(cue => !cue.startsWith('^'))).toEqual([]);
  });

  it('sets the g flag on repairs and on no other expression', () => {
    const { spelling, calendar, signals, voiceMarkers } = lexicon;
    const repairs = [
      ...spelling.phraseRepairs.map(([pattern]) => pattern),
      ...spelling.namePatterns,
    ];
    const matchers = [
      ...spelling.fragmentRewrites.map(([pattern]) => pattern),
      ...factHooks.map(({ pattern }) => pattern),
      spelling.preamble,
      calendar.timePattern,
      signals.titleCount,
      voiceMarkers.formal,
    ];
    expect([
      ...repairs.filter(pattern => !pattern.global),
      ...matchers.filter(pattern => pattern?.global),
    ]).toEqual([]);
  });

  it('finds each niche by its name', () => {
    expect(
      niches.filter(([id, { name }]) => findNiche(name, language)?.id !== id).map(([id]) => id),
    ).toEqual([]);
  });

  it('has 15 hashtags and 10 angles per niche', () => {
    const isIncomplete = niche =>
      new Set(Object.values(niche.hashtags).flat()).size < 15 || niche.angles.length < 10;
    expect(niches.filter(([, niche]) => isIncomplete(niche)).map(([id]) => id)).toEqual([]);
  });

  it('has an audience for every niche', () => {
    expect(niches.map(([id]) => id).filter(id => !patterns.nicheAudiences[id])).toEqual([]);
  });

  it('has 100 subjects', () => {
    expect(subjects.length).toBeGreaterThanOrEqual(100);
  });

  it('has subjects for every niche', () => {
    const nicheIds = subjectGroups.flatMap(group => group.nicheIds);
    expect(niches.map(([id]) => id).filter(id => !nicheIds.includes(id))).toEqual([]);
  });

  it('has subject hooks of at most 40 characters', () => {
    expect(
      expandVariants(subjects.map(({ hook }) => hook)).filter(text => text.length > 40),
    ).toEqual([]);
  });

  it('has a question on the question line of each subject', () => {
    expect(subjects.map(({ question }) => question).filter(text => !text.endsWith('?'))).toEqual(
      [],
    );
  });

  it('has 32 general angles', () => {
    expect(content.generalAngles.length).toBeGreaterThanOrEqual(32);
  });
});
