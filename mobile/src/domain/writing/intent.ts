/**
 * What an idea is for, with the tone of its post. A `bright` post may sound pleased, a `plain` one
 * assumes nothing about the mood, and a `serious` one gets no emoji, exclamation mark or trend.
 */
export const INTENT_TONES = {
  offer: 'bright',
  giveaway: 'bright',
  launch: 'bright',
  event: 'bright',
  booking: 'bright',
  hiring: 'bright',
  /** Something for sale that is neither new nor reduced. */
  product: 'bright',
  showcase: 'bright',
  milestone: 'bright',
  thanks: 'bright',
  /** A new colleague, pet or other newcomer. */
  introduction: 'bright',
  /** Good wishes, such as "happy Friday". */
  wishes: 'bright',
  tip: 'plain',
  behindTheScenes: 'plain',
  /** Something that happened, which may be good, bad or funny. */
  anecdote: 'plain',
  question: 'plain',
  /** Any statement that no other intent matches. */
  update: 'plain',
  /** A noun phrase or a photo, with no statement. */
  topic: 'plain',
  /** A title whose content is missing, such as "5 tips for better sleep". */
  openTopic: 'plain',
  notice: 'serious',
  apology: 'serious',
  setback: 'serious',
  /** Death, illness, disaster or closing for good. */
  somber: 'serious',
} as const;

export type Intent = keyof typeof INTENT_TONES;
export type Tone = (typeof INTENT_TONES)[Intent];

/** The other intents are recognised by the idea's structure. */
export type CueIntent = Exclude<Intent, 'anecdote' | 'question' | 'update' | 'topic'>;
