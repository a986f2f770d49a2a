import { describe, expect, test } from 'vitest';
import { buildSearchResponse } from '../dev/responseBuilders.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/core/time.ts';
import { createTestEnvironment, START_TIME } from './support/testEnvironment.ts';

/** Starts a replica and returns it with a function that advances the clock and polls. */
async function startPollingReplica({ startReplica, advanceClock }) {
  const replica = await startReplica();
  await replica.getTrends('GB', 'search');
  await replica.pollSources();
  const pollAfter = durationMs => {
    advanceClock(durationMs);
    return replica.pollSources();
  };
  return { ...replica, pollAfter };
}

describe('upstream request rate', () => {
  test('two replicas make one request for a first list and one for a refresh', async () => {
    const { google, startReplica, advanceClock } = await createTestEnvironment();
    const body = buildSearchResponse([['eclipse', 500]]);
    google.setHandler(response => setTimeout(() => response.end(body), 200));
    const replicas = await Promise.all([startReplica(), startReplica()]);

    const lists = await Promise.all(replicas.map(replica => replica.getLabels('GB', 'search')));
    expect(lists).toEqual([['eclipse'], ['eclipse']]);
    expect(google.requests).toHaveLength(1);

    advanceClock(HOUR_MS);
    await Promise.all(replicas.map(replica => replica.pollSources()));
    expect(google.requests).toHaveLength(2);
    for (const replica of replicas) {
      expect(await replica.getTrends('GB', 'search')).toMatchObject([
        { fetchedAt: '2027-02-09T13:00:00.000Z' },
      ]);
    }
  });

  test.each([200, 500])(
    'does not grow with client requests when the source answers %i',
    async status => {
      const { google, startReplica, advanceClock } = await createTestEnvironment();
      google.setResponse(buildSearchResponse([['eclipse', 500]]), status);
      const replica = await startReplica();
      const sendRequests = () =>
        Promise.all(
          Array.from({ length: 100 }, (_, index) =>
            replica.getJson(`/trends?country=GB&kind=search&nonce=${index}`),
          ),
        );

      await sendRequests();
      advanceClock(DAY_MS);
      await sendRequests();
      expect(google.requests).toHaveLength(1);
    },
  );

  test('countries share the hashtag and format feeds', async () => {
    const { mastodon, bluesky, startReplica } = await createTestEnvironment();
    const replica = await startReplica();
    for (const country of ['GB', 'US', 'JP']) {
      await Promise.all([
        replica.getTrends(country, 'hashtag'),
        replica.getTrends(country, 'format'),
      ]);
    }
    expect([mastodon.requests.length, bluesky.requests.length]).toEqual([1, 1]);
  });

  test('spaces requests to one host across replicas', async () => {
    const { google, startReplica } = await createTestEnvironment();
    const options = { requestSpacingMs: 300 };
    const [first, second] = await Promise.all([startReplica(options), startReplica(options)]);
    await Promise.all([first.getTrends('GB', 'search'), second.getTrends('DE', 'search')]);
    expect(google.requests[1].receivedAt - google.requests[0].receivedAt).toBeGreaterThan(295);
  });

  test('doubles the backoff after each failure', async () => {
    const environment = await createTestEnvironment();
    environment.google.setResponse('', 500);
    const replica = await startPollingReplica(environment);

    const retryMinutes = [];
    for (let minute = 1; minute <= 15; minute++) {
      const requestCount = environment.google.requests.length;
      await replica.pollAfter(MINUTE_MS);
      if (environment.google.requests.length > requestCount) retryMinutes.push(minute);
    }
    expect(retryMinutes).toEqual([2, 6, 14]);
  });

  const resetTime = new Date(START_TIME + 40 * MINUTE_MS);
  test.each([
    [429, { 'Retry-After': '2400' }, 40],
    [429, { 'Retry-After': resetTime.toUTCString() }, 40],
    [429, { 'X-RateLimit-Reset': resetTime.toISOString() }, 40],
    [429, { 'RateLimit-Reset': String(resetTime.getTime() / 1000) }, 40],
    [429, {}, 15],
    [403, {}, 15],
  ])('a %i with %o pauses the whole host for %i minutes', async (status, headers, minutes) => {
    const environment = await createTestEnvironment();
    environment.google.setResponse('', status, headers);
    const replica = await startPollingReplica(environment);

    await replica.getTrends('DE', 'search');
    await replica.pollAfter((minutes - 1) * MINUTE_MS);
    expect(environment.google.requests).toHaveLength(1);

    environment.google.setResponse(buildSearchResponse([['eclipse', 500]]));
    await replica.pollAfter(MINUTE_MS);
    expect(environment.google.requests).toHaveLength(3);
  });
});

