import { isHookWithinLimits } from '../networks/limits';
import { layOutAngle, listUsableAngles } from './composeAnglePost';
import type { ParsedIdea } from './parseIdea';
import { createStatement } from './parseIdea';
import { planStatementPost } from './planStatementPost';
import type { Block, PostPlan } from './postPlan';
import type { Style } from './style';
import { renderTemplates } from './templates';
import { toFillerBlocks, writeClosing } from './writeClosing';
import {
  createPlainHook,
  HOOK_CYCLE_LENGTH,
  orderHooksByAttempt,
  writeOpeners,
  writeLeadHooks,
} from './writeHooks';
import type { WritingRequest } from './writingRequest';

function isVideo({ target }: Style): boolean {
  return target.format === 'reel' || target.network === 'youtube';
}

/** Returns what delivers on `title`: the user's video, or else an angle, or else nothing. */
function writeAnswer(title: string, style: Style): Block[] {
  if (isVideo(style)) {
    return toFillerBlocks(
      renderTemplates(style.pack.patterns.videoLines, {}, style).slice(0, 1),
      style,
    );
  }
  const angle = listUsableAngles(title, style).find(({ postType }) => postType === 'teach');
  return angle ? layOutAngle(angle, true, style) : [];
}

/** Plans a post for a title with no content. "5 tips" loses its count unless a video delivers it. */
export function planOpenTopicPost(
  request: WritingRequest,
  idea: ParsedIdea,
  style: Style,
): PostPlan {
  const { lexicon } = style.pack;
  const typedTitle = idea.statements[0]?.text ?? '';
  const title = isVideo(style) ? typedTitle : typedTitle.replace(lexicon.signals.titleCount, '');
  const statements = [createStatement({ text: title, listStyle: null }, lexicon)];
  const answer = writeAnswer(title, style);
  const isAnswered = answer.length > 0;
  const answerStyle: Style = isAnswered ? { ...style, categories: ['advice'] } : style;
  const blocks = isAnswered
    ? answer
    : writeClosing({ postType: request.postType, statements, isRequired: true }, style);

  const plan = planStatementPost(request, { ...idea, statements }, answerStyle);
  const hooks = [
    createPlainHook(title),
    ...writeLeadHooks(title, writeOpeners(answerStyle), style),
  ];
  // When no hook with the title fits or is left, the caption holds the title.
  const hasTitleHook =
    isHookWithinLimits(title, style.limits) &&
    style.attemptIndex % HOOK_CYCLE_LENGTH < hooks.length;
  return hasTitleHook
    ? { ...plan, hooks: orderHooksByAttempt(hooks, style), blocks }
    : { ...plan, blocks: [...plan.blocks.filter(({ id }) => !id), ...blocks] };
}
