import type { PostFormat } from './network';

export type LengthUnit = 'utf16' | 'utf8' | 'xWeighted' | 'threadsWeighted';

export interface PostLimits {
  /** Applies to the whole clipboard text, in the network's `lengthUnit`. */
  captionMax: number;
  hashtagMax: number;
  /** The graphemes that a feed shows before "more". */
  hookVisibleChars: number;
  /** In UTF-16 code units. Defined where the hook is the post's title. */
  titleMax?: number;
}

export interface NetworkRule extends PostLimits {
  /** The first format is the default. */
  formats: readonly [PostFormat, ...PostFormat[]];
  formatLimits?: Partial<Record<PostFormat, Partial<PostLimits>>>;
  lengthUnit: LengthUnit;
  /** False where `hashtagMax` is only advice. */
  isHashtagMaxEnforced: boolean;
  rejectsAngleBrackets?: boolean;
  demotesSharePrompts?: boolean;
  /** Local hours in ascending order. Advice, not a measurement. */
  bestHours: readonly number[];
  /** In each link, `{text}` stands for the percent-encoded post. */
  deepLink: string;
  androidDeepLink?: string;
  webFallback: string;
}
