import type { PostType } from '../posts/post';
import type { Statement } from './parseIdea';
import type { LeadSplit } from './selectLead';
import { forceLead, MAX_LABEL_WORDS, selectLead } from './selectLead';
import type { Style } from './style';
import type { Subject } from './subjects';
import type { Phrase } from './templates';
import { countWords, moveRepetitionsLast } from './words';
import type { Hook } from './writeHooks';
import {
  createPlainHook,
  orderHooksByAttempt,
  prefixTopic,
  renderHooks,
  writeLeadHooks,
  writeOpeners,
} from './writeHooks';

interface OpeningRequest {
  postType: PostType;
  statements: Statement[];
  topic: string | undefined;
  subject: Subject | undefined;
}

/** Hooks that all suit one caption, and the statements that this caption must hold. */
interface Opening {
  hooks: Phrase[];
  body: Statement[];
}

interface Candidates {
  /** Hooks that precede the whole idea, best first. They include the `openers` that fit. */
  teasers: Hook[];
  openers: Hook[];
  isTeaserBest: boolean;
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
function listTitles({ topic, postType }: OpeningRequest, teasers: Hook[], style: Style): Hook[] {
  if (!style.limits.titleMax || !topic) return [];
  const { topicHooks } = style.pack.patterns;
  return [
    ...teasers.flatMap(teaser => prefixTopic(teaser, topic, style) ?? []),
    ...renderHooks(topicHooks[postType === 'engage' ? 'story' : postType], { topic }, style),
    ...renderHooks(topicHooks.any, { topic }, style),
  ];
}

/** Under a tight limit, the user's statements have priority over a teaser. */
function getSpareLength(ideaText: string, { limits, layout }: Style): number {
  const hashtagsLength = layout === 'overlay' ? 0 : TWO_HASHTAGS_LENGTH;
  return limits.captionMax - ideaText.length - SHORT_CTA_LENGTH - hashtagsLength;
}

/** Returns this attempt's hook, and the others that suit the same caption. */
function selectOpening(
  { lead, body: rest }: LeadSplit,
  statements: Statement[],
  { teasers, openers, isTeaserBest }: Candidates,
  style: Style,
): Opening {
  const plainHook = createPlainHook(lead);
  const leadHooks = writeLeadHooks(lead, openers, style);
  // An opener alone says little, but one joined to the whole idea would leave no caption.
  const isJoinable = rest.length > 0 && countWords(lead) > MAX_LABEL_WORDS;
  const joinOpener = (hook: Hook) =>
    (isJoinable && leadHooks.find(({ id }) => id === hook.id)) || hook;
  const candidates = teasers.map(joinOpener);
  candidates.splice(isTeaserBest ? 1 : 0, 0, plainHook);
  const hooks = orderHooksByAttempt(candidates, style);
  const hasLead = (hook: Hook | undefined) =>
    hook === plainHook || leadHooks.some(other => other === hook);
  return hasLead(hooks[0])
    ? { hooks: [...new Set([...hooks.slice(0, 1), plainHook, ...leadHooks])], body: rest }
    : {
        hooks: [...new Set([...hooks.filter(hook => !hasLead(hook)), ...teasers])],
        body: statements,
      };
}

/** The hook is the idea's first statement, after an opener or not, or a teaser ahead of the idea. */
export function planOpening(request: OpeningRequest, style: Style): Opening {
  const { statements, subject } = request;
  const ideaText = statements.map(({ text }) => text).join('. ');
  const spareLength = getSpareLength(ideaText, style);
  const openers = moveRepetitionsLast(
    writeOpeners(style),
    ideaText.slice(0, REPETITION_DISTANCE),
    style.pack.lexicon.grammar,
  );
  const factTeasers = writeFactTeasers(statements, style);
  const subjectTeasers = renderHooks(subject ? [subject.hook] : [], {}, style);
  const allTeasers = [...factTeasers, ...subjectTeasers, ...openers];
  const listFitting = (hooks: Hook[]) => hooks.filter(({ text }) => text.length <= spareLength);
  const fittingHooks = listFitting([
    ...listTitles(request, [...factTeasers, ...subjectTeasers], style),
    ...allTeasers,
  ]);
  const split =
    selectLead(statements, style) ??
    (fittingHooks.length === 0 ? forceLead(statements, style) : null);
  if (!split) {
    const hooks = fittingHooks.length > 0 ? fittingHooks : allTeasers;
    return { hooks: orderHooksByAttempt(hooks, style), body: statements };
  }

  const teasers = split.body.length > 0 ? listFitting(allTeasers) : fittingHooks;
  // The user's own words beat any opener. A striking fact beats them, and so does a line about the
  // subject, or any line on a story, where they would leave the caption with a mere remark.
  const isTeaserBest =
    !style.limits.titleMax &&
    (factTeasers.length > 0 ||
      (split.body.length === 0 && (subjectTeasers.length > 0 || style.layout === 'overlay')));
  return selectOpening(split, statements, { teasers, openers, isTeaserBest }, style);
}
