import { hasCue, toSearchText } from './cues';
import { isDateOrTime } from './facts';
import type { Lexicon } from './lexicon';
import type { SplitContext } from './splitSentences';
import { splitAtDashes, splitRunOn, splitSentences } from './splitSentences';

export interface Segment {
  text: string;
  /** Null outside a list. */
  listStyle: 'bullet' | 'number' | null;
}

const BULLET_MARKER = /^(?:[-–—*] ?(?!\d)|[-–—*] |[•·▪✓✔] ?)/;
const NUMBER_MARKER = /(?:^|\s)(\d{1,2})(?:\. |\) ?)(?=(\S+))/g;
const MIN_INLINE_ITEMS = 3;

function toItems(texts: string[], listStyle: Segment['listStyle']): Segment[] {
  return texts.map(text => ({ text, listStyle }));
}

function toProse(text: string, context: SplitContext): Segment[] {
  return toItems(splitRunOn(text, context), null);
}

/** True for "3 rye tips" when that many items follow. */
function isListTitle(text: string, itemCount: number, { signals }: Lexicon): boolean {
  return Number(/\d+/.exec(signals.titleCount.exec(text)?.[0] ?? '')?.[0]) === itemCount;
}

/** The last "and" separates items only after a comma, or when `heading` announces one more item. */
function splitItems(text: string, heading: string, { grammar }: Lexicon): string[] {
  const items = text.split(/[,;] /);
  const words = items.pop()?.split(' ') ?? [];
  const andIndex = words.findIndex(word => grammar.andWords.includes(word));
  const isAnnounced = Number(/\d+/.exec(heading)?.[0]) === items.length + 2;
  const lastItems =
    andIndex === 0 || (andIndex > 0 && isAnnounced)
      ? [words.slice(0, andIndex), words.slice(andIndex + 1)]
      : [words];
  return [...items, ...lastItems.map(itemWords => itemWords.join(' '))].filter(Boolean);
}

/** A closing request ("DM to order") follows the list instead of being its last item. */
function toInlineList(heading: string, items: string[], context: SplitContext): Segment[] | null {
  if (items.length < MIN_INLINE_ITEMS) return null;
  const { grammar, signals } = context.lexicon;
  const searchTexts = items.map(toSearchText);
  const itemCount = items.length - Number(hasCue(searchTexts.at(-1) ?? '', signals.themes.contact));
  const itemsText = searchTexts.slice(0, itemCount).join('');
  const isSentence =
    !isListTitle(heading, itemCount, context.lexicon) &&
    (hasCue(itemsText, grammar.continuations) || hasCue(itemsText, grammar.subordinators));
  // In "Bled, Bohinj and Piran, 310 euros" the enumeration ends before the last part.
  const endsEarly = hasCue(searchTexts.slice(1, itemCount - 1).join(''), grammar.andWords);
  if (itemCount < MIN_INLINE_ITEMS || isSentence || endsEarly || items.at(-1)?.endsWith('?'))
    return null;
  return [
    ...toProse(heading, context),
    ...toItems(items.slice(0, itemCount), 'bullet'),
    ...toProse(items.slice(itemCount).join(', '), context),
  ];
}

function findCommaList(sentence: string, context: SplitContext): Segment[] | null {
  if (!sentence.includes(', ') && !sentence.includes('; ')) return null;
  const [, heading = '', separator = '', rest = ''] =
    /^(.+?)( ?: | [-–—] |, )(.+)$/.exec(sentence) ?? [];
  const items = splitItems(rest, heading, context.lexicon);
  const isHeading = separator !== ', ' || isListTitle(heading, items.length, context.lexicon);
  return isHeading ? toInlineList(heading, items, context) : null;
}

function splitSentence(sentence: string, context: SplitContext): Segment[] {
  const [heading = '', ...parts] = splitAtDashes(sentence, context.lexicon);
  const list = toInlineList(heading, parts, context) ?? findCommaList(sentence, context);
  if (list) return list;
  const { continuations } = context.lexicon.grammar;
  const isOneSentence = hasCue(parts.map(toSearchText).join(''), continuations);
  return (isOneSentence ? [sentence] : [heading, ...parts]).flatMap(part => toProse(part, context));
}

function splitLines(text: string, context: SplitContext): Segment[] {
  const lines = text.split('\n').map(line => line.trim());
  const hasBullets = lines.some(line => BULLET_MARKER.test(line));
  let isAfterHeading = false;
  return lines.flatMap(line => {
    const isItem = BULLET_MARKER.test(line) || (isAfterHeading && !line.endsWith(':'));
    isAfterHeading = !hasBullets && line !== '' && (isAfterHeading || line.endsWith(':'));
    if (isItem) return toItems([line.replace(BULLET_MARKER, '')], 'bullet');
    return splitSentences(line, context.lexicon).flatMap(sentence =>
      splitSentence(sentence, context),
    );
  });
}

/** Returns the markers "1.", "2.", … in sequence. An ordinal before a month is a date. */
function findNumberMarkers(text: string, lexicon: Lexicon): RegExpExecArray[] {
  const markers: RegExpExecArray[] = [];
  for (const match of text.matchAll(NUMBER_MARKER)) {
    const isDate = lexicon.spelling.hasOrdinalPeriod && isDateOrTime(match[2] ?? '', lexicon);
    if (Number(match[1]) === markers.length + 1 && !isDate) markers.push(match);
  }
  return markers.length >= 2 ? markers : [];
}

/** Splits cleaned `text` into statements and list items. Some may be empty. */
export function splitIdea(text: string, context: SplitContext): Segment[] {
  const markers = findNumberMarkers(text, context.lexicon);
  const numberedSegments = markers.flatMap((marker, index) => {
    const [item = '', ...lines] = text
      .slice(marker.index + marker[0].length, markers[index + 1]?.index)
      .split('\n');
    return [...toItems([item], 'number'), ...splitLines(lines.join('\n'), context)];
  });
  return [...splitLines(text.slice(0, markers[0]?.index), context), ...numberedSegments];
}
