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
  'event',
  'launch',
  'showcase',
  'behindTheScenes',
];

const MAX_TOPIC_WORDS = 4;

function findPositiveIntent(
  statements: Statement[],
  allStatements: Statement[],
  { signals }: Lexicon,
): Intent | undefined {
  const searchText = joinSearchTexts(
    statements.filter(({ isNegated, isQuestion }) => !isNegated && !isQuestion),
  );
  const isUpcoming = () =>
    allStatements.some(
      ({ factKinds }) => factKinds.includes('date') || factKinds.includes('time'),
    ) && !hasCue(joinSearchTexts(allStatements), signals.pastMarkers);
  return POSITIVE_INTENTS.find(
    intent => hasCue(searchText, signals.intents[intent]) && (intent !== 'event' || isUpcoming()),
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

/** Bad news anywhere in the idea overrides good news: a flat post is better than a tactless one. */
export function classifyIntent({ statements, preamble }: ParsedIdea, lexicon: Lexicon): Intent {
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
  if (hasCue(searchText, cues.apology)) return 'apology';

  const positiveIntent =
    findPositiveIntent([lead], statements, lexicon) ??
    findPositiveIntent(statements, statements, lexicon);
  if (isTip && positiveIntent !== 'offer' && positiveIntent !== 'event') return 'tip';
  if (hasCue(searchText, cues.notice) && !(isAlone && lead.isQuestion)) return 'notice';
  if (hasCue(searchText, cues.setback) && !lead.isQuestion) {
    return positiveIntent && positiveIntent !== 'behindTheScenes' ? 'update' : 'setback';
  }
  if (positiveIntent) return positiveIntent;
  if (statements.at(-1)?.isQuestion) return 'question';
  if (lead.isQuestion && hasCue(searchText, lexicon.signals.themes.comment)) return 'question';
  return isAlone && isNounPhrase(lead, lexicon) ? 'topic' : 'update';
}

/**
 * Returns the intent whose hooks may frame `lead`. In "It's freezing. 20% off soup" the offer is
 * not in the first statement, which must not be announced as good news.
 */
export function selectHookIntent(lead: Statement, intent: Intent, { signals }: Lexicon): Intent {
  if (lead.isQuestion && intent !== 'somber') return 'question';
  if (intent === 'question') return 'update';
  const positiveIntent = POSITIVE_INTENTS.find(candidate => candidate === intent);
  return positiveIntent && !hasCue(lead.searchText, signals.intents[positiveIntent])
    ? 'update'
    : intent;
}
