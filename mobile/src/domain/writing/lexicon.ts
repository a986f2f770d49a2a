/**
 * Words or phrases that match whole words, ignoring case, accents and punctuation. A number
 * matches any number, `*` at either end matches the rest of a word, a leading `^` matches the
 * start of a statement and a trailing `$` its end: `^how to`, `10 years`, `cancel*`, `*rabatt`.
 */
export type Cues = readonly string[];

/** The arguments of `String.prototype.replace`. */
export type Replacement = readonly [pattern: RegExp, replacement: string];

/** Words that are a noun in one sentence and a verb or an adjective in another. */
export interface HomographRule {
  words: readonly string[];
  isUsuallyNoun: boolean;
  /** Matches the text around the word, with `_` in its place, where the other reading applies. */
  exceptionContext: RegExp;
}

export interface Spelling {
  /** Lower case, without the final period. That period ends no sentence: `approx`, `z.b`. */
  abbreviations: readonly string[];
  /** True when a number with a period is an ordinal, as in "3. März". */
  hasOrdinalPeriod: boolean;
  /** Whole words, keyed in lower case: missing accents and apostrophes, shorthand, typos. */
  wordRepairs: Readonly<Record<string, string>>;
  /** Repairs that need context, with the `g` flag. They run after `wordRepairs`. */
  phraseRepairs: readonly Replacement[];
  /** Matches the words that the accent model must not produce, as they would change the meaning. */
  unsafeAccents?: RegExp;
  /** Words that are never lower case, correctly spelled: names, acronyms, German nouns. */
  capitalizedWords: readonly string[];
  /** Endings that identify a capitalised word, such as `ung` and `kuchen` in German. */
  capitalizedSuffixes: readonly string[];
  /** Their exceptions. The longest suffix of either list decides; `^` is the start of the word. */
  lowerCaseSuffixes?: readonly string[];
  /** Applied in order, so that a rule sees the capitals of those before it. */
  homographs?: readonly HomographRule[];
  /** Each word of a match is capitalised: street names, names of several words. `g` flag. */
  namePatterns: readonly RegExp[];
  /** Matches an instruction or label at the start of an idea, which is not part of the post. */
  preamble: RegExp;
  /** Turns a fragment into a sentence. Its first letter is lower case. May use template variants. */
  fragmentRewrites: readonly Replacement[];
  /** Opening marks, as in Spanish, and closing marks with any space before them, as in French. */
  questionMarks: readonly [opening: string, closing: string];
  exclamationMarks: readonly [opening: string, closing: string];
  /** With any space before it. */
  colon: string;
  /** True when a statement after a colon keeps its capital, as in German. */
  capitalizesAfterColon: boolean;
}

export interface Grammar {
  /** Articles, prepositions, pronouns, conjunctions and auxiliaries, as single words. */
  stopWords: readonly string[];
  /** What continues a sentence after a comma or a line break: `^but`, `^which`, `^with`. */
  continuations: Cues;
  /** What starts a clause that cannot stand alone: `^if`, `^when`, `^after`, `^due to`. */
  subordinators: Cues;
  /** In lower case, as they start a noun phrase: `the`, `l'`. */
  articles: readonly string[];
  /** The words for "and", which end a list. */
  andWords: readonly string[];
  negations: Cues;
  /** Endings that are ignored when nouns are compared, longest first: `es`, `s`, `e`. */
  nounSuffixes: readonly string[];
}

export interface Calendar {
  /** Weekdays, months and words such as "tomorrow" and "weekend". */
  dateWords: Cues;
  /** Matches a time of day. No `g` flag. */
  timePattern: RegExp;
}

export interface Signals {
  /** Words for death, grave illness and disaster. A post with one is never cheerful. */
  graveWords: Cues;
  /** Phrases that contain a grave word or a negation without meaning it: "to die for". */
  idioms: Cues;
  /** A closing line is skipped when it and the idea match the same group. */
  themes: Record<'contact' | 'comment' | 'thanks' | 'apology', Cues>;
  /** Matches the count that starts the title of a list, with any article: "my top 5 " before "tips". */
  titleCount: RegExp;
  /** Currency names; symbols are built in. */
  currencyWords: Cues;
  /** Harmless words that may accompany a niche term in a trend: "recipe", "ideas", "easy". */
  trendModifiers: readonly string[];
  /** Niche synonyms that mean something else in a longer phrase: "craft beer", "nail artist". */
  ambiguousNicheTerms: readonly string[];
}

export interface VoiceMarkers {
  singular: Cues;
  plural: Cues;
  /** Niches that say "we" when nothing shows otherwise: "bakery", "salon", "agency". */
  pluralNiches: Cues;
  informal: Cues;
  /** The informal plural, which selects the third variant of `[du|Sie|ihr]`. */
  informalGroup?: Cues;
  /** Case-sensitive, because German "Sie" differs from "sie" only by case. Null in English. */
  formal: RegExp | null;
  greetings: Cues;
  signOffs: Cues;
}

export interface Lexicon {
  spelling: Spelling;
  grammar: Grammar;
  calendar: Calendar;
  signals: Signals;
  voiceMarkers: VoiceMarkers;
  /** Unambiguous nouns and phrases that make a good hashtag whenever an idea mentions them. */
  hashtagSubjects: readonly string[];
}
