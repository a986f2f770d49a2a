import { isHookWithinLimits } from '../networks/limits';
import { cacheByKey } from '../cacheByKey';
import { selectHookIntent } from './classifyIntent';
import { repairWord } from './cleanText';
import { hasCue } from './cues';
import { splitClosingDate } from './facts';
import { ALTERNATIVE_HOOK_COUNT } from './fitPost';
import { selectHookKind } from './hookCycle';
import type { Intent } from './intent';
import type { LanguagePack } from './languagePack';
import type { Statement } from './parseIdea';
import type { IntentPatterns, Template } from './patterns';
import { capitalizeText, toSentence } from './prose';
import { createPatternId } from './rotation';
import type { Style } from './style';
import type { Phrase, RenderedTemplate } from './templates';
import { renderTemplates, resolveVariants } from './templates';
import { listStems, splitFoldedWords } from './words';

const getCommonWords = cacheByKey(
  ({ lexicon: { calendar, grammar, signals }, content }: LanguagePack) => {
    const topics = Object.values(content.niches).flatMap(niche => niche.topics);
    const phrases = [
      calendar.dateWords,
      grammar.stopWords,
      grammar.sentenceOpeners,
      topics,
      ...Object.values(signals.intents),
    ];
    return new Set(splitFoldedWords(phrases.flat().join(' ')));
  },
);

/** Prepares `text` to follow a colon. An unknown first word may be a name and keeps its capital. */
export function toInlineCase(text: string, { pack }: Style): string {
  const { spelling } = pack.lexicon;
  if (spelling.capitalizesAfterColon) return capitalizeText(text);
  return text.replace(
    /^([¿¡]?)([A-ZÀ-Þ][a-zà-ÿ]*)(?=['’](?!s [A-Z])| [^A-ZÀ-Þ]|$)/,
    (match, opening: string, word: string) =>
      getCommonWords(pack).has(splitFoldedWords(word).join(''))
        ? opening + repairWord(word.toLowerCase(), spelling)
        : match,
  );
}

/** `toInlineCase` for a pack's own text, which never starts with an unknown name. */
export function toInlinePackCase(text: string, { pack }: Style): string {
  const { spelling } = pack.lexicon;
  return spelling.capitalizesAfterColon
    ? text
    : text.replace(/(?<=^[¿¡]?)[A-ZÀ-Þ][a-zà-ÿ]*(?![A-Z])/, word =>
        repairWord(word.toLowerCase(), spelling),
      );
}

/** Returns hooks that all state `lead`, best first. `teaserCount` teasers share their cycle. */
export function writeLeadHooks(
  lead: Statement,
  intent: Intent,
  style: Style,
  teaserCount = 0,
): Phrase[] {
  const { lexicon, patterns } = style.pack;
  const statement = lead.text.replace(/\s?:$/, '') || lead.text;
  const inlineLead = toInlineCase(statement, style);
  const dateSplit = lead.isNegated ? null : splitClosingDate(inlineLead, lexicon);
  const slots = { lead: inlineLead.replace(/\s?: /, ' – '), ...dateSplit };
  const leadStems = listStems(statement, lexicon.grammar);
  const isGreeting = hasCue(lead.searchText, lexicon.voiceMarkers.greetings);

  const isAccepted = ({ frame, text }: RenderedTemplate) =>
    isHookWithinLimits(text, style.limits) &&
    (!statement.endsWith('…') || frame.endsWith('{lead}')) &&
    (!isGreeting || frame.startsWith('{lead}')) &&
    !listStems(frame.replace(/\{\w+\}/g, ''), lexicon.grammar).some(stem =>
      leadStems.includes(stem),
    );

  const { leadHooks } = patterns.intents[selectHookIntent(lead, intent, lexicon)];
  const { kind, frameSeed: seed } = selectHookKind(teaserCount, style);
  const hooks: Phrase[] = renderTemplates(leadHooks, slots, { ...style, seed }, isAccepted).slice(
    0,
    1 + ALTERNATIVE_HOOK_COUNT,
  );
  // Alone, an open topic's title would promise content that the caption lacks.
  if (intent === 'openTopic') return hooks;

  const sentence = toSentence(statement);
  const needsPeriod = /[.!?] /.test(statement) && isHookWithinLimits(sentence, style.limits);
  const plainHook = {
    id: createPatternId(statement),
    text: needsPeriod ? sentence : capitalizeText(statement),
  };
  // A statement that had to be cut has no room to spare for a frame.
  const isPlainFirst =
    statement.endsWith('…') ||
    (kind === 'plain' && !style.target.recentPatternIds?.includes(plainHook.id));
  hooks.splice(isPlainFirst ? 0 : 1, 0, plainHook);
  return hooks;
}

/** Returns hooks that state nothing but `topic`, which they name whenever it fits. */
export function writeStandaloneHooks(
  topic: string | undefined,
  intent: Intent,
  style: Style,
): Phrase[] {
  const { intents } = style.pack.patterns;
  const slots = { topic: topic && toInlineCase(topic, style) };
  const renderHooks = (templates: readonly Template[], hasTopic: boolean) =>
    renderTemplates(
      templates,
      slots,
      style,
      ({ frame, text }) =>
        frame.includes('{topic}') === hasTopic && isHookWithinLimits(text, style.limits),
    );
  return [
    ...renderHooks(intents[intent].standaloneHooks, true),
    ...renderHooks(intents[intent === 'topic' ? 'update' : intent].standaloneHooks, false),
  ].slice(0, 1 + ALTERNATIVE_HOOK_COUNT);
}

const listOpeners = cacheByKey(({ leadHooks, standaloneHooks }: IntentPatterns) => [
  ...standaloneHooks,
  ...leadHooks
    .filter(hook => hook.endsWith(' {lead}'))
    .map(hook => hook.replace(/(?:\s?:)? \{lead\}$/, '')),
]);

/** `writeStandaloneHooks` with more variety: a frame without its statement is a hook too. */
export function writeOpenerHooks(
  topic: string | undefined,
  intent: Intent,
  style: Style,
): Phrase[] {
  const slots = { topic: topic && toInlineCase(topic, style) };
  return renderTemplates(
    listOpeners(style.pack.patterns.intents[intent]),
    slots,
    style,
    ({ text }) => isHookWithinLimits(text, style.limits),
  ).slice(0, 1 + ALTERNATIVE_HOOK_COUNT);
}

/** Returns the user's statement inside a `hook` that a lead pattern produced, otherwise `hook`. */
export function removeHookFrame(hook: string, style: Style): string {
  const lowerCaseHook = hook.toLowerCase();
  const templates = Object.values(style.pack.patterns.intents).flatMap(
    ({ leadHooks }) => leadHooks,
  );
  for (const template of templates) {
    const [prefix = '', suffix] = resolveVariants(template.replace('~', ''), style)
      .toLowerCase()
      .split('{lead}');
    if (suffix === undefined || !lowerCaseHook.startsWith(prefix)) continue;
    // The voice may have replaced the final period with an exclamation mark or an emoji.
    const endIndex = lowerCaseHook.lastIndexOf(suffix.slice(0, -1));
    if (endIndex > prefix.length) return capitalizeText(hook.slice(prefix.length, endIndex));
  }
  return hook;
}
