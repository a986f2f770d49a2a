import type { Language } from '../language';
import type { NetworkId, PostFormat } from '../networks/network';
import type { PostContent, PostType } from '../posts/post';
import type { BusinessDetails } from '../profile/profile';
import type { TagListEntry } from '../trends/tagList';
import type { Trend } from '../trends/trend';

export interface WritingContext {
  language: Language;
  niche: string;
  voiceSamples: readonly string[];
  seed: number;
  businessDetails?: BusinessDetails;
  trends?: readonly Pick<Trend, 'kind' | 'label' | 'score'>[];
  /** Defaults to the bundled list. */
  tagList?: readonly TagListEntry[];
  /** The `patternIds` of recent posts, newest first. */
  recentPatternIds?: readonly string[];
}

export interface PostTarget extends WritingContext {
  network: NetworkId;
  format: PostFormat;
  /** With or without `#`. They rank with the hashtags typed in the idea. */
  extraHashtags?: readonly string[];
}

export interface WritingRequest extends PostTarget {
  /** May be empty when `photoTopics` is not. */
  idea: string;
  postType: PostType;
  photoTopics?: readonly string[];
  /** Set when `idea` is the title of a promotional key date on the post's day. */
  occasionTags?: readonly string[];
}

export interface WrittenPost extends PostContent {
  /** Up to three. Each can replace `hook` with no change to the caption. */
  alternativeHooks: string[];
  patternIds: string[];
  /** Parts of the user's text that exceeded the network's limit. */
  omittedFacts: string[];
  /** The user's hashtags that were flagged or exceeded the network's limit. */
  omittedHashtags: string[];
}
