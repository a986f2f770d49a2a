import { isHookWithinLimits } from '../networks/limits';
import { isIntentKnown } from './intent';
import type { Statement } from './parseIdea';
import { forceLead, selectLead } from './selectLead';
import type { Style } from './style';
import type { Subject } from './subjects';
import type { Phrase } from './templates';
import { moveRepetitionsLast } from './words';
import type { Hook } from './writeHooks';
import {
  createPlainHook,
  orderHooksByAttempt,
  renderHooks,
  writeLeadHooks,
  writeOpeners,
  writeTitles,
} from './writeHooks';

interface OpeningRequest {
  statements: Statement[];
  topic: string | undefined;
  subject: Subject | undefined;
}

/** Hooks that all suit one caption, and the statements that this caption must hold. */
interface Opening {
  hooks: Phrase[];
  body: Statement[];
}

/** A reader notices a word that is repeated within this many characters. */
const REPETITION_DISTANCE = 160;
/** With its blank line. */
const SHORT_CTA_LENGTH = 20;
const TWO_HASHTAGS_LENGTH = 30;

/** A fact of the first statement would be read twice in a row. */
function writeFactTeasers([, ...statements]: Statement[], style: Style): Hook[] {
  const texts = statements.flatMap(({ text, isNegated, isQuestion }) =>
    isNegated || isQuestion ? [] : text,
  );
  return style.pack.factHooks
    .filter(({ categories }) => categories.some(category => style.categories.includes(category)))
    .flatMap(({ pattern, hooks }) => {
      const fact = texts.map(text => pattern.exec(text)?.[1]).find(Boolean);
      return renderHooks(hooks, { fact }, style).slice(0, 1);
    });
}

/** A title is found by search, so it names the topic wherever that fits. */
function addTitles(teasers: Hook[], topic: string | undefined, style: Style): Hook[] {
  if (!style.limits.titleMax || !topic) return teasers;
  const titles = [...writeTitles(teasers, topic, style), createPlainHook(topic)];
  return [...titles.filter(({ text }) => isHookWithinLimits(text, style.limits)), ...teasers];
}

/** Under a tight limit, the user's statements have priority over a teaser. */
function getSpareLength(ideaText: string, { limits, layout }: Style): number {
  const hashtagsLength = layout === 'overlay' ? 0 : TWO_HASHTAGS_LENGTH;
  return limits.captionMax - ideaText.length - SHORT_CTA_LENGTH - hashtagsLength;
}

/** The hook is either the idea's first statement, or a teaser ahead of the whole idea. */
export function planOpening({ statements, topic, subject }: OpeningRequest, style: Style): Opening {
  const ideaText = statements.map(({ text }) => text).join('. ');
  const spareLength = getSpareLength(ideaText, style);
  const openers = moveRepetitionsLast(
    writeOpeners(style),
    ideaText.slice(0, REPETITION_DISTANCE),
    style.pack.lexicon.grammar,
  );
  const factTeasers = writeFactTeasers(statements, style);
  const subjectTeasers = renderHooks(subject ? [subject.hook] : [], {}, style);
  const allTeasers = addTitles([...factTeasers, ...subjectTeasers, ...openers], topic, style);
  const teasers = allTeasers.filter(({ text }) => text.length <= spareLength);
  const split =
    selectLead(statements, style) ?? (teasers.length === 0 ? forceLead(statements, style) : null);
  if (!split) {
    return {
      hooks: orderHooksByAttempt(teasers.length > 0 ? teasers : allTeasers, style),
      body: statements,
    };
  }

  // The user's own words come first, unless they would leave the caption with a mere remark.
  const isLeadBest =
    Boolean(style.limits.titleMax) ||
    !(isIntentKnown(style) || subject) ||
    statements[0]?.isQuestion ||
    (split.body.length > 0 && factTeasers.length === 0);
  const plainHook = createPlainHook(split.lead);
  const candidates = [...teasers];
  candidates.splice(isLeadBest ? 0 : 1, 0, plainHook);
  const hooks = orderHooksByAttempt(candidates, style);
  return hooks[0] === plainHook
    ? { hooks: [plainHook, ...writeLeadHooks(split.lead, openers, style)], body: split.body }
    : { hooks: hooks.filter(hook => hook !== plainHook), body: statements };
}
