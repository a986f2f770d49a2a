import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createLocalDatabase, dropLocalDatabase } from '../../dev/localDatabase.ts';
import {
  buildFormatResponse,
  buildHashtagResponse,
  buildSearchResponse,
} from '../../dev/responseBuilders.ts';
import { parseConfig } from '../../src/core/config.ts';
import { startServer } from '../../src/server.ts';
import { createLiveUpstream } from '../../src/sources/liveUpstream.ts';
import { createUpstreamClient } from '../../src/sources/upstreamClient.ts';
import { startUpstreamStub } from './upstreamStub.ts';

export const START_TIME = Date.parse('2027-02-09T12:00:00Z');

/** Tests call `pollSources` themselves, so this pattern (31 February) matches no date. */
const DISABLED_SCHEDULE = '0 0 31 2 *';

/** An empty database, one loopback host per source and a manual clock, removed after the test. */
export async function createTestEnvironment() {
  const databaseUrl = await createLocalDatabase(`test_${randomBytes(6).toString('hex')}`);
  onTestFinished(() => dropLocalDatabase(databaseUrl));

  const google = await startUpstreamStub(
    buildSearchResponse([
      ['rye bread', 100],
      ['pancake day', 10_000],
    ]),
  );
  const mastodon = await startUpstreamStub(
    buildHashtagResponse({ MealPrep: [1, 30, 20, 10, 10, 5, 5] }, START_TIME),
  );
  const bluesky = await startUpstreamStub(
    buildFormatResponse([{ indexedAt: START_TIME, counts: { photo: 3, video: 1 } }]),
  );
  const variables = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LISTEN_HOST: '127.0.0.1',
    GOOGLE_TRENDS_ORIGIN: google.origin,
    MASTODON_ORIGINS: `en=${mastodon.origin}`,
    BLUESKY_ORIGIN: bluesky.origin,
  };
  let now = START_TIME;
  const clock = () => now;

  async function startReplica({
    timeoutMsByOrigin = {},
    requestSpacingMs = 0,
    pollSchedule = DISABLED_SCHEDULE,
    ...overrides
  } = {}) {
    const config = parseConfig({ ...variables, ...overrides });
    const { sources } = createLiveUpstream(config);
    for (const source of Object.values(sources)) source.requestSpacingMs = requestSpacingMs;
    function fetchUpstream(url, signal) {
      const timeoutMs = timeoutMsByOrigin[url.origin];
      return createUpstreamClient({ contact: 'ops@example.com', timeoutMs, clock })(url, signal);
    }
    const logLines = [];
    const logger = pino({ level: 'debug' }, { write: line => logLines.push(line) });

    const server = await startServer({
      config,
      logger,
      clock,
      pollSchedule,
      upstream: { sources, fetchUpstream },
    });
    let stopped;
    const stop = () => (stopped ??= server.stop());
    onTestFinished(stop);
    await server.pollSources();

    const request = (path, init) => fetch(`http://127.0.0.1:${server.port}${path}`, init);
    const getJson = async path => (await request(path)).json();
    const getTrends = (country, kind) => getJson(`/trends?country=${country}&kind=${kind}`);
    const getLabels = async (country, kind) =>
      (await getTrends(country, kind)).map(trend => trend.label);
    return {
      pollSources: server.pollSources,
      stop,
      logLines,
      request,
      getJson,
      getTrends,
      getLabels,
    };
  }

  async function queryRows(statement) {
    const connection = await createConnection(databaseUrl);
    const [rows] = await connection.query(statement).finally(() => connection.end());
    return rows;
  }

  function advanceClock(durationMs) {
    now += durationMs;
  }

  return { google, mastodon, bluesky, variables, startReplica, queryRows, advanceClock };
}
