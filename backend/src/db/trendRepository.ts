import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import type { MySql2Database } from 'drizzle-orm/mysql2';
import type { Observation } from '../sources/trendSource.ts';
import { feeds, observations, requestedCountries, upstreamHosts } from './schema.ts';

export type FeedState = typeof feeds.$inferSelect;

export class TrendRepository {
  constructor(private readonly orm: MySql2Database) {}

  async listFeedStates(feedIds: string[]): Promise<FeedState[]> {
    if (feedIds.length === 0) return [];
    return this.orm.select().from(feeds).where(inArray(feeds.id, feedIds)).orderBy(feeds.id);
  }

  async saveFeedState(state: FeedState): Promise<void> {
    await this.orm.insert(feeds).values(state).onDuplicateKeyUpdate({ set: state });
  }

  /** Returns the history of `feedIds`, oldest first. */
  async listObservations(feedIds: string[]): Promise<Observation[]> {
    const { key, label, observedAt, value, feedId } = observations;
    return this.orm
      .select({ key, label, observedAt, value })
      .from(observations)
      .where(inArray(feedId, feedIds))
      .orderBy(observedAt);
  }

  /** Atomically stores a successful refresh and prunes the feed's history before `retainSince`. */
  async saveRefresh(state: FeedState, fetched: Observation[], retainSince: number): Promise<void> {
    await this.orm.transaction(
      async transaction => {
        await transaction
          .insert(observations)
          .values(fetched.map(observation => ({ ...observation, feedId: state.id })))
          .onDuplicateKeyUpdate({ set: { value: sql`GREATEST(value, VALUES(value))` } });
        await transaction
          .delete(observations)
          .where(and(eq(observations.feedId, state.id), lt(observations.observedAt, retainSince)));
        await transaction.insert(feeds).values(state).onDuplicateKeyUpdate({ set: state });
      },
      // The default level takes gap locks, on which refreshes of adjacent feeds deadlock.
      { isolationLevel: 'read committed' },
    );
  }

  async deleteObservationsBefore(instant: number): Promise<void> {
    await this.orm.delete(observations).where(lt(observations.observedAt, instant));
  }

  async getNextRequestAt(host: string): Promise<number> {
    const [row] = await this.orm.select().from(upstreamHosts).where(eq(upstreamHosts.host, host));
    return row?.nextRequestAt ?? 0;
  }

  async setNextRequestAt(host: string, nextRequestAt: number): Promise<void> {
    await this.orm
      .insert(upstreamHosts)
      .values({ host, nextRequestAt })
      .onDuplicateKeyUpdate({ set: { nextRequestAt } });
  }

  async saveRequestedCountries(countries: string[], requestedAt: number): Promise<void> {
    if (countries.length === 0) return;
    // Sorted, so that replicas lock the rows in the same order.
    await this.orm
      .insert(requestedCountries)
      .values(countries.toSorted().map(country => ({ country, requestedAt })))
      .onDuplicateKeyUpdate({ set: { requestedAt } });
  }

  async listCountriesRequestedSince(instant: number): Promise<string[]> {
    const rows = await this.orm
      .select()
      .from(requestedCountries)
      .where(gte(requestedCountries.requestedAt, instant));
    return rows.map(row => row.country);
  }
}
