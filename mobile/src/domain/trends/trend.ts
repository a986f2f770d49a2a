export const TREND_KINDS = ['search', 'hashtag', 'format'] as const;
export const TREND_SOURCES = ['google_trends', 'mastodon', 'bluesky', 'sample'] as const;
export const TREND_SCOPES = ['country', 'language', 'global'] as const;
export const TREND_FORMATS = ['text', 'link', 'photo', 'carousel', 'video'] as const;

export type TrendKind = (typeof TREND_KINDS)[number];

export interface Trend {
  id: string;
  kind: TrendKind;
  /** A search query, a hashtag with its `#`, or one of `TREND_FORMATS`. */
  label: string;
  country: string;
  /** 0 to 100. */
  score: number;
  /** Change of `score`, in points. */
  delta: number;
  /** When the server last read the source, as an ISO 8601 instant. */
  fetchedAt: string;
  source: (typeof TREND_SOURCES)[number];
  /** The audience that the source measures. */
  scope: (typeof TREND_SCOPES)[number];
}

/** Returns the tag of a hashtag trend, without `#`. */
export function getTrendHashtag(trend: Trend): string {
  return trend.label.replace(/^#/, '');
}
