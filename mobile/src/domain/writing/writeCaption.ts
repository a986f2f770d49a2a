import type { PostType } from '../posts/post';
import { joinSearchTexts } from './classifyIntent';
import { separateHashtags } from './cleanText';
import { hasCue, toSearchText } from './cues';
import type { Intent } from './intent';
import type { Statement } from './parseIdea';
import type { Template } from './patterns';
import type { Block } from './postPlan';
import { capitalizeText, hasTerminator, toSentence } from './prose';
import type { Style } from './style';
import type { Slots } from './templates';
import { renderTemplates } from './templates';
import { countWords } from './words';

const MAX_DETAIL_WORDS = 7;
const MAX_OVERLAY_CLOSING_LENGTH = 48;
const TERSE_WORDS_PER_SENTENCE = 6;
const PARAGRAPH_SEPARATORS = { none: ' ', single: '\n', double: '\n\n' } as const;
/** Sentences per paragraph: a story flows, while a lesson takes one point at a time. */
const PARAGRAPH_SIZES: Record<PostType, number> = { story: 4, engage: 3, soft_sell: 2, teach: 1 };
/** An idea of this length needs no general closing, unless the post must invite a reply. */
const COMPLETE_STATEMENT_COUNT = 3;
/** Intents that reveal too little about the idea for a general closing to be apt. */
const VAGUE_INTENTS: readonly Intent[] = ['update', 'anecdote', 'tip'];
const INVITING_INTENTS: readonly Intent[] = ['offer', 'launch', 'booking'];

export function getParagraphSeparator({ layout, voice }: Style): Block['separator'] {
  if (layout === 'overlay' || layout === 'compact') return ' ';
  return layout === 'short' && voice.lineBreaks === 'double'
    ? '\n'
    : PARAGRAPH_SEPARATORS[voice.lineBreaks];
}

/** A fragment such as "Saturday 10am" or "£45 per person". */
function isDetail(
  { text, searchText, factKinds, isQuestion, listStyle }: Statement,
  { pack }: Style,
): boolean {
  const { finiteVerbs, sentenceOpeners } = pack.lexicon.grammar;
  return (
    factKinds.length > 0 &&
    !isQuestion &&
    !listStyle &&
    !text.startsWith('…') &&
    countWords(text) <= MAX_DETAIL_WORDS &&
    !hasCue(searchText, finiteVerbs) &&
    (factKinds.includes('price') || !hasCue(searchText, sentenceOpeners))
  );
}

/** Turns consecutive details into a list that can be scanned. A story keeps them as prose. */
function listDetails(statements: Statement[], postType: PostType, style: Style): Statement[] {
  if (
    postType === 'story' ||
    style.tone !== 'bright' ||
    style.layout === 'compact' ||
    style.layout === 'overlay'
  )
    return statements;
  const detailFlags = statements.map(statement => isDetail(statement, style));
  return statements.map((statement, index) =>
    detailFlags[index] && (detailFlags[index - 1] || detailFlags[index + 1])
      ? { ...statement, listStyle: 'bullet' }
      : statement,
  );
}

function formatStatement(
  { text, listStyle, factKinds }: Statement,
  itemNumber: number,
  { layout }: Style,
): string {
  if (listStyle === 'number') return `${itemNumber}. ${capitalizeText(text)}`;
  if (listStyle === 'bullet' && layout !== 'overlay') return `• ${capitalizeText(text)}`;
  // A period directly after a URL is easily copied with it.
  const endsWithUrl = factKinds.includes('url') && /\/\S*$/.test(text);
  return endsWithUrl ? capitalizeText(text) : toSentence(text);
}

/** Lays out the user's statements as paragraphs and lists. The first `leadCount` are no details. */
export function layOutStatements(
  body: Statement[],
  postType: PostType,
  style: Style,
  leadCount = 0,
): Block[] {
  const statements = [
    ...body.slice(0, leadCount),
    ...listDetails(body.slice(leadCount), postType, style),
  ];
  const paragraphSize = style.isProfessional
    ? Math.min(2, PARAGRAPH_SIZES[postType])
    : PARAGRAPH_SIZES[postType];
  const listSeparator = style.layout === 'full' ? '\n\n' : '\n';
  let itemNumber = 0;
  let paragraphLength = 0;

  const selectSeparator = (
    statement: Statement,
    previous: Statement | undefined,
  ): Block['separator'] => {
    if (!previous || style.layout === 'overlay') return ' ';
    if (statement.listStyle || previous.listStyle)
      return statement.listStyle && previous.listStyle ? '\n' : listSeparator;
    if (paragraphLength < paragraphSize) return ' ';
    return paragraphSize === 1 && style.layout !== 'compact' ? '\n' : getParagraphSeparator(style);
  };

  return statements.map((statement, index) => {
    const separator = selectSeparator(statement, statements[index - 1]);
    paragraphLength = separator === ' ' ? paragraphLength + 1 : 1;
    if (statement.listStyle === 'number') itemNumber += 1;
    const role =
      statement.factKinds.length > 0 || statement.isNegated || statement.text.startsWith('…')
        ? 'fact'
        : 'content';
    return { text: formatStatement(statement, itemNumber, style), role, separator };
  });
}

