import type { IdentifiedAngle } from './angles';
import { findAnglesByTopic } from './angles';
import { cleanText, separateHashtags } from './cleanText';
import { ANGLE_INTENTS, layOutAngle } from './composeAnglePost';
import { findTopic } from './findTopic';
import type { Intent } from './intent';
import type { ParsedIdea, Statement } from './parseIdea';
import { createStatement } from './parseIdea';
import type { PostPlan } from './postPlan';
import { orderByFreshness } from './rotation';
import { writeCtas } from './saveShareCta';
import { selectLead } from './selectLead';
import type { Style } from './style';
import { planHashtags } from './suggestHashtags';
import { resolveVariants } from './templates';
import {
  appendParagraph,
  layOutStatements,
  writeBusinessLines,
  writeClosing,
} from './writeCaption';
import { writeLeadHooks, writeStandaloneHooks } from './writeHooks';
import type { WritingRequest } from './writingRequest';

/** Below this limit a topic hook and an angle do not fit together. */
const MIN_ANGLE_CAPTION_MAX = 280;

function completeFragment(statement: Statement, style: Style): Statement {
  if (statement.listStyle || statement.isQuestion) return statement;
  const { lexicon } = style.pack;
  const text = statement.text.charAt(0).toLowerCase() + statement.text.slice(1);
  const rewrite = lexicon.spelling.fragmentRewrites.find(([pattern]) => pattern.test(text));
  if (!rewrite) return statement;
  return createStatement(
    { text: text.replace(rewrite[0], resolveVariants(rewrite[1], style)), listStyle: null },
    lexicon,
  );
}

/** In notes that are all bullets, the first bullet is the news, unless they are parallel tips. */
function promoteFirstBullet(statements: Statement[], intent: Intent): Statement[] {
  const [first, ...rest] = statements;
  return first?.listStyle === 'bullet' && intent !== 'tip' && intent !== 'update'
    ? [{ ...first, listStyle: null }, ...rest]
    : statements;
}

/** Plans a post around the user's own statements: the first in the hook, the rest in the caption. */
export function planStatementPost(
  { postType, photoTopics = [] }: WritingRequest,
  idea: ParsedIdea,
  intent: Intent,
  style: Style,
): PostPlan {
  const { lexicon, patterns } = style.pack;
  const statements = promoteFirstBullet(idea.statements, intent).map(statement =>
    completeFragment(statement, style),
  );
  const { lead, body } = selectLead(statements, style);
  const foundTopic = statements[0] && findTopic(statements[0], lexicon);
  const topic = foundTopic && cleanText(foundTopic, lexicon.spelling);
  const closing = writeClosing(
    { intent, postType, statements, topic, isRequired: body.length === 0 },
    style,
  );
  // "Not vegan" must not be tagged #vegan, and bad news needs no tags beyond the niche's.
  const taggedStatements =
    style.tone === 'serious'
      ? []
      : statements.filter(({ isNegated }) => !isNegated || intent === 'tip');
  return {
    hooks: lead ? writeLeadHooks(lead, intent, style) : writeStandaloneHooks(topic, intent, style),
    blocks: [
      ...appendParagraph(layOutStatements(body, postType, style), closing, style),
      ...writeBusinessLines({ intent, postType, statements }, style),
    ],
    ctas: writeCtas(intent, style),
    ...planHashtags(
      {
        text: taggedStatements.map(({ text }) => text).join('\n'),
        topics: photoTopics,
        intentHashtags: patterns.intents[intent].hashtags,
        typedHashtags: idea.hashtags,
      },
      style,
    ),
  };
}

/** Prefers an angle of the requested post type; a lesson also gives any other type substance. */
function selectAngle(
  topic: string,
  { postType, niche, language, recentPatternIds = [] }: WritingRequest,
  style: Style,
): IdentifiedAngle | undefined {
  if (style.layout === 'overlay' || style.limits.captionMax < MIN_ANGLE_CAPTION_MAX)
    return undefined;
  const angles = findAnglesByTopic(topic, niche, language);
  const sameTypeAngles = angles.filter(angle => angle.postType === postType);
  const candidates =
    sameTypeAngles.length > 0 ? sameTypeAngles : angles.filter(angle => angle.postType === 'teach');
  return orderByFreshness(candidates, style.seed, recentPatternIds)[0];
}

/** Plans a post for a bare topic or a photo, drawing on a niche angle about it if there is one. */
export function planTopicPost(request: WritingRequest, idea: ParsedIdea, style: Style): PostPlan {
  const { postType, photoTopics = [] } = request;
  const { spelling } = style.pack.lexicon;
  const topics = [
    ...idea.statements.map(({ text }) => text),
    ...photoTopics.map(text => cleanText(separateHashtags(text.replace(/^#/, '')).text, spelling)),
  ].filter(Boolean);
  const topic = topics[0] ?? idea.hashtags[0];
  const angle = selectAngle(topic ?? '', request, style);
  const intent = angle && postType !== 'soft_sell' ? ANGLE_INTENTS[angle.postType] : 'topic';
  const closingRequest = { intent, postType, statements: [], topic, isRequired: true };
  return {
    hooks: writeStandaloneHooks(topic, 'topic', style),
    blocks: [
      ...(angle ? layOutAngle(angle, true, style) : []),
      ...(angle?.postType === postType ? [] : writeClosing(closingRequest, style)),
      ...writeBusinessLines(closingRequest, style),
    ],
    ctas: writeCtas(intent, style),
    ...planHashtags({ text: topics.join('\n'), topics, typedHashtags: idea.hashtags }, style),
  };
}
