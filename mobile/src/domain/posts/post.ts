import type { Language } from '../language';
import type { NetworkId, PostFormat } from '../networks/network';

/** In graphemes. */
export const MAX_IDEA_LENGTH = 500;

export const POST_TYPES = ['engage', 'soft_sell', 'story', 'teach'] as const;
export const POST_STATUSES = ['draft', 'scheduled', 'published', 'missed'] as const;
export const POST_SOURCE_TYPES = ['photo', 'idea', 'autopilot'] as const;

export type PostType = (typeof POST_TYPES)[number];
export type PostStatus = (typeof POST_STATUSES)[number];

export interface PostContent {
  hook: string;
  caption: string;
  cta: string;
  /** Without the leading `#`. */
  hashtags: string[];
}

export type PostTextField = 'hook' | 'caption' | 'cta';

/** Instants are ISO 8601 strings in UTC. Paths are relative to the data directory. */
export interface Post extends PostContent {
  id: string;
  sourceType: (typeof POST_SOURCE_TYPES)[number];
  idea: string;
  photoPath: string | null;
  photoTopics: string[];
  videoPath: string | null;
  postType: PostType;
  network: NetworkId;
  format: PostFormat;
  language: Language;
  /** The hashtags that the user added, which a fix removes last. */
  userHashtags: string[];
  alternativeHooks: string[];
  /** The writer's patterns and angles behind this post, which later posts avoid. */
  patternIds: string[];
  status: PostStatus;
  scheduledAt: string | null;
  publishedAt: string | null;
  reachScore: number;
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}

type RequiredPostFields = PostContent &
  Pick<Post, 'id' | 'sourceType' | 'postType' | 'network' | 'format' | 'language' | 'reachScore'>;

export function createDraft(fields: RequiredPostFields & Partial<Post>, now: Date): Post {
  return {
    idea: '',
    photoPath: null,
    photoTopics: [],
    videoPath: null,
    userHashtags: [],
    alternativeHooks: [],
    patternIds: [],
    ...fields,
    status: 'draft',
    scheduledAt: null,
    publishedAt: null,
    sortIndex: 0,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** The instant under which the calendar lists `post`; null for a draft. */
export function getPostInstant(post: Post): string | null {
  return post.publishedAt ?? post.scheduledAt;
}

/** `getPostInstant` in milliseconds since the Unix epoch; for a draft, its creation time. */
export function getPostTime(post: Post): number {
  return Date.parse(getPostInstant(post) ?? post.createdAt);
}

/** True when `post` is scheduled for an instant after `now`. */
export function isUpcomingPost({ status, scheduledAt }: Post, now: Date): boolean {
  return status === 'scheduled' && scheduledAt !== null && Date.parse(scheduledAt) > now.getTime();
}
