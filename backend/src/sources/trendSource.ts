import type { Trend, TrendKind } from '../schemas/trend.ts';
import type { FetchUpstream } from './upstreamClient.ts';

/** One upstream URL that is polled. Several countries can share a feed. */
export interface Feed {
  id: string;
  url: URL;
}

/** One stored measurement. A feed keeps the highest `value` for each `key` and `observedAt`. */
export interface Observation {
  key: string;
  label: string;
  observedAt: number;
  value: number;
}

export type ScoredItem = Pick<Trend, 'label' | 'score' | 'delta'>;

export interface TrendSource {
  id: Trend['source'];
  refreshIntervalMs: number;
  /** Minimum time between two requests to one host. */
  requestSpacingMs: number;
  /** How much history `scoreHistory` needs. */
  retentionMs: number;
  selectFeeds(country: string): { feeds: Feed[]; scope: Trend['scope'] };
  /** Throws when `body` is malformed. */
  parseResponse(body: string, fetchedAt: number): Observation[];
  /**
   * `history` is sorted oldest first. Windows end at `fetchedAt`, the last successful refresh,
   * so that a list does not drain while its source is down.
   */
  scoreHistory(history: Observation[], fetchedAt: number): ScoredItem[];
}

export type TrendSources = Record<TrendKind, TrendSource>;

/** What an entry point passes to the server: the live sources or their stand-ins. */
export interface Upstream {
  sources: TrendSources;
  fetchUpstream: FetchUpstream;
}
