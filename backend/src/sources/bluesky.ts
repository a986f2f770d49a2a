import { z } from 'zod';
import { hashText } from '../core/text.ts';
import { DAY_MS, HOUR_MS } from '../core/time.ts';
import { parseItems } from './parseItems.ts';
import type { Observation, ScoredItem, TrendSource } from './trendSource.ts';

const DISCOVER_FEED = 'at://did:plc:z72i7hdynmk6r22z27h6tvur/app.bsky.feed.generator/whats-hot';
const WEEK_MS = 7 * DAY_MS;
/** A previous week with fewer posts is too small a sample to compare with. */
const MIN_BASELINE_POSTS = 50;

const mediaSchema = z.object({ $type: z.string(), images: z.array(z.unknown()).optional() });
const embedSchema = mediaSchema.extend({ media: mediaSchema.optional() });
const responseSchema = z.object({ feed: z.array(z.unknown()) });
const itemSchema = z.object({
  post: z.object({
    uri: z.string(),
    indexedAt: z.iso.datetime({ offset: true }),
    embed: embedSchema.optional(),
  }),
});

/** Returns one observation per post: its format and a hash of its URI, with no text or author. */
export function parseFormats(body: string): Observation[] {
  return parseItems(itemSchema, responseSchema.parse(JSON.parse(body)).feed).map(({ post }) => ({
    key: hashText(post.uri),
    label: classifyEmbed(post.embed),
    observedAt: Date.parse(post.indexedAt),
    value: 1,
  }));
}

function classifyEmbed(embed: z.infer<typeof embedSchema> | undefined): string {
  switch (embed?.$type) {
    case 'app.bsky.embed.images#view':
      return (embed.images?.length ?? 0) > 1 ? 'carousel' : 'photo';
    case 'app.bsky.embed.gallery#view':
      return 'carousel';
    case 'app.bsky.embed.video#view':
      return 'video';
    case 'app.bsky.embed.external#view':
      return 'link';
    case 'app.bsky.embed.recordWithMedia#view':
      return classifyEmbed(embed.media);
    default:
      return 'text';
  }
}

/** Scores each format as its percentage of the week's posts; the delta is against the week before. */
export function scoreFormats(history: Observation[], fetchedAt: number): ScoredItem[] {
  const posts = [...new Map(history.map(post => [post.key, post])).values()];
  const thisWeek = posts.filter(post => post.observedAt > fetchedAt - WEEK_MS);
  const previousWeek = posts.filter(post => post.observedAt <= fetchedAt - WEEK_MS);
  const baseline = previousWeek.length >= MIN_BASELINE_POSTS ? previousWeek : thisWeek;

  return [...new Set(thisWeek.map(post => post.label))].map(label => {
    const score = computePercentage(thisWeek, label);
    return { label, score, delta: score - computePercentage(baseline, label) };
  });
}

function computePercentage(posts: Observation[], label: string): number {
  return (100 * posts.filter(post => post.label === label).length) / posts.length;
}

export function createBlueskySource(origin: string): TrendSource {
  const url = new URL('/xrpc/app.bsky.feed.getFeed', origin);
  url.search = new URLSearchParams({ feed: DISCOVER_FEED, limit: '100' }).toString();
  return {
    id: 'bluesky',
    refreshIntervalMs: 2 * HOUR_MS,
    requestSpacingMs: 1_000,
    retentionMs: 2 * WEEK_MS,
    selectFeeds: () => ({ feeds: [{ id: 'format:discover', url }], scope: 'global' }),
    parseResponse: parseFormats,
    scoreHistory: scoreFormats,
  };
}
