import type { PostType } from '../posts/post';
import type { Statement } from './parseIdea';
import type { Block } from './postPlan';
import { capitalizeText, hasTerminator, toSentence } from './prose';
import type { Style } from './style';

const PARAGRAPH_SEPARATORS = { none: ' ', single: '\n', double: '\n\n' } as const;
/** Sentences per paragraph: a story flows, while a lesson takes one point at a time. */
const PARAGRAPH_SIZES: Record<PostType, number> = { story: 4, engage: 3, soft_sell: 2, teach: 1 };

export function getParagraphSeparator({ layout, voice }: Style): Block['separator'] {
  if (layout === 'overlay' || layout === 'compact') return ' ';
  return layout === 'short' && voice.lineBreaks === 'double'
    ? '\n'
    : PARAGRAPH_SEPARATORS[voice.lineBreaks];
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

/** Lays out the user's statements as paragraphs and lists. */
export function layOutStatements(
  statements: Statement[],
  postType: PostType,
  style: Style,
): Block[] {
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
    const isHeading =
      !statement.listStyle &&
      statements[index + 1]?.listStyle &&
      !hasTerminator(statement.text) &&
      !statement.text.includes(':');
    const text = isHeading
      ? capitalizeText(statement.text) + style.pack.lexicon.spelling.colon
      : formatStatement(statement, itemNumber, style);
    return { text, role, separator };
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
