import { setTimeout as sleep } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import { describeError } from '../core/errors.ts';
import { createSingleFlight } from '../core/singleFlight.ts';
import { type Clock, DAY_MS, HOUR_MS, MINUTE_MS } from '../core/time.ts';
import type { Database } from '../db/database.ts';
import { MAX_TEXT_LENGTH } from '../db/schema.ts';
import type { FeedState, TrendRepository } from '../db/trendRepository.ts';
import type { Feed, TrendSource } from '../sources/trendSource.ts';
import { type FetchUpstream, RateLimitError } from '../sources/upstreamClient.ts';

const INITIAL_BACKOFF_MS = 2 * MINUTE_MS;
const MAX_BACKOFF_MS = 2 * HOUR_MS;
const DEFAULT_RATE_LIMIT_PAUSE_MS = 15 * MINUTE_MS;
const MAX_RATE_LIMIT_PAUSE_MS = DAY_MS;

interface Dependencies {
  database: Database;
  repository: TrendRepository;
  fetchUpstream: FetchUpstream;
  clock: Clock;
  logger: Logger;
  shutdownSignal: AbortSignal;
}

export type RefreshFeedIfDue = (source: TrendSource, feed: Feed) => Promise<void>;

/**
 * Creates the only caller of upstream hosts. Its schedule is stored in MySQL, so neither client
 * traffic, further replicas nor restarts can raise the upstream request rate.
 */
export function createFeedRefresher(dependencies: Dependencies): RefreshFeedIfDue {
  const { database, repository, fetchUpstream, clock, logger, shutdownSignal } = dependencies;
  const runOncePerFeed = createSingleFlight<undefined>();
  const hostQueues = new Map<string, LimitFunction>();

  /** Queues in the process first, so that each host occupies one lock connection at most. */
  function runWithHostLock(host: string, task: () => Promise<void>): Promise<void> {
    const enqueue = hostQueues.get(host) ?? pLimit(1);
    hostQueues.set(host, enqueue);
    return enqueue(async () => {
      if (!shutdownSignal.aborted) await database.runWithLock(host, task);
    });
  }

  async function getStateIfDue({ id }: Feed): Promise<FeedState | undefined> {
    const [state] = await repository.listFeedStates([id]);
    if (!state) return { id, fetchedAt: null, nextAttemptAt: 0, failureCount: 0 };
    return state.nextAttemptAt <= clock() ? state : undefined;
  }

  /** Waits out the request spacing. Returns false when a rate limit has paused `host`. */
  async function waitForHost(host: string, spacingMs: number): Promise<boolean> {
    const delayMs = (await repository.getNextRequestAt(host)) - clock();
    if (delayMs > spacingMs) return false;
    if (delayMs > 0) await sleep(delayMs);
    return !shutdownSignal.aborted;
  }

  async function fetchAndStore(source: TrendSource, { id, url }: Feed): Promise<void> {
    const body = await fetchUpstream(url, shutdownSignal);
    const fetchedAt = clock();
    const observations = source
      .parseResponse(body, fetchedAt)
      .filter(({ key, label }) => Math.max(key.length, label.length) <= MAX_TEXT_LENGTH)
      .filter(({ observedAt }) => observedAt >= fetchedAt - source.retentionMs);
    if (observations.length === 0) throw new Error('The response has no usable items.');

    await repository.saveRefresh(
      { id, fetchedAt, nextAttemptAt: fetchedAt + source.refreshIntervalMs, failureCount: 0 },
      observations,
      fetchedAt - source.retentionMs,
    );
    logger.info({ feedId: id, observationCount: observations.length }, 'Feed refreshed');
  }

  async function attemptRefresh(source: TrendSource, feed: Feed, state: FeedState): Promise<void> {
    // The backoff is stored first, so that it also holds when the process dies during the request.
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** state.failureCount, MAX_BACKOFF_MS);
    const nextAttemptAt = clock() + backoffMs;
    await repository.saveFeedState({ ...state, nextAttemptAt });

    let pauseMs = source.requestSpacingMs;
    try {
      await fetchAndStore(source, feed);
    } catch (error) {
      if (shutdownSignal.aborted) return;
      if (error instanceof RateLimitError) pauseMs = Math.max(pauseMs, getRateLimitPause(error));
      const failureCount = state.failureCount + 1;
      logger.warn(
        { feedId: feed.id, failureCount, reason: describeError(error) },
        'Refresh failed',
      );
      await repository.saveFeedState({ ...state, nextAttemptAt, failureCount });
    }
    await repository.setNextRequestAt(feed.url.host, clock() + pauseMs);
  }

  function getRateLimitPause({ resetAt }: RateLimitError): number {
    if (resetAt === undefined) return DEFAULT_RATE_LIMIT_PAUSE_MS;
    return Math.min(resetAt - clock(), MAX_RATE_LIMIT_PAUSE_MS);
  }

  return function refreshFeedIfDue(source, feed) {
    return runOncePerFeed(feed.id, async () => {
      if (!(await getStateIfDue(feed))) return;
      await runWithHostLock(feed.url.host, async () => {
        // Another replica can have refreshed the feed while this one waited for the lock.
        const state = await getStateIfDue(feed);
        if (state && (await waitForHost(feed.url.host, source.requestSpacingMs))) {
          await attemptRefresh(source, feed, state);
        }
      });
    });
  };
}
