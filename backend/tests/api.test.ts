import { describe, expect, test } from 'vitest';
import { buildHashtagResponse } from '../dev/responseBuilders.ts';
import { DAY_MS } from '../src/core/time.ts';
import { createTestEnvironment, START_TIME } from './support/testEnvironment.ts';
import { startUpstreamStub } from './support/upstreamStub.ts';

async function startReplica(options) {
  return (await createTestEnvironment()).startReplica(options);
}

describe('GET /trends', () => {
  test.each([
    [
      'search',
      { label: 'pancake day', score: 100, delta: 0, source: 'google_trends', scope: 'country' },
    ],
    [
      'hashtag',
      { label: '#mealprep', score: 100, delta: 50, source: 'mastodon', scope: 'language' },
    ],
    ['format', { label: 'photo', score: 75, delta: 0, source: 'bluesky', scope: 'global' }],
  ])('lists the top %s first, with its source and scope', async (kind, expected) => {
    const replica = await startReplica();
    const [trend] = await replica.getTrends('GB', kind);
    expect(trend).toEqual({
      id: expect.any(String),
      kind,
      country: 'GB',
      fetchedAt: '2027-02-09T12:00:00.000Z',
      ...expected,
    });
  });

  test('accepts a country code in either case', async () => {
    const replica = await startReplica();
    const trends = await replica.getTrends('dE', 'search');
    expect(trends[0].country).toBe('DE');
    expect(await replica.getTrends('DE', 'search')).toEqual(trends);
  });

  test('sends the same bytes and headers for a cache hit as for a routed request', async () => {
    const replica = await startReplica();
    async function readResponse(path) {
      const response = await replica.request(path);
      return { ...Object.fromEntries(response.headers), date: '', body: await response.text() };
    }
    const routed = await readResponse('/trends?kind=search&country=gb');
    expect(await readResponse('/trends?country=GB&kind=search')).toEqual(routed);
  });

  test('returns an empty list for a country without a feed, with no upstream request', async () => {
    const { google, startReplica } = await createTestEnvironment();
    const replica = await startReplica();
    expect(await replica.getTrends('LI', 'search')).toEqual([]);
    expect(google.requests).toHaveLength(0);
  });

  test('reads hashtags from the host of the language, otherwise from the English host', async () => {
    const { mastodon, startReplica } = await createTestEnvironment();
    const germanHost = await startUpstreamStub(buildHashtagResponse({ Brot: [0, 9] }, START_TIME));
    const replica = await startReplica({
      MASTODON_ORIGINS: `en=${mastodon.origin}, de=${germanHost.origin}`,
    });
    expect(await replica.getTrends('AT', 'hashtag')).toMatchObject([
      { label: '#brot', scope: 'language' },
    ]);
    expect(await replica.getTrends('ES', 'hashtag')).toMatchObject([
      { label: '#mealprep', scope: 'global' },
    ]);
  });
});

describe('GET /keydates', () => {
  const listYears = keyDates => [...new Set(keyDates.map(({ date }) => date.slice(0, 4)))];

  test('follows the clock to cover this year and the next', async () => {
    const { startReplica, advanceClock } = await createTestEnvironment();
    const replica = await startReplica();
    expect(listYears(await replica.getJson('/keydates?country=de'))).toEqual(['2027', '2028']);
    advanceClock(365 * DAY_MS);
    expect(listYears(await replica.getJson('/keydates?country=de'))).toEqual(['2028', '2029']);
  });
});

test('GET /taglist lists flagged tags with a reason and a date', async () => {
  const replica = await startReplica();
  expect(await replica.getJson('/taglist')).toContainEqual({
    tag: 'like4like',
    flag: 'banned',
    reason: 'engagement_bait',
    updatedAt: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
  });
});

describe('errors', () => {
  test.each([
    ['/trends?kind=search', 'country'],
    ['/trends?country=ZZ&kind=search', 'country'],
    ['/trends?country=DEU&kind=search', 'country'],
    ['/trends?country=ß&kind=search', 'country'],
    ['/trends?country=DE&country=FR&kind=search', 'country'],
    ['/trends?country=DE', 'kind'],
    ['/trends?country=DE&kind=video', 'kind'],
    ['/keydates', 'country'],
  ])('%s is a 400 that names %s', async (path, parameter) => {
    const response = await (await startReplica()).request(path);
    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({
      error: { code: 'invalid_parameter', message: expect.stringMatching(`^${parameter}: [^;]+$`) },
    });
  });

  test('an unknown path is a 404 in the same envelope', async () => {
    const response = await (await startReplica()).request('/users');
    expect(response.status).toBe(404);
    expect(await response.json()).toMatchObject({ error: { code: 'not_found' } });
  });
});

describe.each(['/trends?country=GB&kind=search', '/keydates?country=GB', '/taglist'])(
  '%s',
  path => {
    test('is cacheable by a CDN and sets no cookie', async () => {
      const { headers } = await (await startReplica()).request(path, { method: 'HEAD' });
      expect(headers.get('cache-control')).toMatch(/^public, max-age=[1-9]/);
      expect(headers.get('set-cookie')).toBeNull();
    });

    test('answers 304 to the ETag of another replica, also when a proxy has weakened it', async () => {
      const { startReplica } = await createTestEnvironment();
      const [first, second] = await Promise.all([startReplica(), startReplica()]);
      const etag = (await first.request(path)).headers.get('etag');

      const getStatus = async value =>
        (await second.request(path, { headers: { 'If-None-Match': value } })).status;
      expect(await getStatus(etag)).toBe(304);
      expect(await getStatus(`"other", W/${etag}`)).toBe(304);
      expect(await getStatus('"other"')).toBe(200);
    });
  },
);
