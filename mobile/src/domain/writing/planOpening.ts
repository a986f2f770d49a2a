import { isHookWithinLimits } from '../networks/limits';
import { ALTERNATIVE_HOOK_COUNT } from './fitPost';
import { MAX_TEASER_COUNT, selectHookKind } from './hookCycle';
import type { Intent } from './intent';
import type { Statement } from './parseIdea';
import type { Template } from './patterns';
import { rotateItems } from './rotation';
import { selectLead } from './selectLead';
import type { Style } from './style';
import type { Subject } from './subjects';
import type { Phrase } from './templates';
import { renderTemplates } from './templates';
import { writeLeadHooks, writeOpenerHooks, writeStandaloneHooks } from './writeHooks';
import { FEATURING_INTENTS } from './writeSubjectLines';

interface OpeningRequest {
  statements: Statement[];
  intent: Intent;
  topic: string | undefined;
  subject: Subject | undefined;
}

/** A teaser takes room from the user's statements, which have priority under a tight limit. */
const TEASER_AND_CTA_LENGTH = 140;

/** A fact that opens the idea would be read twice in a row. */
function findTeaserFact(statements: Statement[], pattern: RegExp): string | undefined {
  const fact = statements
    .filter(({ isNegated, isQuestion }) => !isNegated && !isQuestion)
    .map(({ text }) => pattern.exec(text)?.[1])
    .find(Boolean);
  return fact && !statements[0]?.text.startsWith(fact) ? fact : undefined;
}

/** A teaser is a hook made from one fact or from the subject, ahead of the whole idea. */
function writeTeasers({ statements, intent, subject }: OpeningRequest, style: Style): Phrase[] {
  const { pack, limits, layout, target } = style;
  const ideaLength = statements.reduce((length, { text }) => length + text.length, 0);
  const hasRoom = layout !== 'overlay' && ideaLength + TEASER_AND_CTA_LENGTH <= limits.captionMax;
  if (!hasRoom || statements[0]?.isQuestion) return [];

  const renderTeasers = (templates: readonly Template[], fact?: string) =>
    renderTemplates(
      templates,
      { fact },
      { ...style, seed: style.seed - style.attemptIndex },
      ({ id, text }) => isHookWithinLimits(text, limits) && !target.recentPatternIds?.includes(id),
    );
  const factTeasers = pack.patterns.factHooks
    .filter(({ intents }) => intents.includes(intent))
    .flatMap(({ pattern, hooks }) => renderTeasers(hooks, findTeaserFact(statements, pattern)));
  const subjectTeasers =
    subject && FEATURING_INTENTS.includes(intent) ? renderTeasers([subject.hook]) : [];
  return [...factTeasers.slice(0, 1), ...subjectTeasers, ...factTeasers.slice(1)];
}

/** Returns hooks that all suit one caption, and the statements that this caption must hold. */
export function planOpening(
  request: OpeningRequest,
  style: Style,
): { hooks: Phrase[]; body: Statement[] } {
  const { statements, intent, topic } = request;
  const teasers = writeTeasers(request, style);
  const teaserCount = Math.min(teasers.length, MAX_TEASER_COUNT);
  const { kind, cyclePosition, frameSeed } = selectHookKind(teaserCount, style);
  if (kind === 'teaser') {
    return {
      hooks: [
        ...rotateItems(teasers, cyclePosition),
        ...writeStandaloneHooks(topic, intent, style),
      ],
      body: statements,
    };
  }

  const { lead, body } = selectLead(statements, style);
  // A hook that breaks off mid-sentence is the last resort, and never opens bad news.
  const hasWholeHook = teasers.length > 0 || topic !== undefined || style.tone === 'serious';
  const isLeadRejected =
    lead?.text.endsWith('…') &&
    body[0]?.text.startsWith('…') &&
    hasWholeHook &&
    style.layout !== 'overlay';
  const leadHooks = lead && !isLeadRejected ? writeLeadHooks(lead, intent, style, teaserCount) : [];
  const hasRoomForFrames = leadHooks.length > ALTERNATIVE_HOOK_COUNT && !lead?.text.endsWith('…');
  if (kind === 'frame' && !hasRoomForFrames && style.layout === 'full' && !style.limits.titleMax) {
    return {
      hooks: writeOpenerHooks(topic, intent, { ...style, seed: frameSeed }),
      body: statements,
    };
  }
  return leadHooks.length > 0
    ? { hooks: leadHooks, body }
    : { hooks: [...writeStandaloneHooks(topic, intent, style), ...teasers], body: statements };
}
