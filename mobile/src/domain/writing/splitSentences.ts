import { hasCue, hasCueAnywhere, toSearchText } from './cues';
import { findFactKinds, isDateOrTime } from './facts';
import type { Lexicon } from './lexicon';
import { countWords, isStopWord } from './words';

const DASH = /^[-–—•|](?: |$)/;
const BARE_PRICE = /^(?:R?[$€£] ?[\d.,]+|[\d.,]+\s?(?:€|[Ee]uros?))\.?$/;
const FINISHED_SENTENCE = /^[¿¡]?[A-ZÀ-Þ].*[.!?]$/;
const MIN_CLAUSE_WORDS = 3;
const MAX_NOTE_WORDS = 8;
const MIN_RAMBLE_WORDS = 24;
const MIN_RAMBLE_PART_WORDS = 8;

function isSentenceEnd(word: string, nextWord: string, { spelling }: Lexicon): boolean {
  if (!/[.!?]$/.test(word) || !/^[\wÀ-ž¿¡"“„«$€£@]/.test(nextWord)) return false;
  if (!word.endsWith('.')) return true;
  const stem = word.slice(0, -1).replace(/^\(/, '').toLowerCase();
  const isOrdinal =
    spelling.hasOrdinalPeriod && /^(?:\d{1,2}\.[-–/+]?)*(?:\d{1,2}|\d00+)$/.test(stem);
  return !isOrdinal && !spelling.abbreviations.includes(stem) && !/^[a-z](?:\.[a-z])+$/.test(stem);
}

/** Splits `text` before each word at which `isBoundary` holds, given the words since the last. */
function splitWords(
  text: string,
  isBoundary: (words: string[], index: number, startIndex: number) => boolean,
): string[] {
  const words = text.split(' ');
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 1; index <= words.length; index += 1) {
    if (index === words.length || isBoundary(words, index, startIndex)) {
      parts.push(words.slice(startIndex, index).join(' '));
      startIndex = index;
    }
  }
  return parts;
}

/** Splits one line at its punctuation. "7.30am", "z.B." and "3. März" end no sentence. */
export function splitSentences(line: string, lexicon: Lexicon): string[] {
  return splitWords(line, (words, index) =>
    isSentenceEnd(words[index - 1] ?? '', words[index] ?? '', lexicon),
  );
}

/** True in "9 - 5" and "Monday - Friday", but not in "starts May 6 - 3 classes - £40". */
function isRangeDash(words: string[], index: number, lexicon: Lexicon): boolean {
  const [from = '', , to = '', unit = '-'] = words.slice(index - 1, index + 3);
  if (!/\d/.test(from + to)) return isDateOrTime(from, lexicon) && isDateOrTime(to, lexicon);
  const isNumeric =
    /\d/.test(from) && /^[$€£]?\d/.test(to) && /[$€£]/.test(from) === /[$€£]/.test(to);
  const isOnlyDash = words.filter(word => DASH.test(word)).length === 1;
  return isNumeric && (isOnlyDash || DASH.test(unit) || isDateOrTime(`${to} ${unit}`, lexicon));
}

/** Splits at spaced dashes, bullets and bars. */
export function splitAtDashes(text: string, lexicon: Lexicon): string[] {
  if (!/ [-–—•|] /.test(text)) return [text];
  const parts = splitWords(
    text,
    (words, index) => DASH.test(words[index] ?? '') && !isRangeDash(words, index, lexicon),
  );
  return parts.map(part => part.replace(DASH, ''));
}

function hasOpenBracket(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')') || text.split(/["“”„«»]/).length % 2 === 0;
}

/** A comma that is kept is never wrong, so it becomes a sentence end only on clear evidence. */
function isCommaSplice(left: string, right: string, lexicon: Lexicon): boolean {
  const { grammar } = lexicon;
  if ((countWords(left) < 2 && !/\d/.test(left)) || hasOpenBracket(left)) return false;
  const leftText = toSearchText(left);
  if (!left.includes(', ') && hasCue(leftText, grammar.subordinators)) return false;

  const rightText = toSearchText(right);
  if (hasCue(rightText, grammar.runOnOpeners)) return true;
  if (hasCue(rightText, grammar.continuations)) return false;
  // In "my mother, who taught me to sew, retired" the verb belongs to the first segment.
  const startsWithVerb = hasCue(toSearchText(right.split(' ')[0] ?? ''), grammar.finiteVerbs);
  if (startsWithVerb && left.includes(', ') && !hasCue(rightText, grammar.questionOpeners))
    return false;
  if (countWords(left) < MIN_CLAUSE_WORDS && isStopWord(left.split(' ')[0] ?? '', grammar))
    return false;
  return (
    hasCue(rightText, grammar.sentenceOpeners) ||
    hasCue(rightText, grammar.questionOpeners) ||
    (countWords(right) >= MIN_CLAUSE_WORDS && hasCue(rightText, grammar.finiteVerbs)) ||
    findFactKinds(right, rightText, lexicon).some(kind =>
      kind === 'quantity'
        ? !left.includes(', ') && countWords(left) >= MIN_CLAUSE_WORDS
        : !BARE_PRICE.test(right),
    )
  );
}

function splitRunOn(text: string, { grammar }: Lexicon): string[] {
  if (!hasCueAnywhere(toSearchText(text), grammar.runOnOpeners)) return [text];
  return splitWords(text, (words, index, startIndex) => {
    const previousWord = words[index - 1] ?? '';
    return (
      index - startIndex >= 2 &&
      !/['’,:&+]/.test(previousWord) &&
      !isStopWord(previousWord, grammar) &&
      hasCue(toSearchText(words.slice(index, index + 4).join(' ')), grammar.runOnOpeners) &&
      !hasCue(toSearchText(words.slice(startIndex, index).join(' ')), grammar.subordinators)
    );
  });
}

/** Splits a very long sentence at conjunctions that start a main clause. */
function splitRamble(text: string, { grammar }: Lexicon): string[] {
  if (countWords(text) < MIN_RAMBLE_WORDS) return [text];
  const conjunctions = [...grammar.andWords, ...grammar.butWords];
  const parts = splitWords(text, (words, index, startIndex) => {
    if (index - startIndex < MIN_RAMBLE_PART_WORDS || !conjunctions.includes(words[index] ?? ''))
      return false;
    const getNextWords = (offset: number) =>
      toSearchText(words.slice(index + offset, index + 6).join(' '));
    const hasSubject =
      isStopWord(words[index + 1] ?? '', grammar) && hasCue(getNextWords(3), grammar.finiteVerbs);
    return hasSubject || hasCue(getNextWords(1), grammar.subjectOpeners);
  });
  return parts.map(part =>
    part.replace(/^(\S+) /, (match, word: string) =>
      grammar.andWords.includes(word) ? '' : match,
    ),
  );
}

/** Splits a sentence that strings several statements together with commas or with nothing. */
export function splitClauses(sentence: string, lexicon: Lexicon): string[] {
  // A writer who set the capital and the period has also set the commas.
  const isProse = sentence.includes(', ') || countWords(sentence) > MAX_NOTE_WORDS;
  if (isProse && FINISHED_SENTENCE.test(sentence)) return [sentence];
  const [firstSegment = '', ...segments] = sentence.split(/[,;] /);
  const clauses: string[] = [];
  let clause = firstSegment;
  for (const segment of segments) {
    if (isCommaSplice(clause, segment, lexicon)) {
      clauses.push(clause);
      clause = segment;
    } else {
      clause += `, ${segment}`;
    }
  }
  return [...clauses, clause]
    .flatMap(text => splitRunOn(text, lexicon))
    .flatMap(text => splitRamble(text, lexicon));
}
