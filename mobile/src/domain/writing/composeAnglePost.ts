import type { PostType } from '../posts/post';
import type { IdentifiedAngle } from './angles';
import { findAnglesByTopic, listAngles } from './angles';
import { applyVoice } from './applyVoice';
import { hasCue, toSearchText } from './cues';
import { fitPost } from './fitPost';
import type { Category } from './intent';
import type { Block } from './postPlan';
import { toSentence } from './prose';
import { hashText, orderByFreshness } from './rotation';
import { writeCtas } from './saveShareCta';
import { fitHook } from './selectLead';
import type { Style } from './style';
import { createStyle } from './style';
import { planHashtags } from './suggestHashtags';
import { resolveVariants } from './templates';
import { listContentWords, toStemText } from './words';
import { getParagraphSeparator, layOutStatements } from './writeCaption';
import { writeBusinessLines } from './writeClosing';
import { writeAngleHooks, writeOpeners } from './writeHooks';
import type { PostTarget, WrittenPost } from './writingRequest';

/** The categories whose openers and CTAs suit an angle of each post type. */
const POST_TYPE_CATEGORIES: Record<PostType, Category[]> = {
  teach: ['advice'],
  engage: ['request'],
  story: ['thought'],
  soft_sell: ['promotion'],
};

/** Below this limit a topic and an angle do not fit together. */
const MIN_ANGLE_CAPTION_MAX = 280;

/** Lists the angles that mention every word of `topic`, not merely its subject. */
export function listUsableAngles(
  topic: string,
  { target, layout, limits, seed, pack }: Style,
): IdentifiedAngle[] {
  if (layout === 'overlay' || limits.captionMax < MIN_ANGLE_CAPTION_MAX) return [];
  const { grammar, signals } = pack.lexicon;
  const words = listContentWords(topic, grammar).filter(
    word => !hasCue(toSearchText(word), signals.trendModifiers),
  );
  const angles = findAnglesByTopic(topic, target.niche, target.language).filter(
    ({ hook, lines, keywords }) => {
      const angleStems = toStemText([hook, ...lines, ...keywords].join(' '), grammar);
      return words.every(word => angleStems.includes(toStemText(word, grammar).trimEnd()));
    },
  );
  return orderByFreshness(angles, seed, target.recentPatternIds ?? []);
}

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
  const { postType } = angle;
  const style = createStyle(
    { ...target, seed: target.seed + hashText(angle.id) },
    { categories: POST_TYPE_CATEGORIES[postType], tone: 'plain' },
    '',
  );
  const hookText = resolveVariants(angle.hook, style);
  const { lead, body } = fitHook(hookText, style);
  const overflow = layOutStatements(body, postType, style).map(block => ({
    ...block,
    id: angle.id,
  }));
  // The subject of a general angle says nothing about the account.
  const isGeneral = listAngles(target.niche, target.language).generalAngles.some(
    ({ id }) => id === angle.id,
  );
  const openers = writeOpeners(style);
  const plan = {
    hooks: lead
      ? [{ id: angle.id, text: lead }, ...writeAngleHooks(lead, openers, style)]
      : openers,
    blocks: [
      ...overflow,
      ...layOutAngle(angle, false, style),
      ...writeBusinessLines({ postType, statements: [] }, style),
    ],
    ctas: writeCtas(style),
    ...planHashtags({ text: isGeneral ? '' : `${hookText} ${angle.keywords[0] ?? ''}` }, style),
  };
  return fitPost(applyVoice(plan, style), style);
}
