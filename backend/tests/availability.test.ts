import { describe, expect, test } from 'vitest';
import { buildSearchResponse } from '../dev/responseBuilders.ts';
import { DAY_MS } from '../src/core/time.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { createTestEnvironment } from './support/testEnvironment.ts';

async function startReplicaBehindProxy() {
  const environment = await createTestEnvironment();
  const proxy = await startDatabaseProxy(environment.variables.DATABASE_URL);
  const replica = await environment.startReplica({ DATABASE_URL: proxy.url });
  return { ...environment, proxy, replica };
}

describe('while MySQL is down', () => {
  test('cached lists are served and health is degraded', async () => {
    const { replica, proxy, advanceClock } = await startReplicaBehindProxy();
    const expected = await replica.getTrends('GB', 'search');

    proxy.setAvailable(false);
    advanceClock(8 * DAY_MS);
    await replica.pollSources();

    expect(await replica.getTrends('GB', 'search')).toEqual(expected);
    const health = await replica.request('/health');
    expect(health.status).toBe(200);
    expect(await health.json()).toMatchObject({ status: 'degraded', database: 'down' });
  });

  test('key dates and the tag list are served', async () => {
    const { replica, proxy } = await startReplicaBehindProxy();
    proxy.setAvailable(false);
    expect((await replica.request('/keydates?country=FR')).status).toBe(200);
    expect((await replica.request('/taglist')).status).toBe(200);
  });

  test('health is down when nothing is cached', async () => {
    const { replica, proxy } = await startReplicaBehindProxy();
    proxy.setAvailable(false);
    const health = await replica.request('/health');
    expect(health.status).toBe(503);
    expect(await health.json()).toMatchObject({ status: 'down' });
  });

  test('an uncached list is a 503 with no upstream request, until MySQL returns', async () => {
    const { replica, proxy, google } = await startReplicaBehindProxy();
    proxy.setAvailable(false);
    const response = await replica.request('/trends?country=GB&kind=search');
    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({ error: { code: 'unavailable' } });
    expect(google.requests).toHaveLength(0);

    proxy.setAvailable(true);
    expect(await replica.getLabels('GB', 'search')).toEqual(['pancake day', 'rye bread']);
  });
});

test('logs hold no IP address, user agent or cookie', async () => {
  const { replica, proxy, google } = await startReplicaBehindProxy();
  const headers = {
    'User-Agent': 'TestPhone/1',
    'X-Forwarded-For': '203.0.113.7',
    Cookie: 'id=TestCookie',
  };
  google.setHandler(response => response.destroy());
  await replica.request('/trends?country=GB&kind=search', { headers });
  await replica.request('/trends?country=GB&kind=format', { headers });
  proxy.setAvailable(false);
  await replica.request('/trends?country=DE&kind=search', { headers });
  await replica.pollSources();

  expect(replica.logLines).toHaveLength(4);
  expect(replica.logLines.join()).not.toMatch(/\d+\.\d+\.\d+\.\d+|TestPhone|TestCookie/);
});

test('shutdown refuses new requests and answers the one in flight', async () => {
  const { google, startReplica } = await createTestEnvironment();
  const upstreamResponse = new Promise(resolve => google.setHandler(resolve));
  const replica = await startReplica();
  const labels = replica.getLabels('GB', 'search');
  await upstreamResponse;

  const stopped = replica.stop();
  await expect(replica.request('/taglist')).rejects.toThrow('fetch failed');
  (await upstreamResponse).end(buildSearchResponse([['eclipse', 500]]));
  expect(await labels).toEqual(['eclipse']);
  await stopped;
});
