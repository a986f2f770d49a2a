import { isHookWithinLimits } from '../networks/limits';
import type { PostType } from '../posts/post';
import type { IdentifiedAngle } from './angles';
import { listAngles } from './angles';
import { applyVoice } from './applyVoice';
import { fitPost } from './fitPost';
import type { Intent } from './intent';
import { createStatement } from './parseIdea';
import type { Block } from './postPlan';
import { toSentence } from './prose';
import { hashText } from './rotation';
import { writeCtas } from './saveShareCta';
import { selectLead } from './selectLead';
import type { Style } from './style';
import { createStyle } from './style';
import { planHashtags } from './suggestHashtags';
import { resolveVariants } from './templates';
import { getParagraphSeparator, layOutStatements, writeBusinessLines } from './writeCaption';
import { writeLeadHooks, writeStandaloneHooks } from './writeHooks';
import type { PostTarget, WrittenPost } from './writingRequest';

/** The intent whose CTAs and standalone hooks suit an angle of each post type. */
export const ANGLE_INTENTS: Record<PostType, Intent> = {
  teach: 'tip',
  engage: 'question',
  story: 'update',
  soft_sell: 'product',
};

/** Only the first line of an angle is essential. `includesHook` puts its hook before that line. */
export function layOutAngle(
  { id, hook, lines }: IdentifiedAngle,
  includesHook: boolean,
  style: Style,
): Block[] {
  const separator = getParagraphSeparator(style);
  const opening = includesHook ? `${toSentence(resolveVariants(hook, style))} ` : '';
  return lines.slice(0, style.layout === 'overlay' ? 1 : undefined).map((line, index) => ({
    id,
    text: (index === 0 ? opening : '') + resolveVariants(line, style),
    role: index === 0 ? 'content' : 'filler',
    separator,
  }));
}

/** Writes `angle` in the user's voice for a network. `patternIds` includes the angle's id. */
export function composeAnglePost(angle: IdentifiedAngle, target: PostTarget): WrittenPost {
  const style = createStyle({ ...target, seed: target.seed + hashText(angle.id) }, 'plain', '');
  const { postType } = angle;
  const intent = ANGLE_INTENTS[postType];
  const hookText = resolveVariants(angle.hook, style);
  const hookStatement = createStatement({ text: hookText, listStyle: null }, style.pack.lexicon);
  const { lead, body } = isHookWithinLimits(hookText, style.limits)
    ? { lead: hookStatement, body: [] }
    : selectLead([hookStatement], style);
  const overflow = layOutStatements(body, postType, style).map(block => ({
    ...block,
    id: angle.id,
  }));
  // The subject of a general angle says nothing about the account.
  const isGeneral = listAngles(target.niche, target.language).generalAngles.some(
    ({ id }) => id === angle.id,
  );
  const plan = {
    hooks: lead
      ? [{ id: angle.id, text: lead.text }, ...writeLeadHooks(lead, intent, style)]
      : writeStandaloneHooks(angle.keywords[0], intent, style),
    blocks: [
      ...overflow,
      ...layOutAngle(angle, false, style),
      ...writeBusinessLines({ intent, postType, statements: [] }, style),
    ],
    ctas: writeCtas(intent, style),
    ...planHashtags({ text: isGeneral ? '' : `${hookText} ${angle.keywords[0] ?? ''}` }, style),
  };
  return fitPost(applyVoice(plan, style), style);
}
