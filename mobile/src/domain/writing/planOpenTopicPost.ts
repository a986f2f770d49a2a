import { isHookWithinLimits } from '../networks/limits';
import { layOutAngle, listUsableAngles } from './composeAnglePost';
import type { ParsedIdea } from './parseIdea';
import { createStatement } from './parseIdea';
import { planStatementPost } from './planStatementPost';
import type { Block, PostPlan } from './postPlan';
import type { Style } from './style';
import { renderTemplates } from './templates';
import { toFillerBlocks, writeClosing } from './writeClosing';
import { createPlainHook, orderHooksByAttempt, writeOpeners, writeTitles } from './writeHooks';
import type { WritingRequest } from './writingRequest';

/** Returns what delivers on `title`: the user's video, or else an angle, or else nothing. */
function writeAnswer(title: string, style: Style): Block[] {
  const { format, network } = style.target;
  if (format === 'reel' || network === 'youtube') {
    return toFillerBlocks(
      renderTemplates(style.pack.patterns.videoLines, {}, style).slice(0, 1),
      style,
    );
  }
  const angle = listUsableAngles(title, style).find(({ postType }) => postType === 'teach');
  return angle ? layOutAngle(angle, true, style) : [];
}

/** Plans a post for a title with no content. "5 tips" loses its count, which nothing delivers. */
export function planOpenTopicPost(
  request: WritingRequest,
  idea: ParsedIdea,
  style: Style,
): PostPlan {
  const { lexicon } = style.pack;
  const title = idea.statements[0]?.text.replace(lexicon.signals.titleCount, '') ?? '';
  const statements = [createStatement({ text: title, listStyle: null }, lexicon)];
  const answer = writeAnswer(title, style);
  const isAnswered = answer.length > 0;
  const answerStyle: Style = isAnswered ? { ...style, categories: ['advice'] } : style;
  const blocks = isAnswered
    ? answer
    : writeClosing({ postType: request.postType, statements, isRequired: true }, style);

  const plan = planStatementPost(request, { ...idea, statements }, answerStyle);
  if (!isHookWithinLimits(title, style.limits)) {
    return { ...plan, blocks: [...plan.blocks.filter(({ id }) => !id), ...blocks] };
  }
  const hooks = [createPlainHook(title), ...writeTitles(writeOpeners(answerStyle), title, style)];
  return { ...plan, hooks: orderHooksByAttempt(hooks, style), blocks };
}
