import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { buildHashtagResponse, buildSearchResponse } from '../dev/responseBuilders.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/core/time.ts';
import { createTestEnvironment, START_TIME } from './support/testEnvironment.ts';

const APP_TIMEOUT_MS = 8_000;
const OTHER_FEED = buildSearchResponse([['other query', 500]]);
const OVERSIZED_FEED = OTHER_FEED + ' '.repeat(3 * 1024 * 1024);
const STUB_NAMES = { search: 'google', hashtag: 'mastodon', format: 'bluesky' };

const COMMON_FAULTS = [
  ['429', response => response.writeHead(429).end()],
  ['500', response => response.writeHead(500).end(OTHER_FEED)],
  ['HTML', response => response.end('<!DOCTYPE html><html><body>Consent</body></html>')],
  ['no response', () => {}],
];

const FAULTS = [
  ...Object.keys(STUB_NAMES).flatMap(kind => COMMON_FAULTS.map(fault => [kind, ...fault])),
  ['search', 'truncated XML', response => response.end(OTHER_FEED.replace('</channel></rss>', ''))],
  ['search', 'an empty feed', response => response.end(buildSearchResponse([]))],
  ['search', 'an empty body', response => response.end()],
  ['search', 'an oversized body', response => response.end(OVERSIZED_FEED)],
  [
    'search',
    'an oversized gzip body',
    response =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(OVERSIZED_FEED)),
  ],
  ['search', 'a body that never ends', response => response.write(OTHER_FEED)],
  ['search', 'a redirect', response => response.writeHead(302, { Location: '/consent' }).end()],
  ['search', 'a connection reset', response => response.destroy()],
  ['hashtag', 'an empty list', response => response.end('[]')],
  ['hashtag', 'truncated JSON', response => response.end('[{"name":"bread","hist')],
  ['format', 'an empty feed', response => response.end('{"feed":[]}')],
];

test.each(FAULTS)('keeps the %s list when the source returns %s', async (kind, _, handler) => {
  const environment = await createTestEnvironment();
  const stub = environment[STUB_NAMES[kind]];
  const expected = await (await environment.startReplica()).getTrends('GB', kind);
  const replica = await environment.startReplica({ timeoutMsByOrigin: { [stub.origin]: 1_000 } });
  await replica.getTrends('GB', kind);

  stub.setHandler(handler);
  environment.advanceClock(2 * DAY_MS);
  await replica.pollSources();

  expect(stub.requests).toHaveLength(2);
  expect(expected).not.toEqual([]);
  expect(await replica.getTrends('GB', kind)).toEqual(expected);
  expect(await replica.getJson('/health')).toEqual({
    status: 'degraded',
    database: 'up',
    failingKinds: [kind],
  });
});

test('serves the stored list after a restart while the source is down', async () => {
  const { google, startReplica, advanceClock } = await createTestEnvironment();
  const expected = await (await startReplica()).getTrends('GB', 'search');
  google.setResponse('', 500);
  advanceClock(2 * DAY_MS);
  expect(await (await startReplica()).getTrends('GB', 'search')).toEqual(expected);
});

test('recovers when the source does', async () => {
  const { google, startReplica, advanceClock } = await createTestEnvironment();
  google.setResponse('', 500);
  const replica = await startReplica();
  expect(await replica.getTrends('GB', 'search')).toEqual([]);

  google.setResponse(OTHER_FEED);
  advanceClock(2 * MINUTE_MS);
  await replica.pollSources();
  expect(await replica.getLabels('GB', 'search')).toEqual(['other query']);
  expect(await replica.getJson('/health')).toMatchObject({ status: 'ok' });
});

describe('a first request to a source that hangs', () => {
  test('answers within the app timeout and adopts the late response', async () => {
    const { google, startReplica } = await createTestEnvironment();
    let pendingResponse;
    google.setHandler(response => (pendingResponse = response));
    const replica = await startReplica({ timeoutMsByOrigin: { [google.origin]: HOUR_MS } });

    const response = await replica.request('/trends?country=GB&kind=search', {
      signal: AbortSignal.timeout(APP_TIMEOUT_MS),
    });
    expect(await response.json()).toEqual([]);

    pendingResponse.end(OTHER_FEED);
    await expect.poll(() => replica.getLabels('GB', 'search')).toEqual(['other query']);
  });

  test('does not delay the other sources', async () => {
    const { google, startReplica } = await createTestEnvironment();
    const upstreamResponse = new Promise(resolve => google.setHandler(resolve));
    const replica = await startReplica();
    const searches = replica.getTrends('GB', 'search');
    await upstreamResponse;

    expect(await replica.getLabels('GB', 'hashtag')).toEqual(['#mealprep']);
    (await upstreamResponse).end(OTHER_FEED);
    await searches;
  });
});

describe('unusual items', () => {
  test.each([
    ['one item', ['eclipse'], ['eclipse']],
    ['numeric queries', ['007', '1e3'], ['007', '1e3']],
    ['emoji', ['🥐 day', '🥖 day'], ['🥐 day', '🥖 day']],
    ['markup characters', [`b&b <"d'or">`], [`b&b <"d'or">`]],
    ['duplicates', ['eclipse', 'Eclipse'], ['eclipse']],
    ['an overlong query', ['x'.repeat(201), 'eclipse'], ['eclipse']],
  ])('stores a feed with %s', async (_, queries, expected) => {
    const { google, startReplica } = await createTestEnvironment();
    google.setResponse(buildSearchResponse(queries.map(query => [query, 500])));
    expect(await (await startReplica()).getLabels('GB', 'search')).toEqual(expected);
  });

  test('keeps #año and #ano apart', async () => {
    const { mastodon, startReplica } = await createTestEnvironment();
    mastodon.setResponse(buildHashtagResponse({ Año: [0, 9], ano: [0, 5] }, START_TIME));
    expect(await (await startReplica()).getLabels('ES', 'hashtag')).toEqual(['#año', '#ano']);
  });
});
