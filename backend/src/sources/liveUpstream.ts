import type { Config } from '../core/config.ts';
import { createBlueskySource } from './bluesky.ts';
import { createGoogleTrendsSource } from './googleTrends.ts';
import { createMastodonSource } from './mastodon.ts';
import type { Upstream } from './trendSource.ts';
import { createUpstreamClient } from './upstreamClient.ts';

export function createLiveUpstream(config: Config): Upstream {
  return {
    sources: {
      search: createGoogleTrendsSource(config.GOOGLE_TRENDS_ORIGIN),
      hashtag: createMastodonSource(config.MASTODON_ORIGINS),
      format: createBlueskySource(config.BLUESKY_ORIGIN),
    },
    fetchUpstream: createUpstreamClient({ contact: config.UPSTREAM_CONTACT }),
  };
}
