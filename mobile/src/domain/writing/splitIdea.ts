import { hasCue, toSearchText } from './cues';
import { isDateOrTime } from './facts';
import type { Lexicon } from './lexicon';
import { splitAtDashes, splitClauses, splitSentences } from './splitSentences';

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

function toProse(text: string, lexicon: Lexicon): Segment[] {
  return toItems(splitClauses(text, lexicon), null);
}

function isTitle(text: string, { signals }: Lexicon): boolean {
  return hasCue(toSearchText(text), signals.intents.openTopic);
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
  const { continuations, runOnOpeners, subordinators } = lexicon.grammar;
  const searchTexts = items.map(toSearchText);
  const requestIndex = searchTexts.findIndex(text => hasCue(text, runOnOpeners));
  const itemCount = requestIndex === -1 ? items.length : requestIndex;
  const itemsText = searchTexts.slice(0, itemCount).join('');
  const isSentence =
    !isTitle(heading, lexicon) &&
    (hasCue(itemsText, continuations) || hasCue(itemsText, subordinators));
  if (itemCount < MIN_INLINE_ITEMS || isSentence || items.at(-1)?.endsWith('?')) return null;
  return [
    ...toProse(heading, lexicon),
    ...toItems(items.slice(0, itemCount), 'bullet'),
    ...toProse(items.slice(itemCount).join(', '), lexicon),
  ];
}

function findCommaList(sentence: string, lexicon: Lexicon): Segment[] | null {
  if (!sentence.includes(', ') && !sentence.includes('; ')) return null;
  const [, heading = '', separator = '', rest = ''] =
    /^(.+?)( ?: | [-–—] |, )(.+)$/.exec(sentence) ?? [];
  const isHeading = separator !== ', ' || isTitle(heading, lexicon);
  return isHeading ? toInlineList(heading, splitItems(rest, heading, lexicon), lexicon) : null;
}

function splitSentence(sentence: string, lexicon: Lexicon): Segment[] {
  const [heading = '', ...parts] = splitAtDashes(sentence, lexicon);
  const list = toInlineList(heading, parts, lexicon) ?? findCommaList(sentence, lexicon);
  if (list) return list;
  const isOneSentence = hasCue(parts.map(toSearchText).join(''), lexicon.grammar.continuations);
  return (isOneSentence ? [sentence] : [heading, ...parts]).flatMap(part => toProse(part, lexicon));
}

function splitLines(text: string, lexicon: Lexicon): Segment[] {
  const lines = text.split('\n').map(line => line.trim());
  const hasBullets = lines.some(line => BULLET_MARKER.test(line));
  let isAfterHeading = false;
  return lines.flatMap(line => {
    const isItem = BULLET_MARKER.test(line) || (isAfterHeading && !line.endsWith(':'));
    isAfterHeading = !hasBullets && line !== '' && (isAfterHeading || line.endsWith(':'));
    if (isItem) return toItems([line.replace(BULLET_MARKER, '')], 'bullet');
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

/** Splits cleaned `text` into statements and list items. Some may be empty. */
export function splitIdea(text: string, lexicon: Lexicon): Segment[] {
  const markers = findNumberMarkers(text, lexicon);
  const numberedSegments = markers.flatMap((marker, index) => {
    const [item = '', ...lines] = text
      .slice(marker.index + marker[0].length, markers[index + 1]?.index)
      .split('\n');
    return [...toItems([item], 'number'), ...splitLines(lines.join('\n'), lexicon)];
  });
  return [...splitLines(text.slice(0, markers[0]?.index), lexicon), ...numberedSegments];
}
