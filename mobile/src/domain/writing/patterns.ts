import type { PostType } from '../posts/post';
import type { Intent } from './intent';
import type { Cues } from './lexicon';
import type { Address } from './voice';

/**
 * Text with variants and slots.
 * - `<I am|We are>` selects by person and `[du|Sie]` by address. Either may contain the other.
 *   An optional third variant, `[du|Sie|ihr]`, is the informal plural.
 * - `{slot}` inserts user text. A template is skipped when one of its slots has no value.
 * - A leading `~` marks it as casual: it is skipped on LinkedIn and when the samples are formal.
 */
export type Template = string;

export interface CtaPatterns {
  save: readonly Template[];
  /** Never used on Facebook, which demotes posts that ask for shares. */
  share: readonly Template[];
}

export interface IntentPatterns {
  /**
   * Hooks that contain the idea's first statement, which the caption then omits. Each has `{lead}`
   * (a sentence or a noun phrase), or both `{when}` and `{what}` (its closing date and the rest).
   */
  leadHooks: readonly Template[];
  /** Hooks for when the first statement is too long. They may use `{topic}`. */
  standaloneHooks: readonly Template[];
  /** The sentence that follows the idea's own statements. It may use `{topic}`. */
  closings: Record<PostType, readonly Template[]>;
  ctas: CtaPatterns;
  /** Hashtags that suit every post of this intent. A serious intent has 4, to displace cheerful ones. */
  hashtags: readonly string[];
}

/** Hooks made of one striking fact. The caption then holds the whole idea. */
export interface FactHook {
  /** Matched against each statement that is not negated. Its first group is `{fact}`. */
  pattern: RegExp;
  intents: readonly Intent[];
  hooks: readonly Template[];
}

export interface Patterns {
  intents: Record<Intent, IntentPatterns>;
  factHooks: readonly FactHook[];
  /** With `{tip}`, at the end. They introduce a subject's tip after the user's own statements. */
  tipLines: readonly Template[];
  /** When neither the idea nor the samples show one. `professional` applies on LinkedIn. */
  defaultAddress: Record<'social' | 'professional', Address>;
  /** At most 24 characters, and neutral enough for bad news. */
  shortCtas: CtaPatterns;
  /** For LinkedIn, except after serious news. */
  professionalCtas: CtaPatterns;
  /** With `{link}`, at the end. */
  linkLines: readonly Template[];
  /** With `{location}`, at the end. */
  locationLines: readonly Template[];
  /** Hashtags of common unlisted trades. The first entry whose cue is in the niche applies. */
  tradeHashtags: readonly { cues: Cues; hashtags: readonly string[] }[];
  /** Hashtags derived from any other unlisted niche, with `{niche}`. */
  nicheHashtags: readonly Template[];
  /** Hashtags that suit any account, used last. */
  fallbackHashtags: readonly string[];
}
