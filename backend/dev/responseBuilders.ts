import { XMLBuilder } from 'fast-xml-parser';
import { DAY_MS } from '../src/core/time.ts';

const EMBEDS = {
  text: undefined,
  link: { $type: 'app.bsky.embed.external#view' },
  photo: { $type: 'app.bsky.embed.images#view', images: [{}] },
  carousel: { $type: 'app.bsky.embed.images#view', images: [{}, {}] },
  video: { $type: 'app.bsky.embed.video#view' },
};

/** Builds a Google Trends feed from pairs of query and traffic. */
export function buildSearchResponse(searches: [query: string, traffic: number][]): string {
  const item = searches.map(([title, traffic]) => ({ title, 'ht:approx_traffic': `${traffic}+` }));
  return new XMLBuilder().build({ rss: { channel: { title: 'Searches', item } } });
}

/** Builds a Mastodon response from each tag's accounts per day, starting with the day of `now`. */
export function buildHashtagResponse(tags: Record<string, number[]>, now: number): string {
  const today = Math.floor(now / DAY_MS);
  return JSON.stringify(
    Object.entries(tags).map(([name, dailyAccounts]) => ({
      name,
      history: dailyAccounts.map((accounts, index) => ({
        day: String(((today - index) * DAY_MS) / 1000),
        accounts: String(accounts),
        uses: String(2 * accounts),
      })),
    })),
  );
}

interface PostBatch {
  indexedAt: number;
  counts: Partial<Record<keyof typeof EMBEDS, number>>;
}

/** Builds a Bluesky feed with the given number of posts in each format. */
export function buildFormatResponse(batches: PostBatch[]): string {
  const formats = Object.keys(EMBEDS) as (keyof typeof EMBEDS)[];
  const feed = batches.flatMap(({ indexedAt, counts }) =>
    formats.flatMap(format =>
      Array.from({ length: counts[format] ?? 0 }, (_, index) => ({
        post: {
          uri: `at://did:example:author/app.bsky.feed.post/${format}-${indexedAt}-${index}`,
          indexedAt: new Date(indexedAt).toISOString(),
          embed: EMBEDS[format],
        },
      })),
    ),
  );
  return JSON.stringify({ feed });
}
