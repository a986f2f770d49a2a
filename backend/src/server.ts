import type { RequestListener } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Cron } from 'croner';
import type { Logger } from 'pino';
import { serveCachedTrends } from './api/cachedResponses.ts';
import { createApp } from './app.ts';
import type { Config } from './core/config.ts';
import { describeError } from './core/errors.ts';
import { startHttpServer } from './core/httpServer.ts';
import type { Clock } from './core/time.ts';
import { Database } from './db/database.ts';
import { TrendRepository } from './db/trendRepository.ts';
import { createFeedRefresher } from './services/feedRefresher.ts';
import { checkHealth } from './services/health.ts';
import { createKeyDateCache } from './services/keyDateCache.ts';
import { serializeTagList } from './services/tagList.ts';
import { TrendCache } from './services/trendCache.ts';
import { createTrendService } from './services/trendService.ts';
import type { Upstream } from './sources/trendSource.ts';

const EVERY_MINUTE = '* * * * *';

interface ServerOptions {
  config: Config;
  upstream: Upstream;
  logger: Logger;
  /** Wraps every request, including the cache hits that do not reach Hono. */
  wrapListener?(listener: RequestListener): RequestListener;
  clock?: Clock;
  /** A cron pattern for how often due feeds are looked for. */
  pollSchedule?: string;
}

/** Migrates the database, serves the API and polls the sources until `stop` is called. */
export async function startServer(options: ServerOptions) {
  const { sources, fetchUpstream } = options.upstream;
  const { config, logger, wrapListener, clock = Date.now, pollSchedule = EVERY_MINUTE } = options;

  const shutdown = new AbortController();
  const database = new Database(config.DATABASE_URL);
  const repository = new TrendRepository(database.orm);
  const cache = new TrendCache(repository, sources);
  const refreshFeedIfDue = createFeedRefresher({
    database,
    repository,
    fetchUpstream,
    clock,
    logger,
    shutdownSignal: shutdown.signal,
  });
  const trendService = createTrendService({ sources, repository, cache, refreshFeedIfDue, clock });
  const app = createApp({
    getTrends: trendService.getTrends,
    getKeyDates: createKeyDateCache(clock),
    tagList: serializeTagList(),
    getHealth: () => checkHealth(database, cache),
    logger,
  });
  const listener = serveCachedTrends(trendService.getCachedTrends, getRequestListener(app.fetch));

  const httpServer = await database
    .applyMigrations()
    .then(() =>
      startHttpServer(wrapListener?.(listener) ?? listener, config.PORT, config.LISTEN_HOST),
    )
    .catch(async (error: unknown) => {
      await database.close();
      throw error;
    });

  let currentPoll = Promise.resolve();
  function pollSources(): Promise<void> {
    currentPoll = currentPoll
      .then(trendService.pollSources)
      .catch((error: unknown) => logger.error({ reason: describeError(error) }, 'Poll failed'));
    return currentPoll;
  }
  const pollJob = new Cron(pollSchedule, { protect: true }, pollSources);
  void pollSources();

  return {
    port: httpServer.port,
    pollSources,
    async stop(): Promise<void> {
      pollJob.stop();
      await httpServer.close();
      shutdown.abort();
      await currentPoll;
      await database.close();
    },
  };
}
