import type { Config } from '../core/config.ts';
import { createBlueskySource } from './bluesky.ts';
import { createGoogleTrendsSource } from './googleTrends.ts';
import { createMastodonSource } from './mastodon.ts';
import type { TrendSources } from './trendSource.ts';

export function createLiveSources(config: Config): TrendSources {
  return {
    search: createGoogleTrendsSource(config.GOOGLE_TRENDS_ORIGIN),
    hashtag: createMastodonSource(config.MASTODON_ORIGINS),
    format: createBlueskySource(config.BLUESKY_ORIGIN),
  };
}
