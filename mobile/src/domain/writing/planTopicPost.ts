import type { PostType } from '../posts/post';
import { cleanText, separateHashtags } from './cleanText';
import { layOutAngle, listUsableAngles } from './composeAnglePost';
import type { Category } from './intent';
import type { ParsedIdea } from './parseIdea';
import type { TopicHookKind } from './patterns';
import type { Block, PostPlan } from './postPlan';
import { writeCtas } from './saveShareCta';
import type { Style } from './style';
import type { Subject } from './subjects';
import { findSubject, findTradeLines } from './subjects';
import { planHashtags } from './suggestHashtags';
import { listStems, toStemText } from './words';
import { writeBusinessLines, writeClosing } from './writeClosing';
import type { Hook } from './writeHooks';
import {
  orderHooksByAttempt,
  removeInitialCapital,
  renderHooks,
  writeOpeners,
  prefixTopic,
} from './writeHooks';
import { writeSubjectCaption } from './writeSubjectLines';
import type { WritingRequest } from './writingRequest';

/** The hooks and CTAs that suit each post type's caption. */
const FRAMINGS: Record<PostType, { hookKind: TopicHookKind; ctaCategory: Category }> = {
  engage: { hookKind: 'story', ctaCategory: 'question' },
  soft_sell: { hookKind: 'soft_sell', ctaCategory: 'topic' },
  story: { hookKind: 'story', ctaCategory: 'everyday' },
  teach: { hookKind: 'teach', ctaCategory: 'advice' },
};

/** "Zeeland mussels: time for mussels" would say its topic twice. */
function writeSubjectHooks({ hook }: Subject, topic: string, style: Style): Hook[] {
  return renderHooks([hook], {}, style)
    .flatMap(subjectHook => prefixTopic(subjectHook, topic, style) ?? [])
    .filter(({ text }) => {
      const stems = listStems(text, style.pack.lexicon.grammar);
      return new Set(stems).size === stems.length;
    });
}

/** A topic hook's slot takes no article: "Parlons le crochet" is wrong. "La Rochelle" is a name. */
function removeArticle(text: string, { tokens: [first, second] }: ParsedIdea, { pack }: Style) {
  const isCommonNoun = /^[ns]/.test(second?.entry?.tags ?? '');
  return first && isCommonNoun && pack.lexicon.grammar.articles.includes(first.key)
    ? text.slice(first.text.length).trimStart()
    : text;
}

/** Writes about `topic` from its subject, or else an angle, or else the trade. May be empty. */
function writeTopicLines(
  topic: string,
  subject: Subject | undefined,
  postType: PostType,
  style: Style,
): Block[] {
  if (subject) return writeSubjectCaption(subject, postType, style);

  const { grammar } = style.pack.lexicon;
  // An angle that mentions the topic only in its lines is about something else.
  const angle = listUsableAngles(topic, style).find(
    candidate =>
      candidate.postType === postType &&
      !style.target.recentPatternIds?.includes(candidate.id) &&
      toStemText(candidate.hook, grammar).includes(toStemText(topic, grammar)),
  );
  if (angle) return layOutAngle(angle, true, style);

  const tradeLines = findTradeLines(style);
  return tradeLines ? writeSubjectCaption(tradeLines, postType, style) : [];
}

/** Plans a post for a bare topic or a photo. */
export function planTopicPost(
  { postType, photoTopics = [] }: WritingRequest,
  idea: ParsedIdea,
  style: Style,
): PostPlan {
  const { lexicon, patterns } = style.pack;
  const topics = [
    ...idea.statements.map(({ text }) =>
      removeInitialCapital(removeArticle(text, idea, style), style),
    ),
    ...photoTopics.map(text =>
      cleanText(separateHashtags(text.replace(/^#/, '')).text, lexicon.spelling),
    ),
  ].filter(Boolean);
  const topic = topics[0] ?? idea.hashtags[0] ?? '';
  const subject = findSubject(topic, style);
  const lines = writeTopicLines(topic, subject, postType, style);
  const needsClosing =
    lines.length === 0 || (postType === 'soft_sell' && style.layout !== 'overlay');
  const closing = needsClosing
    ? writeClosing({ postType, statements: [], isRequired: true }, style)
    : [];
  const blocks = [...lines, ...closing];

  const lacksTip = postType === 'teach' && lines.length === 0;
  const { hookKind, ctaCategory } = FRAMINGS[lacksTip ? 'story' : postType];
  const hooks = [
    ...(subject ? writeSubjectHooks(subject, topic, style) : []),
    ...renderHooks(patterns.topicHooks[hookKind], { topic }, style),
    ...renderHooks(['{topic}'], { topic }, style),
    ...renderHooks(patterns.topicHooks.any, { topic }, style),
  ];
  return {
    // No hook fits a photo topic that exceeds the network's hook limit.
    hooks: orderHooksByAttempt(hooks.length > 0 ? hooks : writeOpeners(style), style),
    blocks: [...blocks, ...writeBusinessLines({ postType, statements: [] }, style)],
    ctas: writeCtas({ ...style, categories: [ctaCategory] }, blocks.at(-1)?.text),
    ...planHashtags({ text: topics.join('\n'), topics, typedHashtags: idea.hashtags }, style),
  };
}