/** Appends `additions` as a new paragraph, which never shares a line with a list item or a URL. */
export function appendParagraph(blocks: Block[], additions: Block[], { layout }: Style): Block[] {
  const [first, ...rest] = additions;
  const last = blocks.at(-1);
  if (!first || !last) return [...blocks, ...additions];
  const needsLineBreak =
    first.separator !== '\n\n' && (!hasTerminator(last.text) || /^(?:•|\d+\.) /.test(last.text));
  return [
    ...blocks,
    needsLineBreak && layout !== 'overlay' ? { ...first, separator: '\n\n' } : first,
    ...rest,
  ];
}

interface ClosingRequest {
  intent: Intent;
  postType: PostType;
  statements: Statement[];
  topic: string | undefined;
  /** True when the caption would otherwise be empty. */
  isRequired: boolean;
}

/** A story has little room and no comments. */
function suitsOverlay(text: string, { pack }: Style): boolean {
  return (
    text.length <= MAX_OVERLAY_CLOSING_LENGTH &&
    !hasCue(toSearchText(text), pack.lexicon.signals.themes.comment)
  );
}

/** Returns the post type's closing sentence, unless the idea already says the same. */
export function writeClosing(
  { intent, postType, statements, topic, isRequired }: ClosingRequest,
  style: Style,
): Block[] {
  const { lexicon, patterns } = style.pack;
  const endsWithQuestion = statements.at(-1)?.isQuestion ?? false;
  const isOverlay = style.layout === 'overlay';
  const isSelfSufficient =
    statements.length >= COMPLETE_STATEMENT_COUNT || VAGUE_INTENTS.includes(intent);
  const isComplete =
    isOverlay ||
    (endsWithQuestion && intent !== 'question') ||
    (isSelfSufficient && postType !== 'engage');
  if (isComplete && !isRequired) return [];

  const searchText = joinSearchTexts(statements);
  const ideaThemes = Object.values(lexicon.signals.themes).filter(cues => hasCue(searchText, cues));
  const closings = renderTemplates(
    patterns.intents[intent].closings[postType],
    { topic },
    style,
    ({ text }) => !isOverlay || suitsOverlay(text, style),
  );
  const newClosings = closings.filter(
    ({ frame }) => !ideaThemes.some(cues => hasCue(toSearchText(frame), cues)),
  );
  const candidates = newClosings.length === 0 && isRequired ? closings : newClosings;
  const shortlist = candidates.slice(0, 2);
  if (style.voice.wordsPerSentence <= TERSE_WORDS_PER_SENTENCE || style.layout !== 'full') {
    shortlist.sort((a, b) => a.text.length - b.text.length);
  }
  return shortlist
    .slice(0, 1)
    .map(({ id, text }) => ({ id, text, role: 'filler', separator: getParagraphSeparator(style) }));
}

/** Returns the business's location and link, for posts that invite the reader to act. */
export function writeBusinessLines(
  { intent, postType, statements }: Omit<ClosingRequest, 'topic' | 'isRequired'>,
  style: Style,
): Block[] {
  const { businessDetails } = style.target;
  const isInviting = postType === 'soft_sell' || INVITING_INTENTS.includes(intent);
  if (!businessDetails || !isInviting || style.tone === 'serious' || style.layout === 'overlay')
    return [];

  const { linkLines, locationLines } = style.pack.patterns;
  const hasOwnLink = statements.some(({ factKinds }) => factKinds.includes('url'));
  const renderLine = (templates: readonly Template[], slots: Slots) =>
    renderTemplates(templates, slots, style).slice(0, 1);
  return [
    // An event may take place somewhere else.
    ...renderLine(locationLines, {
      location: intent === 'event' ? '' : separateHashtags(businessDetails.location).text,
    }),
    ...renderLine(linkLines, { link: hasOwnLink ? '' : businessDetails.link.trim() }),
  ].map(({ id, text }, index) => ({
    id,
    text,
    role: 'detail',
    separator: index === 0 ? '\n\n' : '\n',
  }));
}
