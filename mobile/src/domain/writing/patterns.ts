import type { PostType } from '../posts/post';
import type { Category } from './intent';
import type { Cues } from './lexicon';
import type { NicheId } from './nicheContent';
import type { SubjectLines, Trade } from './subjects';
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
  /** Empty where there is nothing to come back to. */
  save: readonly Template[];
  /**
   * Facebook demotes posts that ask for shares, and gets one only with personal bad news.
   * One with `{audience}` is preferred wherever the user's trade has an audience.
   */
  share: readonly Template[];
}

/** Every line must suit every idea of the category, from any trade. */
export interface CategoryPatterns {
  /** Whole sentences that precede the idea, best first. */
  hooks: readonly Template[];
  /** Sentences that follow the idea. A post type without any ends with the user's own words. */
  closings: Partial<Record<PostType, readonly Template[]>>;
  /** The caption when the hook holds the whole idea and no closing applies. */
  remarks: readonly Template[];
  ctas: CtaPatterns;
  /** They come before most of the niche's. */
  hashtags: readonly string[];
  /** They come last, for an account whose niche has too few. */
  fallbackHashtags: readonly string[];
}

/** What suits any post of a trade. */
export interface TradeProfile {
  /** Matched against the user's own description of their niche. */
  cues: Cues;
  hashtags: readonly string[];
  /** Who would like a post, for `{audience}`: "a fellow runner". */
  audience: string | undefined;
}

/** Hooks made of one striking fact. The caption then holds the whole idea. */
export interface FactHook {
  /** Matched against each statement that is not negated. Its first group is `{fact}`. */
  pattern: RegExp;
  categories: readonly Category[];
  hooks: readonly Template[];
}

/** `story` hooks only name the topic, whereas `teach` hooks promise a tip. */
export type TopicHookKind = Exclude<PostType, 'engage'>;

export interface Patterns {
  categories: Record<Category, CategoryPatterns>;
  /** With `{topic}`, for a bare topic or a photo. Those of one kind come before `any`. */
  topicHooks: Record<TopicHookKind | 'any', readonly Template[]>;
  /** With `{tip}`, at the end. They introduce a subject's tip after the user's own statements. */
  tipLines: readonly Template[];
  /** The caption of a video whose idea is only its title. */
  videoLines: readonly Template[];
  /** When neither the idea nor the samples show one. `professional` applies on LinkedIn. */
  defaultAddress: Record<'social' | 'professional', Address>;
  /** At most 24 characters, and neutral enough for bad news. */
  shortCtas: CtaPatterns;
  /** For advice and opinions on LinkedIn. */
  professionalCtas: CtaPatterns;
  /** With `{link}`, at the end. */
  linkLines: readonly Template[];
  /** With `{location}`, at the end. */
  locationLines: readonly Template[];
  /** The caption of a bare topic that is no known subject. */
  tradeLines: readonly (Trade & SubjectLines)[];
  /** The first whose cue is in the niche applies. */
  tradeProfiles: readonly TradeProfile[];
  /** The `{audience}` of a niche whose trade names none. */
  nicheAudiences: Partial<Record<NicheId, string>>;
  /** Hashtags derived from a one-word niche of no known trade, with `{niche}`. */
  nicheHashtags: readonly Template[];
  /** Hashtags that suit any account, used last. */
  fallbackHashtags: readonly string[];
}
