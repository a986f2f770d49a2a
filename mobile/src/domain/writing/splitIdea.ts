import { hasCue, toSearchText } from './cues';
import { isDateOrTime } from './facts';
import type { Lexicon } from './lexicon';
import { splitAtDashes, splitSentences } from './splitSentences';

export interface Segment {
  text: string;
  /** Null outside a list. */
  listStyle: 'bullet' | 'number' | null;
}

const BULLET_MARKER = /^(?:[-–—*] ?(?!\d)|[-–—*] |[•·▪✓✔] ?)/;
const NUMBER_MARKER = /(?:^|\s)(\d{1,2})(?:\. |\) ?)(?=(\S+))/g;
const MIN_INLINE_ITEMS = 3;

function toSegments(texts: string[], listStyle: Segment['listStyle']): Segment[] {
  return texts.map(text => ({ text, listStyle }));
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
function toInlineList(heading: string, items: string[], lexicon: Lexicon): Segment[] | null {
  if (items.length < MIN_INLINE_ITEMS) return null;
  const { grammar, signals } = lexicon;
  const searchTexts = items.map(toSearchText);
  const itemCount = items.length - Number(hasCue(searchTexts.at(-1) ?? '', signals.themes.contact));
  const itemsText = searchTexts.slice(0, itemCount).join('');
  const isSentence =
    !isListTitle(heading, itemCount, lexicon) &&
    (hasCue(itemsText, grammar.continuations) || hasCue(itemsText, grammar.subordinators));
  // In "Bled, Bohinj and Piran, 310 euros" the enumeration ends before the last part.
  const endsEarly = hasCue(searchTexts.slice(1, itemCount - 1).join(''), grammar.andWords);
  if (itemCount < MIN_INLINE_ITEMS || isSentence || endsEarly || items.at(-1)?.endsWith('?'))
    return null;
  return [
    { text: heading, listStyle: null },
    ...toSegments(items.slice(0, itemCount), 'bullet'),
    { text: items.slice(itemCount).join(', '), listStyle: null },
  ];
}

function findCommaList(sentence: string, lexicon: Lexicon): Segment[] | null {
  if (!sentence.includes(', ') && !sentence.includes('; ')) return null;
  const [, heading = '', separator = '', rest = ''] =
    /^(.+?)( ?: | [-–—] |, )(.+)$/.exec(sentence) ?? [];
  const items = splitItems(rest, heading, lexicon);
  const isHeading = separator !== ', ' || isListTitle(heading, items.length, lexicon);
  return isHeading ? toInlineList(heading, items, lexicon) : null;
}

function splitSentence(sentence: string, lexicon: Lexicon): Segment[] {
  const [heading = '', ...parts] = splitAtDashes(sentence, lexicon);
  const list = toInlineList(heading, parts, lexicon) ?? findCommaList(sentence, lexicon);
  if (list) return list;
  const { continuations } = lexicon.grammar;
  const isOneSentence = hasCue(parts.map(toSearchText).join(''), continuations);
  return toSegments(isOneSentence ? [sentence] : [heading, ...parts], null);
}

function splitLines(text: string, lexicon: Lexicon): Segment[] {
  const lines = text.split('\n').map(line => line.trim());
  const hasBullets = lines.some(line => BULLET_MARKER.test(line));
  let isAfterHeading = false;
  return lines.flatMap(line => {
    const isItem = BULLET_MARKER.test(line) || (isAfterHeading && !line.endsWith(':'));
    isAfterHeading = !hasBullets && line !== '' && (isAfterHeading || line.endsWith(':'));
    if (isItem) return toSegments([line.replace(BULLET_MARKER, '')], 'bullet');
    return splitSentences(line, lexicon).flatMap(sentence => splitSentence(sentence, lexicon));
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

/** Splits cleaned `text` into statements and list items, by what the user typed. Some may be empty. */
export function splitIdea(text: string, lexicon: Lexicon): Segment[] {
  const markers = findNumberMarkers(text, lexicon);
  const numberedSegments = markers.flatMap((marker, index) => {
    const [item = '', ...lines] = text
      .slice(marker.index + marker[0].length, markers[index + 1]?.index)
      .split('\n');
    return [...toSegments([item], 'number'), ...splitLines(lines.join('\n'), lexicon)];
  });
  return [...splitLines(text.slice(0, markers[0]?.index), lexicon), ...numberedSegments];
}
