import type { PostType } from '../posts/post';

export const NICHE_IDS = [
  'bakery',
  'cafe',
  'restaurant',
  'cooking',
  'fitness',
  'yoga',
  'beauty',
  'hair',
  'fashion',
  'handmade',
  'art',
  'photography',
  'travel',
  'interior',
  'plants',
  'pets',
  'parenting',
  'realEstate',
  'marketing',
  'books',
] as const;

export type NicheId = (typeof NICHE_IDS)[number];

/** An estimate of how many posts use a hashtag; not a measurement. */
export type HashtagSize = 'large' | 'medium' | 'small';

/** A complete post that states nothing about the user's own business. */
export interface Angle {
  postType: PostType;
  /** At most 60 characters. */
  hook: string;
  /**
   * Two to four lines, most important first. A network with a low limit drops lines from the
   * end, so the hook with only the first line (at most 120 characters) must be a whole post.
   */
  lines: string[];
  /** Lower-case subjects that this angle is about, for matching bare topics, photos and trends. */
  keywords: string[];
}

export interface Niche {
  /** Display name, which is also a valid profile niche (2 to 40 characters). */
  name: string;
  /** Lower-case terms that users type for this niche: trades, shops, job titles, loanwords. */
  synonyms: string[];
  /** Subjects that a photo in this niche often shows, as nouns without an article. */
  topics: string[];
  /** Five per size, lower case, without `#`. Each suits any post of any account in the niche. */
  hashtags: Record<HashtagSize, string[]>;
  angles: Angle[];
}

/** Key dates that have posts of their own. The ids are also tags in the key date data. */
export type OccasionId =
  | 'newYear'
  | 'valentines'
  | 'womensDay'
  | 'easter'
  | 'earthDay'
  | 'mothersDay'
  | 'fathersDay'
  | 'halloween'
  | 'blackFriday'
  | 'christmas'
  | 'newYearsEve';

export interface NicheContent {
  niches: Record<NicheId, Niche>;
  /** Angles that suit any niche, listed or not. They have no placeholders. */
  generalAngles: Angle[];
  /** Posts for the day itself. `other` serves any further occasion through `{occasion}`. */
  occasionAngles: Record<OccasionId | 'other', Angle[]>;
}
