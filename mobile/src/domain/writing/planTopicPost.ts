import type { PostType } from '../posts/post';
import { foldText } from '../text/fold';
import type { IdentifiedAngle } from './angles';
import { cleanText, separateHashtags } from './cleanText';
import { layOutAngle, listUsableAngles } from './composeAnglePost';
import type { Category } from './intent';
import { lookUpWord } from './models/vocabulary';
import type { ParsedIdea } from './parseIdea';
import type { Block, PostPlan } from './postPlan';
import { writeCtas } from './saveShareCta';
import type { Style } from './style';
import type { Subject } from './subjects';
import { findSubject, findTradeLines } from './subjects';
import { planHashtags } from './suggestHashtags';
import { listStems, toStemText } from './words';
import { writeBusinessLines, writeClosing } from './writeClosing';
import type { Hook } from './writeHooks';
import { orderHooksByAttempt, renderHooks, writeTitles, writeTopicHooks } from './writeHooks';
import { writeSubjectCaption } from './writeSubjectLines';
import type { WritingRequest } from './writingRequest';

const CTA_CATEGORIES: Record<PostType, Category> = {
  engage: 'question',
  soft_sell: 'topic',
  story: 'everyday',
  teach: 'advice',
};

/** Removes the capital that a keyboard adds. An unknown word may be a name and keeps it. */
function removeInitialCapital(topic: string, { pack }: Style): string {
  return topic.replace(/^[A-ZÀ-Þ][a-zß-ÿ]+(?= [^A-ZÀ-Þ]|$)/, word => {
    const { spelling } = lookUpWord(foldText(word), pack.models.vocabulary);
    return spelling === word.toLowerCase() ? spelling : word;
  });
}

/** "Zeeland mussels: time for mussels" would say its topic twice. */
function writeSubjectHooks({ hook }: Subject, topic: string, style: Style): Hook[] {
  return writeTitles(renderHooks([hook], {}, style), topic, style).filter(({ text }) => {
    const stems = listStems(text, style.pack.lexicon.grammar);
    return new Set(stems).size === stems.length;
  });
}

/** Plans a post for a bare topic or a photo: from an angle, its subject, or else the trade. */
export function planTopicPost(request: WritingRequest, idea: ParsedIdea, style: Style): PostPlan {
  const { postType, photoTopics = [], recentPatternIds = [] } = request;
  const { lexicon } = style.pack;
  const topics = [
    ...idea.statements.map(({ text }) => removeInitialCapital(text, style)),
    ...photoTopics.map(text =>
      cleanText(separateHashtags(text.replace(/^#/, '')).text, lexicon.spelling),
    ),
  ].filter(Boolean);
  const topic = topics[0] ?? idea.hashtags[0] ?? '';
  const topicHooks = writeTopicHooks(topic, postType, style);
  const completePlan = (hooks: Hook[], blocks: Block[]): PostPlan => ({
    hooks,
    blocks: [...blocks, ...writeBusinessLines({ postType, statements: [] }, style)],
    ctas: writeCtas({ ...style, categories: [CTA_CATEGORIES[postType]] }, blocks.at(-1)?.text),
    ...planHashtags(
      { text: topics.join('\n'), topics: topics.slice(0, 1), typedHashtags: idea.hashtags },
      style,
    ),
  });

  const subject = findSubject(topic, style);
  // An angle that mentions the topic only in its lines is about something else.
  const isAboutTopic = ({ hook }: IdentifiedAngle) =>
    toStemText(hook, lexicon.grammar).includes(toStemText(topic, lexicon.grammar));
  const angle = (subject ? [] : listUsableAngles(topic, style)).find(
    candidate =>
      candidate.postType === postType &&
      !recentPatternIds.includes(candidate.id) &&
      isAboutTopic(candidate),
  );
  if (angle)
    return completePlan(orderHooksByAttempt(topicHooks, style), layOutAngle(angle, true, style));

  const hooks = orderHooksByAttempt(
    [...(subject ? writeSubjectHooks(subject, topic, style) : []), ...topicHooks],
    style,
  );
  const captionSubject = subject ?? findTradeLines(style);
  const lines = captionSubject ? writeSubjectCaption(captionSubject, postType, style) : [];
  const needsClosing =
    lines.length === 0 || (postType === 'soft_sell' && style.layout !== 'overlay');
  const closing = needsClosing
    ? writeClosing({ postType, statements: [], isRequired: true }, style)
    : [];
  return completePlan(hooks, [...lines, ...closing]);
}
