import { LANGUAGES } from '../../domain/language';
import { POST_TYPES } from '../../domain/posts/post';
import { hasSaveOrSharePrompt } from '../../domain/reach/savePrompt';
import { findTagListEntry } from '../../domain/reach/tagFlags';
import { parseHashtagInput } from '../../domain/text/hashtags';
import { extractEmoji } from '../../domain/text/length';
import { INTENT_TONES } from '../../domain/writing/intent';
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
  const { content, lexicon, patterns, subjectGroups } = getLanguagePack(language);
  const intents = Object.entries(patterns.intents);
  const listIntentsWhere = isInvalid =>
    intents.filter(([intent, value]) => isInvalid(value, intent)).map(([intent]) => intent);
  const leadHooks = intents.flatMap(([, value]) => value.leadHooks);
  const topicTemplates = intents.flatMap(([, value]) => [
    ...value.standaloneHooks,
    ...Object.values(value.closings).flat(),
  ]);
  const ctaGroups = [
    ...intents.map(([, value]) => value.ctas),
    patterns.shortCtas,
    patterns.professionalCtas,
  ];
  const templates = [...leadHooks, ...topicTemplates, ...ctaGroups.flatMap(listCtas)];
  const niches = Object.entries(content.niches);
  const angles = [
    ...niches.flatMap(([, niche]) => niche.angles),
    ...content.generalAngles,
    ...Object.values(content.occasionAngles).flat(),
  ];

  const subjects = subjectGroups.flatMap(group => group.subjects);
  const subjectLines = subjects.flatMap(({ hook, question, pitch, scene, tip }) => [
    hook,
    question,
    pitch,
    scene,
    tip,
  ]);
  const factHooks = patterns.factHooks.flatMap(({ hooks }) => hooks);

  it('has well-formed variants', () => {
    const angleTexts = angles.flatMap(({ hook, lines }) => [hook, ...lines]);
    const rewrites = lexicon.spelling.fragmentRewrites.map(([, replacement]) => replacement);
    expect(
      expandVariants([
        ...templates,
        ...angleTexts,
        ...rewrites,
        ...subjectLines,
        ...factHooks,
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
      ...listInvalid(leadHooks, ['{lead}', '{what}{when}']),
      ...listInvalid(topicTemplates, ['', '{topic}']),
      ...listInvalid(ctaGroups.flatMap(listCtas), ['']),
      ...listInvalid(factHooks, ['{fact}']),
      ...listInvalid(subjectLines, ['']),
      ...listInvalid(patterns.tipLines, ['{tip}']),
      ...listInvalid(patterns.linkLines, ['{link}']),
      ...listInvalid(patterns.locationLines, ['{location}']),
      ...listInvalid(patterns.nicheHashtags, ['{niche}']),
    ]).toEqual([]);
  });

  it('has 14 hooks with {lead} per intent, and 14 with {topic} for a bare topic', () => {
    const countHooks = (hooks, slot) => new Set(hooks.filter(hook => hook.includes(slot))).size;
    expect(
      listIntentsWhere(
        (value, intent) =>
          (intent === 'topic'
            ? countHooks(value.standaloneHooks, '{topic}')
            : countHooks(value.leadHooks, '{lead}')) < 14,
      ),
    ).toEqual([]);
  });

  it('has 4 standalone hooks per intent with no slot, no ~ and at most 40 characters', () => {
    const isAlwaysUsable = hook =>
      !/[{~]/.test(hook) && expandVariants([hook]).every(text => text.length <= 40);
    expect(
      listIntentsWhere(
        (value, intent) =>
          intent !== 'topic' && value.standaloneHooks.filter(isAlwaysUsable).length < 4,
      ),
    ).toEqual([]);
  });

  it('has 2 closings per intent and post type with no slot and no ~', () => {
    expect(
      listIntentsWhere(({ closings }) =>
        POST_TYPES.some(
          postType => closings[postType].filter(text => !/[{~]/.test(text)).length < 2,
        ),
      ),
    ).toEqual([]);
  });

  it('has no exclamation mark in a serious pattern', () => {
    expect(
      listIntentsWhere(
        (value, intent) =>
          INTENT_TONES[intent] === 'serious' && JSON.stringify(value).includes('!'),
      ),
    ).toEqual([]);
  });

  it('has a save CTA without ~ in every group', () => {
    expect(ctaGroups.filter(({ save }) => save.every(text => text.startsWith('~')))).toEqual([]);
  });

  it('has only CTAs that pass the reach check', () => {
    expect(
      expandVariants(ctaGroups.flatMap(listCtas)).filter(
        text => !hasSaveOrSharePrompt(text, [language]),
      ),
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
      ...patterns.tradeHashtags.flatMap(trade => trade.hashtags),
      ...intents.flatMap(([, value]) => value.hashtags),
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
    const { subjectOpeners, sentenceOpeners, runOnOpeners, continuations, subordinators } =
      lexicon.grammar;
    const { greetings, signOffs } = lexicon.voiceMarkers;
    const cues = [
      subjectOpeners,
      sentenceOpeners,
      runOnOpeners,
      continuations,
      subordinators,
      greetings,
      signOffs,
    ].flat();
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
      ...signals.topicPatterns,
      ...patterns.factHooks.map(({ pattern }) => pattern),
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
