import { type SerializedResponse, serializeResponse } from '../core/serializedResponse.ts';
import { createSingleFlight } from '../core/singleFlight.ts';
import { hashText, normalizeKey } from '../core/text.ts';
import type { FeedState, TrendRepository } from '../db/trendRepository.ts';
import type { Trend, TrendKind } from '../schemas/trend.ts';
import type { TrendSources } from '../sources/trendSource.ts';

const MAX_LIST_LENGTH = 25;
const MAX_AGE_SECONDS = 300;
/** An empty list is often waiting for its first refresh, so a CDN must not keep it long. */
const EMPTY_MAX_AGE_SECONDS = 10;

interface Ranking {
  /** Changes when any of the ranked feeds is refreshed. */
  version: string;
  trends: Omit<Trend, 'country' | 'scope'>[];
}

interface CachedList {
  country: string;
  kind: TrendKind;
  ranking: Ranking;
  isFailing: boolean;
  response: SerializedResponse;
}

const EMPTY_RANKING: Ranking = { version: '', trends: [] };

/** The serialised trend lists in memory, built from stored history. */
export class TrendCache {
  private readonly lists = new Map<string, CachedList>();
  /** Keyed by feed ids, so that countries with the same feeds share one scoring pass. */
  private readonly rankings = new Map<string, Ranking>();
  private readonly runOncePerVersion = createSingleFlight<Ranking>();

  constructor(
    private readonly repository: TrendRepository,
    private readonly sources: TrendSources,
  ) {}

  getResponse(country: string, kind: TrendKind): SerializedResponse | undefined {
    return this.lists.get(kind + country)?.response;
  }

  hasTrends(): boolean {
    return [...this.lists.values()].some(list => list.ranking.trends.length > 0);
  }

  isFailing(kind: TrendKind): boolean {
    return [...this.lists.values()].some(list => list.kind === kind && list.isFailing);
  }

  retainCountries(countries: Set<string>): void {
    for (const [key, list] of this.lists) {
      if (!countries.has(list.country)) this.lists.delete(key);
    }
  }

  /** Brings one list up to date with MySQL. On failure the previous list stays. */
  async loadList(country: string, kind: TrendKind): Promise<SerializedResponse> {
    const { feeds, scope } = this.sources[kind].selectFeeds(country);
    const states = await this.repository.listFeedStates(feeds.map(feed => feed.id));
    const ranking = await this.loadRanking(kind, states);

    const previous = this.lists.get(kind + country);
    const response =
      previous?.ranking === ranking
        ? previous.response
        : serializeTrends(ranking.trends.map(trend => ({ ...trend, country, scope })));
    const isFailing = states.some(state => state.failureCount > 0);
    this.lists.set(kind + country, { country, kind, ranking, isFailing, response });
    return response;
  }

  private async loadRanking(kind: TrendKind, states: FeedState[]): Promise<Ranking> {
    const fetchedAt = Math.max(0, ...states.map(state => state.fetchedAt ?? 0));
    if (fetchedAt === 0) return EMPTY_RANKING;

    const feedIds = states.map(state => state.id);
    const version = states.map(state => `${state.id}@${state.fetchedAt}`).join();
    const cachedRanking = this.rankings.get(feedIds.join());
    if (cachedRanking?.version === version) return cachedRanking;

    return this.runOncePerVersion(version, async () => {
      const ranking = { version, trends: await this.rankTrends(kind, feedIds, fetchedAt) };
      this.rankings.set(feedIds.join(), ranking);
      return ranking;
    });
  }

  private async rankTrends(kind: TrendKind, feedIds: string[], fetchedAt: number) {
    const source = this.sources[kind];
    return source
      .scoreHistory(await this.repository.listObservations(feedIds), fetchedAt)
      .toSorted((a, b) => b.score - a.score || b.delta - a.delta || (a.label < b.label ? -1 : 1))
      .slice(0, MAX_LIST_LENGTH)
      .map(({ label, score, delta }) => ({
        id: `${kind.charAt(0)}-${hashText(normalizeKey(label))}`,
        kind,
        label,
        score: Math.round(score),
        delta: Math.round(delta * 10) / 10,
        fetchedAt: new Date(fetchedAt).toISOString(),
        source: source.id,
      }));
  }
}

function serializeTrends(trends: Trend[]): SerializedResponse {
  return serializeResponse(trends, trends.length > 0 ? MAX_AGE_SECONDS : EMPTY_MAX_AGE_SECONDS);
}
