import type { Spelling } from './lexicon';

// URLs, e-mail addresses, mentions, markup and dotted abbreviations are never respelled or recased.
const LITERAL_MARKER = /[@#{}<>_\\]|:\/\/|[a-z\d]\.[a-z]/i;
const TERMINAL_CHARACTER =
  /(?:[.!?…:](?:["'”’)]|\s?»)?|[\uFE0F\u2600-\u27BF\u2B50\uDC00-\uDFFF]|[:;]-?[()]|<3)$/;

/** Applies `transform` to each run of ordinary words in `text`. */
export function mapProse(text: string, transform: (prose: string) => string): string {
  if (!LITERAL_MARKER.test(text)) return transform(text);
  let result = '';
  let prose = '';
  for (const token of text.split(/(\s+)/)) {
    if (LITERAL_MARKER.test(token)) {
      result += transform(prose) + token;
      prose = '';
    } else {
      prose += token;
    }
  }
  return result + transform(prose);
}

/** Leaves a literal and a word with inner capitals ("iPhone") as they are. */
export function capitalizeText(text: string): string {
  return text.replace(/^([¿¡"“„«(\s]*)(\S+)/, (match, opening: string, word: string) => {
    const rest = word.slice(1);
    if (LITERAL_MARKER.test(word) || /^[A-Z]/.test(rest)) return match;
    // The Dutch digraph "ij" takes two capitals.
    return opening + word.replace(/^(?:ij|.)/, initial => initial.toUpperCase());
  });
}

/** True after sentence punctuation, a colon, an emoji or an emoticon. */
export function hasTerminator(text: string): boolean {
  return TERMINAL_CHARACTER.test(text.slice(-3));
}

export function toSentence(text: string): string {
  return capitalizeText(hasTerminator(text) ? text : `${text}.`);
}

/** Replaces the final punctuation of `text` with `marks`, keeping an opening mark that it has. */
export function applyMarks(text: string, [opening, closing]: Spelling['questionMarks']): string {
  return (text.includes(opening) ? '' : opening) + text.replace(/\s?[.!?]$/, '') + closing;
}

export function isLiteral(word: string): boolean {
  return LITERAL_MARKER.test(word);
}

/** Whether a period after `word` belongs to it, as in "approx.", "z.B." and "3. März". */
export function isAbbreviation(word: string, spelling: Spelling): boolean {
  const stem = word.replace(/^\(|^[a-z]+['’]/i, '').toLowerCase();
  const isOrdinal =
    spelling.hasOrdinalPeriod && /^(?:\d{1,2}\.[-–/+]?)*(?:\d{1,2}|\d00+)$/.test(stem);
  return isOrdinal || spelling.abbreviations.includes(stem) || /^[a-z](?:\.[a-z])+$/.test(stem);
}
