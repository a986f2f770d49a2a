import { createDraft, type Post } from '../src/domain/posts/post';
import type { KeyDate } from '../src/domain/trends/keyDate';

/** Both sides of UTC and both hemispheres. Santiago skips midnight; Lord Howe shifts 30 minutes. */
export const TIME_ZONES = [
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'America/New_York',
  'America/Sao_Paulo',
  'America/Santiago',
];

export function buildDraft(id: string, fields: Partial<Post> = {}): Post {
  const draft = createDraft(
    {
      id,
      sourceType: 'idea',
      postType: 'engage',
      network: 'instagram',
      format: 'feed',
      language: 'en',
      hook: `Hook ${id}`,
      caption: 'Baked at six.',
      cta: 'Save this for Friday.',
      hashtags: ['rye'],
      reachScore: 100,
    },
    new Date('2027-01-01T00:00:00Z'),
  );
  return { ...draft, ...fields };
}

/** A `time` without an offset is local. */
export function buildScheduledPost(id: string, time: string | Date, fields: Partial<Post> = {}) {
  const scheduledAt = new Date(time).toISOString();
  return buildDraft(id, { status: 'scheduled', scheduledAt, ...fields });
}

export function buildPublishedPost(id: string, time: string | Date, fields: Partial<Post> = {}) {
  const publishedAt = new Date(time).toISOString();
  return buildDraft(id, { status: 'published', publishedAt, ...fields });
}

export function buildKeyDate(date: string, title: string, tags: string[]): KeyDate {
  return { date, country: 'GB', title, titles: {}, tags };
}
