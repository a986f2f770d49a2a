import type { Config } from '../src/core/config.ts';
import { DAY_MS, HOUR_MS } from '../src/core/time.ts';
import { createLiveUpstream } from '../src/sources/liveUpstream.ts';
import type { Upstream } from '../src/sources/trendSource.ts';
import {
  buildFormatResponse,
  buildHashtagResponse,
  buildSearchResponse,
} from './responseBuilders.ts';

const SEARCHES: [query: string, traffic: number, earlierTraffic: number][] = [
  ['northern lights', 200_000, 5_000],
  ['cup final tickets', 100_000, 20_000],
  ['sourdough starter', 50_000, 2_000],
  ['weekend weather', 20_000, 50_000],
  ['home workout', 10_000, 2_000],
  ['matcha latte', 5_000, 1_000],
  ['train times', 2_000, 2_000],
  ['city break', 1_000, 500],
  ['monstera care', 500, 1_000],
  ['farmers market', 200, 100],
];

const HASHTAGS = {
  MealPrep: [40, 190, 160, 130, 70, 50, 40],
  Sourdough: [35, 150, 120, 110, 80, 70, 60],
  SilentSunday: [20, 110, 100, 90, 80, 70, 70],
  StreetPhotography: [25, 90, 80, 80, 70, 70, 70],
  Gardening: [10, 80, 80, 70, 60, 60, 50],
  MorningYoga: [12, 60, 60, 60, 50, 50, 50],
  WinterWalk: [8, 40, 40, 40, 50, 50, 40],
  Knitting: [9, 40, 40, 40, 40, 35, 35],
  Bookstagram: [5, 20, 20, 25, 35, 40, 40],
  SlowTravel: [4, 20, 20, 20, 20, 20, 20],
};

async function fetchSampleResponse({ pathname }: URL): Promise<string> {
  const now = Date.now();
  if (pathname.endsWith('/tags')) return buildHashtagResponse(HASHTAGS, now);
  if (pathname.endsWith('/rss')) {
    return buildSearchResponse(SEARCHES.map(([query, traffic]) => [query, traffic]));
  }
  return buildFormatResponse([
    { indexedAt: now, counts: { photo: 38, video: 24, text: 17, carousel: 14, link: 7 } },
    {
      indexedAt: now - 8 * DAY_MS,
      counts: { photo: 40, video: 18, text: 21, carousel: 11, link: 10 },
    },
  ]);
}

/** Feeds sample responses through the real parsers and labels the result as sample data. */
export function createSampleUpstream(config: Config): Upstream {
  const { search, hashtag, format } = createLiveUpstream(config).sources;
  const earlierSearches = buildSearchResponse(
    SEARCHES.map(([query, , traffic]) => [query, traffic]),
  );
  return {
    fetchUpstream: fetchSampleResponse,
    sources: {
      search: {
        ...search,
        id: 'sample',
        // Adds an earlier poll, so that the first list already has deltas.
        parseResponse: (body, fetchedAt) => [
          ...search.parseResponse(earlierSearches, fetchedAt - 3 * HOUR_MS),
          ...search.parseResponse(body, fetchedAt),
        ],
      },
      hashtag: { ...hashtag, id: 'sample' },
      format: { ...format, id: 'sample' },
    },
  };
}
