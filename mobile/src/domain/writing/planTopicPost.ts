import { isHookWithinLimits } from '../networks/limits';
import type { IdentifiedAngle } from './angles';
import { findAnglesByTopic } from './angles';
import { cleanText, separateHashtags } from './cleanText';
import { ANGLE_INTENTS, layOutAngle } from './composeAnglePost';
import { hasCue, toSearchText } from './cues';
import { selectHookKind } from './hookCycle';
import type { Intent } from './intent';
import type { ParsedIdea, Statement } from './parseIdea';
import { createStatement } from './parseIdea';
import type { Template } from './patterns';
import { planStatementPost } from './planStatementPost';
import type { Block, PostPlan } from './postPlan';
import { capitalizeText } from './prose';
import { createPatternId, orderByFreshness } from './rotation';
import { writeCtas } from './saveShareCta';
import type { Style } from './style';
import type { Subject } from './subjects';
import { findSubject } from './subjects';
import { planHashtags } from './suggestHashtags';
import type { Phrase } from './templates';
import { resolveVariants } from './templates';
import { listContentWords, toStemText } from './words';
import { writeBusinessLines, writeClosing } from './writeCaption';
import { toInlineCase, toInlinePackCase, writeLeadHooks, writeStandaloneHooks } from './writeHooks';
import { writeSubjectCaption } from './writeSubjectLines';
import type { WritingRequest } from './writingRequest';

/** Below this limit a topic and an angle do not fit together. */
const MIN_ANGLE_CAPTION_MAX = 280;

/** Lists the angles that mention every word of `topic`, not merely its subject. */
function listUsableAngles(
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

/** Returns `template`, preceded by `topic` unless it names it, or null if that is too long. */
function createTopicLead(template: Template, topic: string, style: Style): Statement | null {
  const { lexicon } = style.pack;
  const hook = resolveVariants(template, style);
  const namesTopic = toStemText(hook, lexicon.grammar).includes(toStemText(topic, lexicon.grammar));
  const text = namesTopic
    ? hook
    : `${topic}${lexicon.spelling.colon} ${toInlinePackCase(hook, style)}`;
  const isUsable = isHookWithinLimits(text, style.limits) && (namesTopic || !hook.includes(':'));
  return isUsable ? createStatement({ text, listStyle: null }, lexicon) : null;
}

function addSubjectHook(
  topicHooks: Phrase[],
  { hook }: Subject,
  topic: string,
  style: Style,
): Phrase[] {
  const lead = createTopicLead(hook, topic, style);
  const id = createPatternId(hook);
  if (!lead || style.target.recentPatternIds?.includes(id)) return topicHooks;
  const index = selectHookKind(0, style).kind === 'plain' ? 0 : 1;
  return [
    ...topicHooks.slice(0, index),
    { id, text: capitalizeText(lead.text) },
    ...topicHooks.slice(index),
  ];
}

/** Plans a post for a bare topic or a photo, from a niche angle or a known subject. */
export function planTopicPost(request: WritingRequest, idea: ParsedIdea, style: Style): PostPlan {
  const { postType, photoTopics = [] } = request;
  const cleanTopic = (text: string) =>
    cleanText(separateHashtags(text.replace(/^#/, '')).text, style.pack.lexicon.spelling);
  const topics = [
    ...idea.statements.map(({ text }) => text),
    ...photoTopics.map(cleanTopic),
  ].filter(Boolean);
  const topic = topics[0] ?? idea.hashtags[0] ?? '';

  const subject = findSubject(topic, style);
  // The subject's lines replace an angle that a recent post has used.
  const angles = listUsableAngles(topic, style).filter(
    ({ id }) => !subject || !request.recentPatternIds?.includes(id),
  );
  // A lesson also starts a conversation, but it is no story and sells nothing.
  const angle =
    angles.find(candidate => candidate.postType === postType) ??
    angles.find(candidate => !subject && candidate.postType === 'teach' && postType === 'engage');
  const intent = angle ? ANGLE_INTENTS[angle.postType] : 'topic';
  const closingRequest = {
    intent,
    postType,
    statements: [],
    topic: toInlineCase(topic, style),
    isRequired: true,
  };
  const closing = writeClosing(closingRequest, style);
  const { kind: hookKind, frameSeed } = selectHookKind(0, style);
  const topicHooks = writeStandaloneHooks(topic, 'topic', { ...style, seed: frameSeed });
  const completePlan = (hooks: Phrase[], blocks: Block[], ctaIntent: Intent): PostPlan => ({
    hooks,
    blocks: [...blocks, ...writeBusinessLines(closingRequest, style)],
    ctas: writeCtas(ctaIntent, style),
    ...planHashtags(
      { text: topics.join('\n'), topics: topics.slice(0, 1), typedHashtags: idea.hashtags },
      style,
    ),
  });

  if (angle) {
    const topicLead = createTopicLead(angle.hook, topic, style);
    // "Topic: hook" is already a frame and cannot take another.
    const isFramedTwice = topicLead?.text.includes(':') && hookKind === 'frame';
    const lead = isFramedTwice ? null : topicLead;
    return completePlan(
      lead ? writeLeadHooks(lead, intent, style) : topicHooks,
      [...layOutAngle(angle, !lead, style), ...(angle.postType === postType ? [] : closing)],
      intent,
    );
  }
  if (subject) {
    const blocks = writeSubjectCaption(subject, postType, style);
    const isInviting = postType === 'soft_sell' && style.layout !== 'overlay';
    return completePlan(
      addSubjectHook(topicHooks, subject, topic, style),
      isInviting ? [...blocks, ...closing] : blocks,
      postType === 'teach' ? 'tip' : 'topic',
    );
  }
  return completePlan(topicHooks, closing, intent);
}

/** Plans a post for a title with no content. "5 tips" loses its count, which nothing delivers. */
export function planOpenTopicPost(
  request: WritingRequest,
  idea: ParsedIdea,
  style: Style,
): PostPlan {
  const { lexicon } = style.pack;
  const title = idea.statements[0]?.text.replace(lexicon.signals.titleCount, '') ?? '';
  const titleIdea = {
    ...idea,
    statements: [createStatement({ text: title, listStyle: null }, lexicon)],
  };
  const answer = listUsableAngles(title, style).find(angle => angle.postType === 'teach');
  const plan = planStatementPost(request, titleIdea, answer ? 'tip' : 'openTopic', style);
  return answer ? { ...plan, blocks: [...layOutAngle(answer, true, style), ...plan.blocks] } : plan;
}
