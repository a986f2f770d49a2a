import { isHookWithinLimits } from '../networks/limits';
import { repairWord } from './cleanText';
import { lookUpWord, toWordKey } from './models/vocabulary';
import type { Template } from './patterns';
import { capitalizeText, hasTerminator, toSentence } from './prose';
import { createPatternId, orderByFreshness, rotateItems } from './rotation';
import type { Style } from './style';
import type { Phrase, Slots } from './templates';
import { fillTemplates } from './templates';
import { toStemText } from './words';

export type Hook = Required<Phrase>;

/** Consecutive attempts go through this many hooks before the first returns. */
export const HOOK_CYCLE_LENGTH = 13;
/** Different ideas start with different ones of a list's first, and best, hooks. */
const FIRST_CHOICE_COUNT = 3;
/** A longer hook reads as a paragraph, even where the network shows all of it. */
const MAX_JOINED_LENGTH = 125;

/** Removes the capital that a keyboard adds. A word that may be a name keeps it. */
export function removeInitialCapital(text: string, { pack }: Style): string {
  return text.replace(/(?<=^[¿¡]?)[A-ZÀ-Þ][a-zß-ÿ]+(?= [^A-ZÀ-Þ]|[,'’]|$)/, word => {
    const entry = lookUpWord(toWordKey(word), pack.models.vocabulary);
    const mayBeName = !entry || /[hlb]/.test(entry.tags) || /^[A-ZÀ-Þ]/.test(entry.spelling);
    return mayBeName ? word : word.toLowerCase();
  });
}

/** Prepares a pack's own text to follow a colon. */
export function toInlineCase(text: string, { pack }: Style): string {
  const { spelling } = pack.lexicon;
  return spelling.capitalizesAfterColon
    ? text
    : text.replace(/(?<=^[¿¡]?)[A-ZÀ-Þ][a-zà-ÿ]*(?![A-Z])/, word =>
        repairWord(word.toLowerCase(), spelling),
      );
}

/** Puts `topic` before `hook` unless that names it. Undefined if the result does not fit. */
export function prefixTopic({ id, text }: Hook, topic: string, style: Style): Hook | undefined {
  const { grammar, spelling } = style.pack.lexicon;
  const title = toStemText(text, grammar).includes(toStemText(topic, grammar))
    ? text
    : `${capitalizeText(topic)}${spelling.colon} ${toInlineCase(text, style)}`;
  return isHookWithinLimits(title, style.limits) && !/:.*:/.test(title)
    ? { id, text: title }
    : undefined;
}

/** Renders the `templates` that fit the network's hook limit, best first. */
export function renderHooks(templates: readonly Template[], slots: Slots, style: Style): Hook[] {
  const hooks = fillTemplates(templates, slots, style).filter(({ text }) =>
    isHookWithinLimits(text, style.limits),
  );
  return [
    ...rotateItems(hooks.slice(0, FIRST_CHOICE_COUNT), style.seed - style.attemptIndex),
    ...hooks.slice(FIRST_CHOICE_COUNT),
  ];
}

/** Returns sentences that can precede the idea, those of its narrowest category first. */
export function writeOpeners(style: Style): Hook[] {
  const openers = new Map<string, Hook>();
  for (const category of style.categories) {
    if (openers.size > HOOK_CYCLE_LENGTH) break;
    for (const hook of renderHooks(style.pack.patterns.categories[category].hooks, {}, style)) {
      openers.set(hook.id, hook);
    }
  }
  return [...openers.values()];
}

export function createPlainHook(lead: string): Hook {
  return { id: createPatternId(lead), text: capitalizeText(lead) };
}

function joinHooks(
  openers: Hook[],
  joinLead: (opener: string) => string,
  { limits }: Style,
): Hook[] {
  const maxLength = Math.min(limits.hookVisibleChars, MAX_JOINED_LENGTH);
  return openers
    .map(({ id, text }) => ({ id, text: joinLead(text) }))
    .filter(({ text }) => text.length <= maxLength);
}

function joinSentences(opener: string, lead: string): string {
  return `${toSentence(opener)} ${toSentence(lead)}`;
}

/** Returns each of `openers` followed by `lead`, where that fits. It keeps the opener's id. */
export function writeLeadHooks(lead: string, openers: Hook[], style: Style): Hook[] {
  const { capitalizesAfterColon, colon } = style.pack.lexicon.spelling;
  const clause = capitalizesAfterColon ? capitalizeText(lead) : removeInitialCapital(lead, style);
  const joinLead = (opener: string) =>
    hasTerminator(opener) || lead.includes(':')
      ? joinSentences(opener, lead)
      : `${opener}${colon} ${clause}`;
  return joinHooks(openers, joinLead, style);
}

/** Like `writeLeadHooks`, but always as two sentences, so that the text models stay compressed. */
export function writeAngleHooks(lead: string, openers: Hook[], style: Style): Hook[] {
  return joinHooks(openers, opener => joinSentences(opener, lead), style);
}

/** Orders `hooks`, which are best first, so that the one for this attempt leads. */
export function orderHooksByAttempt(hooks: Hook[], { attemptIndex, target }: Style): Hook[] {
  const cycle = rotateItems(hooks.slice(0, HOOK_CYCLE_LENGTH), attemptIndex);
  return orderByFreshness(cycle, 0, target.recentPatternIds ?? []);
}

/** Returns the user's statement from a `hook` that starts with an opener, otherwise `hook`. */
export function removeOpener(hook: string, style: Style): string {
  const [, start = '', statement] = /^(.+?\??)(?:\s?[.:!])? (?<=[.:!?] )(.+)$/.exec(hook) ?? [];
  const isOpener = Object.values(style.pack.patterns.categories).some(({ hooks }) =>
    fillTemplates(hooks, {}, style).some(({ text }) => text.toLowerCase() === start.toLowerCase()),
  );
  return statement && isOpener ? capitalizeText(statement) : hook;
}