describe('schedule', () => {
  test('requests the country feed with a descriptive User-Agent', async () => {
    const environment = await createTestEnvironment();
    await startPollingReplica(environment);
    expect(environment.google.requests).toMatchObject([
      {
        url: '/trending/rss?geo=GB',
        headers: { 'user-agent': expect.stringMatching(/^Hookline.*ops@example\.com/) },
      },
    ]);
  });

  test('refreshes a due feed without a client request', async () => {
    const { google, startReplica, advanceClock } = await createTestEnvironment();
    const replica = await startReplica({ pollSchedule: '* * * * * *' });
    await replica.getTrends('GB', 'search');
    advanceClock(30 * MINUTE_MS);
    await expect.poll(() => google.requests.length).toBe(2);
  });

  test('keeps polling a requested country after a restart', async () => {
    const environment = await createTestEnvironment();
    await (await startPollingReplica(environment)).stop();
    environment.advanceClock(HOUR_MS);
    await environment.startReplica();
    expect(environment.google.requests).toHaveLength(2);
  });

  test('a request for a cached list keeps its country polled', async () => {
    const environment = await createTestEnvironment();
    const replica = await startPollingReplica(environment);
    await replica.pollAfter(5 * DAY_MS);
    await replica.getTrends('GB', 'search');
    await replica.pollAfter(MINUTE_MS);
    await replica.pollAfter(5 * DAY_MS);
    expect(environment.google.requests).toHaveLength(3);
  });

  test('stops polling a country a week after its last request, until the next one', async () => {
    const environment = await createTestEnvironment();
    const replica = await startPollingReplica(environment);
    await replica.pollAfter(8 * DAY_MS);
    expect(environment.google.requests).toHaveLength(1);

    const [trend] = await replica.getTrends('GB', 'search');
    expect(trend.fetchedAt).toBe('2027-02-17T12:00:00.000Z');
  });
});

describe('history', () => {
  test('accumulates searches, with stable ids and deltas from earlier polls', async () => {
    const environment = await createTestEnvironment();
    const replica = await startPollingReplica(environment);
    const [pancakeDay, ryeBread] = await replica.getTrends('GB', 'search');

    environment.google.setResponse(buildSearchResponse([['Rye Bread', 1_000]]));
    await replica.pollAfter(HOUR_MS);
    expect(await replica.getTrends('GB', 'search')).toMatchObject([
      { id: pancakeDay.id, score: 100, delta: 0 },
      { id: ryeBread.id, score: 75, delta: 24.9 },
    ]);
  });

  test('a refresh prunes searches older than 24 hours', async () => {
    const environment = await createTestEnvironment();
    const replica = await startPollingReplica(environment);
    environment.google.setResponse(buildSearchResponse([['eclipse', 500]]));
    await replica.pollAfter(25 * HOUR_MS);
    const rows = await environment.queryRows(
      "SELECT label FROM observations WHERE feed_id = 'search:GB'",
    );
    expect(rows).toEqual([{ label: 'eclipse' }]);
  });

  test('a poll prunes the history of a feed that is no longer refreshed', async () => {
    const environment = await createTestEnvironment();
    await (await startPollingReplica(environment)).pollAfter(31 * DAY_MS);
    expect(await environment.queryRows('SELECT label FROM observations')).toEqual([]);
  });
});
