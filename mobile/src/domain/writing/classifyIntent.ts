import type { PostType } from '../posts/post';
import { hasCue, toSearchText } from './cues';
import type { CueIntent, Intent } from './intent';
import type { Lexicon } from './lexicon';
import type { ParsedIdea, Statement } from './parseIdea';
import { hasTerminator } from './prose';
import { countWords } from './words';

/** Most specific first: "thanks for 1,000 followers, here is 10% off" is a milestone. */
const POSITIVE_INTENTS: CueIntent[] = [
  'giveaway',
  'hiring',
  'milestone',
  'thanks',
  'offer',
  'booking',
  'behindTheScenes',
  'event',
  'introduction',
  'launch',
  'showcase',
  'product',
  'wishes',
];
/** The intents whose cues are reliable even after the first statement. */
const SALES_INTENTS: CueIntent[] = ['giveaway', 'hiring', 'offer', 'booking', 'product'];

const MAX_TOPIC_WORDS = 4;
const MAX_TEASER_WORDS = 3;
const LONG_STORY_STATEMENT_COUNT = 4;

function findPositiveIntent(statements: Statement[], { signals }: Lexicon): Intent | undefined {
  const isUpcoming = () =>
    statements.some(({ factKinds }) => factKinds.includes('date') || factKinds.includes('time')) &&
    !hasCue(joinSearchTexts(statements), signals.pastMarkers);
  const findIntent = (intents: CueIntent[], candidates: Statement[]) => {
    const searchText = joinSearchTexts(
      candidates.filter(({ isNegated, isQuestion }) => !isNegated && !isQuestion),
    );
    return intents.find(
      intent => hasCue(searchText, signals.intents[intent]) && (intent !== 'event' || isUpcoming()),
    );
  };
  const [lead] = statements;
  const isTeaser = lead && (lead.isQuestion || countWords(lead.text) <= MAX_TEASER_WORDS);
  return (
    findIntent(POSITIVE_INTENTS, statements.slice(0, isTeaser ? 2 : 1)) ??
    findIntent(SALES_INTENTS, statements)
  );
}

export function joinSearchTexts(statements: readonly Statement[]): string {
  return statements.map(({ searchText }) => searchText).join('');
}

function isNounPhrase(
  { text, searchText, factKinds, isNegated }: Statement,
  { grammar, voiceMarkers }: Lexicon,
): boolean {
  return (
    countWords(text) <= MAX_TOPIC_WORDS &&
    !hasTerminator(text) &&
    !isNegated &&
    factKinds.length === 0 &&
    ![grammar.finiteVerbs, grammar.sentenceOpeners, voiceMarkers.greetings].some(cues =>
      hasCue(searchText, cues),
    )
  );
}

/** Without a cue, the tense and the user's choice of post type are the best evidence left. */
function classifyByPostType(
  statements: Statement[],
  postType: PostType,
  { grammar, signals, voiceMarkers }: Lexicon,
): Intent {
  const leadText = joinSearchTexts(statements.slice(0, 1));
  const factKinds = statements.flatMap(statement => statement.factKinds);
  if (hasCue(leadText, signals.pastMarkers)) return 'anecdote';

  const isPersonal =
    hasCue(leadText, voiceMarkers.singular) || hasCue(leadText, voiceMarkers.plural);
  const hasPrice = factKinds.includes('price');
  const isTimeless = !factKinds.includes('date') || statements.some(({ listStyle }) => listStyle);
  if (postType === 'teach' && !isPersonal && !hasPrice && isTimeless) return 'tip';
  // A whole sentence without a price or link may be bad news that no cue recognised.
  const isListing = hasPrice || factKinds.includes('url') || !hasCue(leadText, grammar.finiteVerbs);
  const isForSale =
    postType === 'soft_sell' ? isListing : hasPrice && postType === 'engage' && !isPersonal;
  return isForSale && !statements[0]?.isNegated ? 'product' : 'update';
}

/** Bad news anywhere in the idea overrides good news: a flat post is better than a tactless one. */
export function classifyIntent(
  { statements, preamble }: ParsedIdea,
  postType: PostType,
  lexicon: Lexicon,
): Intent {
  const [lead] = statements;
  if (!lead) return 'topic';
  const cues = lexicon.signals.intents;
  const searchText = joinSearchTexts(statements);
  const isAlone = statements.length === 1;
  const isTitle = !lead.isQuestion && hasCue(lead.searchText, cues.openTopic);

  if (hasCue(searchText, cues.somber)) return 'somber';
  if (isTitle && isAlone && !/[:,–]| - /.test(lead.text)) return 'openTopic';
  const isTip = hasCue(toSearchText(preamble) + lead.searchText, cues.tip);
  if (isTitle && isTip) return 'tip';
  // A mishap in the middle of a long story does not set its tone.
  const isLongStory = postType === 'story' && statements.length >= LONG_STORY_STATEMENT_COUNT;
  const toneText = isLongStory ? joinSearchTexts(statements.slice(0, 2)) : searchText;
  if (hasCue(toneText, cues.apology)) return 'apology';

  const positiveIntent = findPositiveIntent(statements, lexicon);
  if (isTip && !positiveIntent) return 'tip';
  const isNotice = hasCue(toneText, cues.notice) && !(isAlone && lead.isQuestion);
  const isSetback = hasCue(toneText, cues.setback) && !lead.isQuestion;
  const isTopic = isAlone && isNounPhrase(lead, lexicon);
  // Advice often names the trouble that it prevents.
  if ((isNotice || isSetback) && classifyByPostType(statements, postType, lexicon) === 'tip') {
    return isTopic ? 'topic' : 'tip';
  }
  if (isNotice) return 'notice';
  if (isSetback)
    return positiveIntent && positiveIntent !== 'behindTheScenes' ? 'update' : 'setback';
  if (positiveIntent) return positiveIntent;
  if (statements.at(-1)?.isQuestion) return 'question';
  const expectsReplies =
    postType === 'engage' || hasCue(searchText, lexicon.signals.themes.comment);
  if (lead.isQuestion && expectsReplies) return 'question';
  return isTopic ? 'topic' : classifyByPostType(statements, postType, lexicon);
}

/**
 * Returns the intent whose hooks may frame `lead`. In "It's freezing. 20% off soup" the offer is
 * not in the first statement, which must not be announced as good news.
 */
export function selectHookIntent(lead: Statement, intent: Intent, { signals }: Lexicon): Intent {
  // "Did you know…?" expects no answer.
  if (lead.isQuestion && intent === 'tip' && hasCue(lead.searchText, signals.intents.tip))
    return intent;
  if (lead.isQuestion && intent !== 'somber') return 'question';
  if (intent === 'question') return 'update';
  if (intent === 'product') return intent;
  const positiveIntent = POSITIVE_INTENTS.find(candidate => candidate === intent);
  return positiveIntent && !hasCue(lead.searchText, signals.intents[positiveIntent])
    ? 'update'
    : intent;
}
