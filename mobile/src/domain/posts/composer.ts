import type { NetworkId, PostFormat } from '../networks/network';
import { countGraphemes } from '../text/graphemes';
import { MAX_IDEA_LENGTH, type PostType } from './post';

/** The input on the Create tab. */
export interface Composer {
  idea: string;
  /** An idea from Radar, a reel or a link that arrived while `idea` held other text. */
  suggestedIdea: string | null;
  photoPath: string | null;
  photoTopics: string[];
  videoPath: string | null;
  hashtags: string[];
  /** The time that the user chose in Plan for the post. */
  scheduledAt: string | null;
  postType: PostType;
  /** Null until the user chooses one. */
  network: NetworkId | null;
  format: PostFormat;
}

export const EMPTY_COMPOSER: Composer = {
  idea: '',
  suggestedIdea: null,
  photoPath: null,
  photoTopics: [],
  videoPath: null,
  hashtags: [],
  scheduledAt: null,
  postType: 'engage',
  network: null,
  format: 'feed',
};

export interface ComposerPrefill {
  idea?: string;
  /** Without the leading `#`. */
  hashtag?: string;
  format?: PostFormat;
  videoPath?: string;
  scheduledAt?: string;
}

/** Applies `prefill` without overwriting text that the user typed. */
export function prefillComposer(composer: Composer, prefill: ComposerPrefill): Composer {
  const { idea, hashtag } = prefill;
  const prefilled = {
    ...composer,
    format: prefill.format ?? composer.format,
    videoPath: prefill.videoPath ?? composer.videoPath,
    scheduledAt: prefill.scheduledAt ?? composer.scheduledAt,
    hashtags: hashtag ? [...new Set([...composer.hashtags, hashtag])] : composer.hashtags,
  };
  if (!idea || composer.idea.includes(idea)) return prefilled;
  return composer.idea.trim() === ''
    ? { ...prefilled, idea, suggestedIdea: null }
    : { ...prefilled, suggestedIdea: idea };
}

/** Removes the input and keeps the post type, network and format for the next post. */
export function clearComposer({ postType, network, format }: Composer): Composer {
  return { ...EMPTY_COMPOSER, postType, network, format };
}

export function canGeneratePost({ idea, photoTopics, hashtags }: Composer): boolean {
  const ideaLength = countGraphemes(idea.trim());
  const hasSubject = ideaLength > 0 || photoTopics.length > 0 || hashtags.length > 0;
  return hasSubject && ideaLength <= MAX_IDEA_LENGTH;
}
