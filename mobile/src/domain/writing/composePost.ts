import { getLanguagePack } from '../../data/languagePacks';
import { MAX_IDEA_LENGTH } from '../posts/post';
import { sliceGraphemes } from '../text/graphemes';
import { listOccasionAngles, type IdentifiedAngle } from './angles';
import { applyVoice } from './applyVoice';
import { classifyIntent } from './classifyIntent';
import { composeAnglePost } from './composeAnglePost';
import { fitPost } from './fitPost';
import type { ParsedIdea, Statement } from './parseIdea';
import { parseIdea } from './parseIdea';
import { planOpenTopicPost } from './planOpenTopicPost';
import { planStatementPost } from './planStatementPost';
import { planTopicPost } from './planTopicPost';
import type { PostPlan } from './postPlan';
import { hasTerminator } from './prose';
import { orderByFreshness } from './rotation';
import type { Style } from './style';
import { createStyle } from './style';
import type { WritingRequest, WrittenPost } from './writingRequest';

/** Fits the shortest hook limit of any network. */
const MAX_TOPIC_LENGTH = 38;

/** Runs the stages that the local engine and the system model share. */
export function analyzeRequest(request: WritingRequest) {
  if (sliceGraphemes(request.idea, MAX_IDEA_LENGTH) !== request.idea) {
    throw new RangeError(`idea must have at most ${MAX_IDEA_LENGTH} graphemes`);
  }
  if ([request.idea, ...(request.photoTopics ?? [])].every(text => text.trim() === '')) {
    throw new RangeError('idea and photoTopics must not both be empty');
  }
  const pack = getLanguagePack(request.language);
  const idea = parseIdea(request.idea, request.postType, pack);
  const classification = classifyIntent(idea, request.postType, pack);
  const ideaText = idea.statements.map(({ text }) => text).join('\n');
  return { idea, style: createStyle(request, classification, ideaText) };
}

function isNounPhrase({ text, factKinds, isNegated }: Statement): boolean {
  return (
    text.length <= MAX_TOPIC_LENGTH &&
    !hasTerminator(text) &&
    !isNegated &&
    !factKinds.includes('price')
  );
}

function planPost(request: WritingRequest, idea: ParsedIdea, style: Style): PostPlan {
  const [category] = idea.statements.length <= 1 ? style.categories : [];
  if (category === 'topic' && idea.statements.every(isNounPhrase))
    return planTopicPost(request, idea, style);
  if (category === 'openTopic') return planOpenTopicPost(request, idea, style);
  return planStatementPost(request, idea, style);
}

/** Prefers an angle of the requested post type, unless a recent post has used it. */
function findOccasionAngle(request: WritingRequest): IdentifiedAngle | undefined {
  const { idea, occasionTags, language, seed, recentPatternIds = [] } = request;
  if (!occasionTags) return undefined;
  const angles = listOccasionAngles({ title: idea, tags: occasionTags }, language);
  return (
    angles.find(
      ({ id, postType }) => postType === request.postType && !recentPatternIds.includes(id),
    ) ?? orderByFreshness(angles, seed, recentPatternIds)[0]
  );
}

/**
 * The local engine. The same request gives the same post.
 * @throws RangeError if `idea` is too long, or if both it and `photoTopics` are empty.
 */
export function composePost(request: WritingRequest): WrittenPost {
  const { idea, style } = analyzeRequest(request);
  const occasionAngle = findOccasionAngle(request);
  if (occasionAngle) return composeAnglePost(occasionAngle, request);
  const plan = planPost(request, idea, style);
  return fitPost(applyVoice(plan, style), style);
}
