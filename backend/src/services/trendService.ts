import pTimeout from 'p-timeout';
import { UnavailableError } from '../core/errors.ts';
import type { SerializedResponse } from '../core/serializedResponse.ts';
import { createSingleFlight } from '../core/singleFlight.ts';
import { type Clock, DAY_MS } from '../core/time.ts';
import type { TrendRepository } from '../db/trendRepository.ts';
import { TREND_KINDS, type TrendKind } from '../schemas/trend.ts';
import type { TrendSources } from '../sources/trendSource.ts';
import type { RefreshFeedIfDue } from './feedRefresher.ts';
import type { TrendCache } from './trendCache.ts';

/** Together these two stay below the app's timeout of 8 s. */
const FIRST_REFRESH_TIMEOUT_MS = 5_000;
const STORED_LIST_TIMEOUT_MS = 1_500;

const ACTIVE_COUNTRY_PERIOD_MS = 7 * DAY_MS;
/** A refresh prunes its own feed. This bounds the history of feeds that are no longer refreshed. */
const MAX_HISTORY_AGE_MS = 30 * DAY_MS;

interface Dependencies {
  sources: TrendSources;
  repository: TrendRepository;
  cache: TrendCache;
  refreshFeedIfDue: RefreshFeedIfDue;
  clock: Clock;
}

export type TrendService = ReturnType<typeof createTrendService>;

export function createTrendService(dependencies: Dependencies) {
  const { sources, repository, cache, refreshFeedIfDue, clock } = dependencies;
  const runOncePerList = createSingleFlight<SerializedResponse>();
  /** Requested since the last poll, which writes them to MySQL so that requests need not. */
  const requestedCountries = new Set<string>();

  async function updateList(country: string, kind: TrendKind): Promise<SerializedResponse> {
    const source = sources[kind];
    const { feeds } = source.selectFeeds(country);
    await Promise.all(feeds.map(feed => refreshFeedIfDue(source, feed)));
    return cache.loadList(country, kind);
  }

  /** A slow refresh continues in the background while the stored list is served. */
  async function loadFirstList(country: string, kind: TrendKind): Promise<SerializedResponse> {
    try {
      return await pTimeout(updateList(country, kind), {
        milliseconds: FIRST_REFRESH_TIMEOUT_MS,
        fallback: () =>
          pTimeout(cache.loadList(country, kind), { milliseconds: STORED_LIST_TIMEOUT_MS }),
      });
    } catch (cause) {
      throw new UnavailableError('Trends are temporarily unavailable.', { cause });
    }
  }

  async function updateActiveCountries(): Promise<string[]> {
    const savedCountries = [...requestedCountries];
    await repository.saveRequestedCountries(savedCountries, clock());
    for (const country of savedCountries) requestedCountries.delete(country);
    return repository.listCountriesRequestedSince(clock() - ACTIVE_COUNTRY_PERIOD_MS);
  }

  async function pollKind(kind: TrendKind, countries: string[]): Promise<void> {
    for (const country of countries) await updateList(country, kind);
  }

  return {
    getCachedTrends(country: string, kind: TrendKind): SerializedResponse | undefined {
      const response = cache.getResponse(country, kind);
      if (response) requestedCountries.add(country);
      return response;
    },

    getTrends(country: string, kind: TrendKind): SerializedResponse | Promise<SerializedResponse> {
      requestedCountries.add(country);
      return (
        cache.getResponse(country, kind) ??
        runOncePerList(kind + country, () => loadFirstList(country, kind))
      );
    },

    /** Refreshes the due feeds of recently requested countries and adopts other replicas' work. */
    async pollSources(): Promise<void> {
      const countries = await updateActiveCountries();
      cache.retainCountries(new Set([...countries, ...requestedCountries]));
      await Promise.all(TREND_KINDS.map(kind => pollKind(kind, countries)));
      await repository.deleteObservationsBefore(clock() - MAX_HISTORY_AGE_MS);
    },
  };
}
